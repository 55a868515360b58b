import type { startup as english } from '../en/startup';

export const startup: typeof english = {
  failures: {
    keystore_unavailable: {
      title: 'Su caso sigue bloqueado',
      message:
        'No se borró nada. Revise que su teléfono esté desbloqueado e intente de nuevo. Si no funciona, reinicie su teléfono.',
    },
    database_key_missing: {
      title: 'Falta la clave de su caso',
      message:
        'Esto puede pasar después de restablecer o cambiar un teléfono. El caso no abre sin su clave. Si guardó un respaldo, puede recuperar su caso.',
    },
    encryption_unavailable: {
      title: 'El cifrado no funciona',
      message:
        'La app no puede proteger su caso, así que no guardará ni mostrará nada. No se borró nada. Actualice la app e intente de nuevo.',
    },
    open_failed: {
      title: 'Su caso no se abrió',
      message:
        'No se borró nada. Revise que su teléfono tenga espacio libre e intente de nuevo. Si no funciona, reinicie su teléfono.',
    },
  },
  courtDatesNotice: {
    title: 'Sus fechas de corte siguen en pie',
    message: 'Revise sus papeles o llame al secretario de la corte (clerk). Vaya a cada audiencia.',
  },
  retryFailed: 'No funcionó. Su caso sigue cerrado.',
  restore: {
    title: 'Restaurar un respaldo',
    subtitle: 'Use su archivo de respaldo y su código de recuperación.',
  },
  startOver: {
    title: 'Empezar de nuevo',
    subtitle: 'Borre el caso de este teléfono.',
    confirmTitle: '¿Borrar este caso y empezar de nuevo?',
    confirmMessage:
      'Sus fechas, notas y pruebas se borrarán de este teléfono. No se puede deshacer. Las fechas que agregó a su calendario pueden quedarse allí.',
    confirm: 'Borrar y empezar de nuevo',
  },
  deletion: {
    finishedTitle: 'Su caso se borró',
    finishedMessage: 'La app no pudo quitar algunas otras cosas.',
    unfinishedTitle: 'No se terminó de borrar',
    unfinishedMessage:
      'Revise que su teléfono esté desbloqueado e intente de nuevo. Si no funciona, reinicie su teléfono.',
    remaining: {
      calendar_events:
        'Todavía hay fechas en su calendario. Abra su app de calendario y bórrelas allí.',
      notifications: 'Es posible que aún aparezcan recordatorios. Deslícelos para quitarlos.',
      temporary_files:
        'Quedan algunas copias temporales de sus archivos. La app intenta borrarlas cada vez que se abre.',
      case_data: 'Parte de su caso sigue en este teléfono.',
    },
  },
};
