export const readingEntry = {
  saveAndNext: 'Guardar y seguir',
  done: 'Listo',
  skip: 'Omitir',
  useTime: '¿Hora de medición: {{time}}?',
  switchUnit: 'Cambiar la unidad a {{unit}}',
  dayBefore: 'Día anterior',
  dayAfter: 'Día siguiente',
  when: '{{date}}, {{time}}',
  whole: '{{value}}, {{period}}, {{date}}, {{time}}',
  onDate: '{{value}} del {{date}}',
  savedFor: 'Se guardó {{value}} para {{name}}',
  offScale: 'Glucómetro: {{word}}',
  twin: {
    title: 'Ya está en el diario',
    body: 'Ya se registró esta medición ({{reading}}). ¿Se trata de otra distinta?',
    confirm: 'Guardar ambas',
    cancel: 'No guardar',
  },
  problem: {
    lowOrOtherUnit:
      'Escriba un valor entre {{min}} y {{max}} {{unit}}. El glucómetro muestra LO cuando el valor es más bajo. Si el suyo mide en {{otherUnit}}, cambie la unidad.',
    otherUnit: 'Escriba un valor entre {{min}} y {{max}} {{unit}}. Este parece estar en {{otherUnit}}.',
    futureDate: 'Esta fecha aún no ha llegado.',
  },
};
