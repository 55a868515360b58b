import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'Respaldo',
  keepOpen: 'Deje la app abierta hasta que termine.',
  freeSpace: 'Libere al menos {{megabytes, number}} MB e intente de nuevo. Su caso no ha cambiado.',
  overview: {
    title: 'Tenga una copia de su caso',
    message: 'Un respaldo es un archivo protegido. Le devuelve su caso si pierde su teléfono.',
    neverSaved: 'Aún no hay respaldo',
    lastSaved: 'Último respaldo: {{date}}, {{time}}',
    upToDate: 'Al día',
    changed: 'Su caso cambió desde entonces',
    steps: {
      code: 'Anote su código de recuperación. Solo ese código abre el archivo.',
      save: 'Guarde el archivo. La app no lo sube a internet.',
      copy: 'Tenga una copia fuera de este teléfono, como en su correo o con alguien de confianza.',
    },
    getCode: 'Obtener mi código',
    showCode: 'Ver mi código de recuperación',
    showCodeHint: 'El mismo código abre todos sus respaldos.',
    save: 'Guardar en una carpeta',
    share: 'Enviar con otra app',
    shareHint: 'Use el correo, la nube o un mensaje.',
    progress: 'Creando su respaldo',
    failed:
      'No se pudo guardar el respaldo. Su caso no ha cambiado. Intente de nuevo o elija otro lugar.',
  },
  result: {
    savedTitle: 'Su respaldo está guardado',
    savedMessage:
      'Tenga una copia fuera de este teléfono. Si pierde el teléfono, también pierde los archivos que tiene.',
    fileName: 'Nombre del archivo',
    sharedTitle: '¿Envió o guardó el archivo?',
    sharedMessage:
      'La app no puede saberlo. Revise que el archivo haya llegado antes de responder.',
    confirmShared: 'Sí, está guardado',
    denyShared: 'No, regresar',
    unreadableTitle_one: 'No se pudo abrir {{count, number}} archivo',
    unreadableTitle_other: 'No se pudieron abrir {{count, number}} archivos',
    unreadableMessage_one: 'El respaldo tiene su título y sus detalles, pero no el archivo.',
    unreadableMessage_other: 'El respaldo tiene sus títulos y detalles, pero no los archivos.',
    moreUnreadable_one: 'Hay {{count, number}} más.',
    moreUnreadable_other: 'Hay {{count, number}} más.',
  },
  code: {
    title: 'Su código',
    heading: 'Anote este código en papel',
    message: 'Lo necesita para abrir su respaldo en cualquier teléfono.',
    group: 'Parte {{number}} de {{total}}: {{symbols}}',
    noReset: 'Si pierde el código y su teléfono, nadie se lo puede enviar de nuevo.',
    keepApart: 'Guárdelo lejos de su teléfono y de su archivo de respaldo.',
    keepPrivate: 'Quien tenga el código y el archivo puede leer su caso.',
    confirm: 'Ya anoté este código',
    hiddenTitle: 'Su código está oculto',
    hiddenMessage: 'Desbloquee para verlo. Revise que nadie esté mirando su pantalla.',
    unlock: 'Desbloquear para ver el código',
    prompt: 'Desbloquee para ver su código de recuperación',
    unlockFailed: 'No se desbloqueó. Intente de nuevo.',
  },
  restore: {
    title: 'Restaurar',
    heading: 'Traiga su caso a este teléfono',
    message: 'Sirve un respaldo de un iPhone o de un teléfono Android. Necesita dos cosas.',
    needFile: 'Su archivo de respaldo. El nombre termina en “.casebackup”.',
    needCode: 'El código de recuperación que anotó.',
    chooseFile: 'Elegir archivo de respaldo',
    chooseAnotherFile: 'Elegir otro archivo',
    codeHeading: 'Escriba su código de recuperación',
    codeMessage: 'Tiene 6 grupos de 5 letras y números.',
    codeLabel: 'Código de recuperación',
    codeHint: 'Los espacios, los guiones y las mayúsculas no importan.',
    codeProblems: {
      too_short: 'El código tiene 30 letras y números. Usted escribió {{length}}.',
      too_long: 'El código tiene solo 30 letras y números. Usted escribió {{length}}.',
      mistyped: 'Una letra o un número está mal. Compare cada grupo con su papel.',
    },
    reviewHeading: 'Su código funciona',
    reviewMessage: 'Fecha de este respaldo: {{date}}, {{time}}',
    evidenceCount_one: '{{count, number}} prueba',
    evidenceCount_other: '{{count, number}} pruebas',
    dateCount_one: '{{count, number}} fecha',
    dateCount_other: '{{count, number}} fechas',
    rentCount_one: '{{count, number}} registro de renta',
    rentCount_other: '{{count, number}} registros de renta',
    replaceWarning:
      'Este respaldo reemplazará el caso de este teléfono. Se borrará todo lo que no esté en el respaldo.',
    start: 'Restaurar este caso',
    replaceTitle: '¿Reemplazar el caso de este teléfono?',
    replaceMessage: 'Se borrará todo lo que no esté en el respaldo. No se puede deshacer.',
    replace: 'Reemplazar caso',
    progress: 'Revisando y restaurando su respaldo',
    problems: {
      not_a_backup:
        'Este archivo no es un respaldo. Elija un archivo cuyo nombre termine en “.casebackup”.',
      newer_version:
        'Este respaldo viene de una versión más nueva de la app. Actualice la app e intente de nuevo.',
      wrong_code: 'Este código no abre este respaldo. Puede ser de otro respaldo.',
      damaged:
        'Este respaldo está dañado o incompleto. No se cambió nada en este teléfono. Copie el archivo de nuevo o use otro respaldo.',
      invalid_size:
        'Este respaldo indica un tamaño que no es posible. No se cambió nada en este teléfono. Use otro respaldo.',
    },
    failed:
      'No se pudo restaurar. No se cambió nada en este teléfono. Si el archivo está en la nube, descárguelo primero. Luego intente de nuevo.',
  },
  restored: {
    title: 'Su caso está de vuelta',
    message:
      'Las fechas pueden haber cambiado desde este respaldo. Confirme cada una con el secretario de la corte (clerk).',
    appLock: 'El bloqueo de la app no viene con el respaldo. Puede activarlo en Ajustes.',
    calendar:
      'Para poner una fecha en el calendario de este teléfono, agréguela de nuevo desde Fechas.',
    unreadable_one:
      'No se pudo abrir {{count, number}} archivo cuando se hizo el respaldo. Aquí solo están su título y sus detalles.',
    unreadable_other:
      'No se pudieron abrir {{count, number}} archivos cuando se hizo el respaldo. Aquí solo están sus títulos y detalles.',
    remainingEvents:
      'Las fechas del caso reemplazado siguen en su calendario. Bórrelas en su app de calendario.',
    action: 'Ir a mi caso',
  },
};
