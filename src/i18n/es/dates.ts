import type { dates as english } from '../en/dates';

export const dates: typeof english = {
  banner:
    'La app no calcula fechas límite. Confirme cada fecha con el secretario de la corte (clerk).',
  add: 'Agregar fecha',
  past: 'Ya pasó',
  upcoming: 'Próximas',
  noUpcoming: 'No guardó fechas próximas',
  showEarlier_one: 'Ver {{count}} fecha anterior',
  showEarlier_other: 'Ver {{count}} fechas anteriores',
  empty: {
    title: 'Aún no guardó fechas',
    message:
      'Puede tener una fecha límite aunque sus papeles no muestren ninguna. Pregunte hoy al secretario o a ayuda legal.',
  },
  confirmed: 'Confirmada con la corte',
  unconfirmed: 'Confirme con la corte',
  sources: {
    papers: 'De los papeles',
    clerk: 'Del secretario',
    other: 'Otro',
  },
  hearingLabel: 'Audiencia (hearing)',
  reminderSet_one: 'Recordatorio {{count}} día antes',
  reminderSet_other: 'Recordatorio {{count}} días antes',
  reminderNotSet: 'El recordatorio aún no está activo',
  reminderObstacles: {
    past: 'La hora de ese recordatorio ya pasó, así que no habrá recordatorio.',
    denied: 'Los recordatorios están apagados en los ajustes del teléfono',
  },
  permissionNeeded: 'Este teléfono necesita su permiso para mandarle recordatorios.',
  turnOnReminders: 'Activar recordatorios',
  notification: {
    channel: 'Recordatorios de fechas',
    title: 'Recordatorio',
    body: '{{label}} el {{date}} — confirme con el secretario de la corte.',
  },
  calendarNote: 'Confirme esta fecha con el secretario de la corte.',
  saved: 'Fecha guardada',
  problems: {
    reminderFailed:
      'Su teléfono no pudo actualizar los recordatorios. La app lo intentará otra vez cuando la abra.',
    calendarMissing: 'Este teléfono no tiene un calendario donde agregar la fecha.',
    calendarAddFailed:
      'La fecha no se agregó a su calendario. Revise que esta app tenga permiso para usarlo.',
    calendarOutdated:
      'Su calendario todavía muestra la fecha anterior. Cámbiela o bórrela en su app de calendario.',
  },
  form: {
    addTitle: 'Agregar fecha',
    editTitle: 'Editar fecha',
    label: '¿Qué es?',
    labelExample: 'Como “Audiencia”',
    labelRequired: 'Escriba para qué es esta fecha.',
    date: 'Fecha',
    dateRequired: 'Elija la fecha.',
    pastDate: 'Esta fecha ya pasó. Revise el mes y el año.',
    time: 'Hora',
    source: '¿De dónde la sacó?',
    reminder: 'Recordarme antes',
    reminderHint: 'Cerca de las 9:00 a.m. Puede verse en la pantalla bloqueada.',
    noReminder: 'No',
    leadDays_one: '{{count}} día',
    leadDays_other: '{{count}} días',
    confirmedHint: 'Actívelo cuando el secretario la revise.',
    calendar: 'Agregar a mi calendario',
    calendarHint: 'Su calendario puede copiarse a internet.',
    calendarDenied:
      'El acceso al calendario está apagado en los ajustes. Aun así, puede guardar esta fecha.',
    calendarFailed: 'No se pudo abrir su calendario. Aun así, puede guardar esta fecha.',
    save: 'Guardar fecha',
  },
  delete: {
    action: 'Borrar esta fecha',
    title: '¿Borrar esta fecha?',
    message:
      'También se quitarán su recordatorio y su evento del calendario. Esto no cambia nada en la corte.',
    done: 'Fecha borrada',
  },
};
