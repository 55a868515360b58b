import type { defenses as english } from '../en/defenses';

export const defenses: typeof english = {
  notAdvice: 'Esto no es consejo legal.',
  progress: '{{answerCount}} de {{questionCount}} preguntas contestadas',
  intro: {
    title: 'Puede tener una defensa',
    message:
      'Una defensa (defense) es una razón legal que puede parar un desalojo o bajar lo que debe.',
    length: '{{questionCount}} preguntas cortas',
    unsure: 'Está bien contestar “No sé”',
    private: 'Sus respuestas son privadas',
    start: 'Empezar las preguntas',
    resume: 'Seguir contestando',
  },
  questionNumber: '{{number}} de {{questionCount}}',
  yourAnswer: 'Su respuesta',
  answers: {
    yes: 'Sí',
    no: 'No',
    unsure: 'No sé',
  },
  answersSaved: 'Sus respuestas se guardan. Puede parar cuando quiera.',
  next: 'Siguiente',
  seeResults: 'Ver mis resultados',
  resultsTitle: 'Sus resultados',
  answerAndAttend: 'Vea lo que vea aquí, responda al caso y vaya a cada audiencia (hearing).',
  noneFound: 'Sus respuestas no muestran defensas probables. Ayuda legal aún podría encontrar una.',
  strengths: {
    may_apply: 'Puede aplicar',
    worth_asking: 'Vale la pena preguntar',
  },
  limits: 'Conozca los límites',
  limitsOf: 'Conozca los límites: {{title}}',
  whatEvidenceHelps: 'Qué pruebas ayudan',
  savedEvidence_one: '{{category}} · {{count}} guardada',
  savedEvidence_other: '{{category}} · {{count}} guardadas',
  evidenceFor: 'Pruebas para: {{title}}',
  uncovered: {
    title: 'Lo que no cubren las preguntas',
    message: 'Diga a ayuda legal si algo de esto se parece a su caso. Puede haber otras defensas.',
  },
  changeAnswers: 'Cambiar mis respuestas',
  talkToLegalAid: 'Hablar con ayuda legal',
};
