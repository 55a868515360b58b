import type { help as english } from '../en/help';

export const help: typeof english = {
  title: 'Busque ayuda',
  subtitle: 'Ayuda gratis o de bajo costo en {{state}}',
  sectionsLabel: 'Tipo de ayuda',
  sections: {
    all: 'Todo',
    legal_aid: 'Ayuda legal',
    hotline: 'Líneas',
    court: 'Corte',
  },
  call: 'Llamar a {{name}}, {{number}}',
  phoneWithExtension: '{{phone}} ext. {{extension}}',
  website: 'Sitio web',
  websiteOf: 'Sitio web de {{name}}',
  map: 'Mapa',
  mapOf: 'Mapa para llegar a {{name}}',
  noHours: 'Llame o vea el sitio web para saber el horario.',
  callFailed: 'No se pudo llamar. Marque el número del botón.',
  websiteFailed: 'No se pudo abrir un navegador en este teléfono.',
  mapFailed: 'No se pudo abrir un mapa. La dirección está en la tarjeta.',
  county: {
    title: 'Su condado',
    name: 'Condado de {{county}}',
    placeholder: 'Elija su condado (opcional)',
    search: 'Escriba su condado',
    clear: 'No usar un condado',
    noMatch:
      'Ningún condado de su estado tiene ese nombre. Revise cómo lo escribió. Sus papeles de la corte pueden decir su condado.',
  },
  summary: {
    title: 'Resumen para ayuda legal',
    subtitle: 'Su caso en una o dos páginas',
  },
  lockout: {
    title: 'Sin acceso a casa',
    link: '¿No le dejan entrar o le cortaron un servicio?',
    danger: '¿Está en peligro ahora? Llame al 911.',
    emergency: 'emergencias',
    state: 'Estado',
    exceptions: 'Lo que sí permite la ley',
    whoToCall: 'A quién llamar',
  },
};
