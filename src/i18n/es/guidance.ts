import type { guidance as english } from '../en/guidance';

export const guidance: typeof english = {
  title: 'Qué hacer ahora',
  mistake: 'El error más peligroso',
  steps: 'Sus pasos',
  meaning: 'Qué significa su papel',
  doesNotMean: 'Qué no significa',
  notAdvice:
    'Esto es información general, no consejo legal. Marcar un paso no presenta nada en la corte.',
  termsHint: 'Toque una palabra para ver qué significa',
  termButton: '{{term}}: qué significa. En: {{topic}}',
  actions: {
    add_date: 'Agregar una fecha',
    ask_clerk: 'Ver qué preguntar',
    call_legal_aid: 'Buscar ayuda legal',
    save_paper: 'Guardarlo en Avisos',
    add_rent_evidence: 'Guardarlo en Renta',
    check_defenses: 'Revisar defensas',
    prepare_court_day: 'Prepararse para la corte',
    edit_case: 'Abrir datos del caso',
  },
  newPaper: {
    title: '¿Recibió otro papel?',
    subtitle: 'Actualice su caso para ver otros pasos',
  },
  stages: {
    title: '¿En qué etapa estoy?',
    subtitle: 'Las etapas de un caso',
    current: 'Probablemente está aquí',
    basis:
      'Esto se basa en el papel que eligió. Su caso puede estar más avanzado. Pregunte al secretario.',
    unknown:
      'La app no puede saber su etapa con este papel. Pregunte hoy al secretario o a ayuda legal.',
  },
  courtDay: {
    title: 'El día de la corte',
    subtitle: 'Qué llevar y qué pedir',
    printEvidence: 'Imprimir mis pruebas',
  },
  glossary: {
    title: 'Palabras de la corte',
    subtitle: 'Qué significan, en palabras sencillas',
  },
  clerk: {
    title: 'Qué preguntar',
    intro:
      'El secretario (clerk) trabaja en la oficina de la corte. Llame o vaya a la corte que aparece en sus papeles. Tenga con qué anotar.',
    findCourt: 'Buscar el teléfono de la corte',
    say: 'Diga esto',
    opening: '“Hola. Alquilo una vivienda y tengo un caso de desalojo. Mi número de caso es:”',
    openingWithoutNumber:
      '“Hola. Recibí papeles de desalojo. ¿Puede buscar un caso con mi nombre y dirección?”',
    ask: 'Luego pregunte',
    cannotSay: 'Si no le pueden decir',
    addDate: 'Agregar una fecha',
    general: {
      questions: [
        '¿Tengo una fecha en la corte?',
        '¿Tengo que presentar algo? ¿Para cuándo?',
        '¿Dónde puedo conseguir ayuda legal gratis?',
      ],
      nextSteps: ['Pregunte quién le puede decir y llame hoy. No suponga que tiene más tiempo.'],
    },
  },
};
