import type { packet as english } from '../en/packet';

export const packet: typeof english = {
  title: 'Para la corte',
  noDate: 'Sin fecha',
  empty: {
    title: 'Primero agregue pruebas',
    save: 'Guarde sus fotos y papeles',
    pick: 'Elíjalos y póngalos en orden',
    print: 'Imprima páginas numeradas para la corte',
    action: 'Ir a Pruebas',
  },
  picker: {
    heading: 'Elija sus pruebas',
    intro: 'Una prueba (exhibit) es un papel o una foto que le muestra al juez.',
    warning: 'El dueño verá este paquete. Nunca incluye sus respuestas ni las notas del caso.',
    optionsHeading: 'Solo se incluye si lo activa',
    includeRentRecord: 'Registro de renta',
    includeNotes: 'Notas guardadas como prueba',
    includeDescriptions: 'Sus descripciones',
    count: 'Eligió {{selectedCount, number}} de {{itemCount, number}}',
    selectAll: 'Elegir todas',
    selectNone: 'No elegir ninguna',
    nothingPicked: 'Elija al menos una prueba',
  },
  order: {
    heading: 'Póngalas en orden',
    intro: 'Use el orden en que contará su historia. Toque una prueba para darle otro número.',
    reset: 'Ordenar por fecha',
    exhibit: 'Prueba {{number}}',
    alwaysLast: 'Siempre al final',
    moveUp: 'Subir la prueba {{number}}: {{title}}',
    moveDown: 'Bajar la prueba {{number}}: {{title}}',
    moved: '{{title}} ahora es la prueba {{number}}.',
    create: 'Crear el paquete',
  },
  move: {
    title: 'Mover prueba',
    number: 'Nuevo número de la prueba',
    range: 'Escriba un número del 1 al {{max}}.',
    save: 'Mover',
    saved: 'Se movió la prueba',
  },
  summary: {
    title: 'Resumen',
    heading: 'Su caso en dos páginas',
    message:
      'Llévelo cuando vea a un abogado o vaya a ayuda legal. Les ahorra tiempo. Sale en inglés.',
    caseDetails: 'Datos, notas y fechas del caso',
    answers: 'Sus respuestas y posibles defensas',
    evidence: 'Totales de renta y una lista de sus pruebas',
    warning: 'Es privado. No se lo dé al dueño ni a la corte.',
    create: 'Crear el resumen',
  },
  progress: {
    packet: 'Creando su paquete…',
    summary: 'Creando su resumen…',
    note: 'Se hace en su teléfono. No se envía nada. Deje la app abierta.',
  },
  failure: {
    title: 'No se pudo crear el PDF',
    message: 'Su caso y sus pruebas están a salvo. Intente de nuevo.',
    spaceMessage: 'Libere espacio e intente de nuevo. Su caso y sus pruebas están a salvo.',
  },
  review: {
    heading: 'Revise esto primero',
    intro: 'Lo demás está listo.',
    nothingIncluded: 'Ninguna de las pruebas que eligió se pudo poner en el paquete.',
    charactersTitle: 'Algunos caracteres no se pueden imprimir',
    characters:
      'Cada uno de estos saldrá como [?]: {{characters}}\nPuede cambiar ese texto primero o seguir así.',
    reasons: {
      password:
        'Este PDF tiene contraseña. Imprímalo aparte. El paquete trae una página con su número.',
      unsupported:
        'Este PDF no se pudo copiar tal cual. Imprímalo aparte. El paquete trae una página con su número.',
      damaged: 'Este archivo está dañado y quedó fuera. Trate de conseguir otra copia y agréguela.',
      undecodable:
        'Este teléfono no pudo mostrar esta foto y quedó fuera. Trate de imprimirla aparte.',
      unreadable:
        'No se puede abrir este archivo y quedó fuera. Agréguelo de nuevo si aún lo tiene.',
      characters: 'Esta prueba tiene caracteres que saldrán como [?].',
    },
    continue: 'Ver la vista previa',
  },
  preview: {
    label: 'Vista previa del PDF',
    pageCount_one: '{{count, number}} página, en inglés',
    pageCount_other: '{{count, number}} páginas, en inglés',
    advice: {
      packet: 'Revise cada página. Imprima 3 copias: para el juez, el dueño y usted.',
      summary: 'Es privado. Compártalo solo con un abogado o con ayuda legal.',
    },
    volume: 'Tomo {{number}} de {{volumeCount}}',
    volumeAdvice: 'Su paquete es grande y está en partes. Imprima cada una.',
    previousVolume: 'Tomo anterior',
    nextVolume: 'Tomo siguiente',
    viewFailed: 'No se pudo mostrar la vista previa. Guarde el PDF y revíselo antes de entregarlo.',
    share: 'Imprimir o compartir',
    shareFailed: 'No se pudo compartir, intente de nuevo',
  },
};
