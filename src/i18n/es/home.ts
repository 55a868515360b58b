import type { home as english } from '../en/home';

export const home: typeof english = {
  title: 'Su caso',
  nextDate: 'Próxima fecha: {{label}}',
  today: 'Hoy',
  tomorrow: 'Mañana',
  inDays: 'En {{dayCount}} días',
  noDateWarning: 'Aun así, puede tener una fecha límite.',
  actNow: 'Actúe ya',
  littleTime: 'Puede tener poco tiempo',
  nextStep: 'Su próximo paso',
  seeWhatToDo: 'Ver qué hacer',
  evidence: 'Sus pruebas',
  evidenceCount_one: '{{count}} {{category}}: prueba guardada',
  evidenceCount_other: '{{count}} {{category}}: pruebas guardadas',
  notCovered: 'No hay para su estado',
  contactCourt: 'Llame a su corte local',
  legalAidIn: 'Ayuda legal gratis en {{state}}',
  defenses: {
    unchecked: 'Revise sus defensas',
    notStarted: 'Sin revisar. Son {{questionCount}} preguntas cortas.',
    checked: 'Defensas revisadas',
    noneFound: 'Ayuda legal aún podría encontrar una',
    found_one: '{{count}} para consultar con ayuda legal',
    found_other: '{{count}} para consultar con ayuda legal',
  },
  backup: {
    title: 'Guarde un respaldo',
    subtitle: 'Para no perder su caso si pierde el teléfono.',
  },
};
