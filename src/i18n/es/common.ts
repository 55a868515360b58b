import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Case Organizer',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  continue: 'Continuar',
  delete: 'Borrar',
  done: 'Listo',
  stop: 'Detener',
  tryAgain: 'Intentar de nuevo',
  optional: '(opcional)',
  chooseDate: 'Elija una fecha',
  chooseTime: 'Elija una hora',
  clearField: 'Quitar: {{label}}',
  dateAtTime: '{{date}}, {{time}}',
  saveFailed: 'No se pudo guardar. Intente de nuevo.',
  partialSave: 'Se guardó, pero falta algo',
  deleteFailed: 'No se pudo borrar. Intente de nuevo.',
  notEnoughSpace: 'No hay suficiente espacio en este teléfono',
  openSettings: 'Abrir ajustes del teléfono',
  openSettingsFailed: 'No se pudieron abrir los ajustes. Ábralos desde la pantalla de inicio.',
  tooLong: 'Use {{maxLength, number}} caracteres o menos. Tiene {{length, number}}.',
  discard: {
    title: '¿Salir sin guardar?',
    message: 'Se perderán sus cambios.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  shareWarning: {
    title: '¿Compartir una copia sin cifrar?',
    message:
      'Cualquier persona que reciba esta copia podrá abrirla. La app que elija puede guardarla o subirla a internet.',
    confirm: 'Compartir copia',
  },
  amountErrors: {
    negative: 'La cantidad debe ser 0 o más. Quite el signo de menos.',
    tooManyDecimals:
      'Use dos dígitos como máximo después del punto. Para los miles, use una coma: 1,250.',
    misplacedSeparator:
      'Use un punto para los centavos: 12.50. Use la coma solo para los miles: 1,250.',
    notANumber: 'Use solo números, como 1,250.00.',
    tooLarge: 'Esa cantidad es demasiado grande. El máximo es $9,999,999.99.',
  },
  languages: { en: 'English', es: 'Español' },
  categories: { rent: 'Renta', repairs: 'Arreglos', notices: 'Avisos' },
  states: {
    MI: 'Michigan',
    CA: 'California',
    NY: 'Nueva York',
    TX: 'Texas',
    OTHER: 'Mi estado no aparece',
  },
  paperTypes: {
    notice: 'Aviso de desalojo (Notice to Quit)',
    summons: 'Citación o demanda (Summons, Complaint)',
    judgment: 'Fallo o sentencia (Judgment)',
    other: 'Otro papel',
  },
  tabs: {
    home: 'Inicio',
    dates: 'Fechas',
    evidence: 'Pruebas',
    defenses: 'Defensas',
    help: 'Ayuda',
  },
  unlistedState: {
    title: 'Esta app no cubre su estado',
    message:
      'Llame hoy a su corte local. Pregunte al secretario (clerk) qué debe hacer, para cuándo y dónde hay ayuda legal gratis.',
    limitedUse: 'Aun así, puede guardar aquí sus fechas y pruebas.',
  },
  unexpectedError: {
    title: 'Algo salió mal',
    message:
      'Lo que guardó sigue en este teléfono. Intente de nuevo. Si sigue pasando, cierre la app y vuelva a abrirla.',
  },
  notFound: {
    title: 'Esta página no existe',
    message: 'Puede que se haya borrado o que el enlace sea viejo.',
    action: 'Ir al inicio',
  },
};
