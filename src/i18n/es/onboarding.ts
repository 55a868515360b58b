import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  title: '¿Recibió papeles de desalojo? Empiece aquí.',
  subtitle: 'Sus fechas, sus pruebas y la ayuda legal gratis, en un lugar privado.',
  disclaimer: {
    selfHelp: 'Esto es autoayuda, no consejo legal. No somos abogados.',
    filesNothing: 'No presenta nada en ninguna corte.',
    noDeadlines: 'No calcula fechas límite.',
    private: 'Su caso se queda en este teléfono.',
    advice:
      'Confirme cada fecha con el secretario de la corte (clerk). Hable con un abogado o con ayuda legal lo antes posible.',
  },
  understand: 'Entiendo',
  lockedOut: '¿No le dejan entrar?',
  step: 'Paso {{step}} de {{stepCount}}',
};
