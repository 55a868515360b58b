import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  changeState: 'Cambiar de estado',
  language: 'Idioma',
  privacy: 'Privacidad',
  aboutSection: 'Información',
  disclaimer: 'Aviso legal',
  disclaimerSubtitle: 'Lo que esta app hace y no hace',
  saveBackup: 'Guardar un respaldo',
  uninstallWarning:
    'Si quita esta app, se borra su caso. Los respaldos del propio teléfono no lo incluyen.',
  restore: 'Restaurar un respaldo',
  appLock: {
    title: 'Bloqueo de la app',
    subtitle: 'Pide su cara, huella o código al abrir la app y tras 5 minutos fuera de ella.',
    prompt: 'Confirme que es usted',
    noPasscode:
      'El bloqueo necesita un código en este teléfono. Primero ponga uno en los ajustes del teléfono.',
  },
  about: {
    title: 'Sobre esta información',
    shortTitle: 'Información',
    warningTitle: 'Ningún abogado ha revisado esta app',
    warning:
      'Puede tener errores o estar desactualizada. Pregunte al secretario o a ayuda legal antes de confiar en ella.',
    sources: {
      title: 'De dónde viene',
      text: 'Un modelo de inteligencia artificial escribió el texto a partir de leyes estatales, sitios de las cortes y guías de ayuda legal. Las leyes cambian y algunas ciudades tienen sus propias reglas.',
    },
    directory: {
      title: 'Teléfonos y horarios',
      text: 'El {{date}}, un modelo de inteligencia artificial los comparó con copias guardadas de sus fuentes. Nadie ha marcado los números. Si uno no funciona, pruebe su sitio web u otro número.',
    },
    translation: {
      title: 'El español',
      text: 'Un modelo de inteligencia artificial hizo la traducción al español. Ningún traductor la ha revisado.',
    },
    privacy: {
      title: 'Su privacidad',
      text: 'No hay cuenta ni rastreo. La app no sube nada a internet. Su caso sale de este teléfono solo si lo comparte, guarda un respaldo o agrega una fecha a su calendario.',
    },
    version: 'Versión de la información: {{version}}',
  },
  deleteAll: {
    title: 'Borrar todos los datos del caso',
    shortTitle: 'Borrar todo',
    heading: 'Esto no se puede deshacer',
    message:
      'Se borrarán de este teléfono su caso, fechas, pruebas, respuestas, recordatorios y eventos del calendario.',
    word: 'BORRAR',
    field: 'Escriba {{word}} para confirmar',
    notDeleted:
      'No se borran las fotos de la galería del teléfono, los respaldos ni las copias que compartió.',
    confirm: 'Borrar todo',
  },
};
