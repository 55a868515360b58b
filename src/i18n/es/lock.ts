import type { lock as english } from '../en/lock';

export const lock: typeof english = {
  title: 'Esta app está bloqueada',
  message: 'Use su cara, su huella o el código del teléfono para abrirla.',
  unlock: 'Desbloquear',
  prompt: 'Desbloquear Case Organizer',
  unlockFailed: 'No se pudo desbloquear. Intente de nuevo.',
  protectionFailed: 'No se pudo cambiar cómo aparece esta app en sus apps recientes.',
};
