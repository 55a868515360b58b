import type { caseDetails as english } from '../en/caseDetails';

export const caseDetails: typeof english = {
  title: 'Datos del caso',
  paperTitle: '¿Qué papel recibió?',
  paperSubtitle: 'Mire el título de la primera página. Si tiene varios, elija el más reciente.',
  latestPaperTitle: '¿Cuál fue el último papel que recibió?',
  paperHints: {
    notice: 'Lo manda el dueño.',
    summons: 'Viene de una corte. Tiene número de caso.',
    judgment: 'El juez ya decidió.',
    other: 'Elija esto si no sabe cuál es.',
  },
  detailsTitle: '¿Qué dice?',
  detailsSubtitle: 'Copie lo que encuentre. Puede agregar el resto después.',
  fields: {
    caseNumber: 'Número de caso (Case No.)',
    courtName: 'Nombre de la corte',
    hearingDate: 'Fecha de la audiencia (hearing)',
    hearingTime: 'Hora de la audiencia',
    receivedOn: 'Fecha en que recibió el papel',
    landlordName: 'Nombre del dueño',
    tenantName: 'Su nombre',
    amountClaimed: 'Cantidad que le piden',
    notes: 'Notas',
  },
  errors: {
    paperType: 'Elija el papel que recibió.',
    hearingDate: 'Elija la fecha de la audiencia o quite la hora.',
    receivedOn: 'Esta fecha está en el futuro. Elija el día en que recibió el papel.',
  },
  saveCase: 'Guardar mi caso',
  saveChanges: 'Guardar cambios',
  saved: 'Datos del caso guardados',
  state: {
    title: '¿En qué estado está su vivienda?',
    subtitle: 'Cada estado tiene sus propias reglas de desalojo.',
    save: 'Guardar estado',
    confirmTitle: '¿Cambiar su estado?',
    consequence:
      'Al cambiar de estado se borran sus respuestas y los pasos marcados. Sus fechas y pruebas se conservan.',
    confirm: 'Cambiar estado',
    changed: 'Estado cambiado',
  },
  newYork: {
    region: '¿Dónde está su vivienda?',
    regions: {
      nyc: 'En la ciudad de Nueva York',
      outside_nyc: 'En otra parte del estado',
    },
    caseType: '¿Por qué quiere el dueño que se vaya?',
    caseTypes: {
      nonpayment: 'Renta sin pagar',
      holdover: 'Otra razón',
    },
    caseTypeHints: {
      nonpayment: 'Los papeles pueden decir “Nonpayment”.',
      holdover: 'Los papeles pueden decir “Holdover”.',
    },
    notSure: 'No sé: {{question}}',
  },
  guide: {
    links: {
      caseNumber: '¿Dónde está el número?',
      courtName: '¿Dónde está el nombre?',
      hearing: '¿Dónde está la fecha?',
    },
    titles: {
      caseNumber: 'Busque su número de caso',
      courtName: 'Busque su corte',
      hearing: 'Busque su fecha de audiencia',
    },
    drawingNote: 'Esto es un dibujo. Su papel puede verse un poco distinto.',
    close: 'Entendido',
  },
};
