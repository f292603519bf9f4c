export const readingEntry = {
  saveAndNext: 'Salvar e incluir outra',
  done: 'Pronto',
  skip: 'Pular',
  useTime: 'Foi às {{time}}?',
  switchUnit: 'Trocar a unidade para {{unit}}',
  dayBefore: 'Dia anterior',
  dayAfter: 'Dia seguinte',
  when: '{{date}}, {{time}}',
  whole: '{{value}}, {{period}}, {{date}}, {{time}}',
  onDate: '{{value}} ({{date}})',
  savedFor: 'Medição salva para {{name}}: {{value}}',
  offScale: 'Glicosímetro: {{word}}',
  twin: {
    title: 'Já está no diário',
    body: 'Já existe este registro: {{reading}}. Esta é outra medição?',
    confirm: 'Salvar as duas',
    cancel: 'Não salvar',
  },
  problem: {
    lowOrOtherUnit:
      'Digite um valor de {{min}} a {{max}} {{unit}}. Abaixo disso, o glicosímetro mostra LO. Se o seu mede em {{otherUnit}}, troque a unidade.',
    otherUnit: 'Digite um valor de {{min}} a {{max}} {{unit}}. Este parece estar em {{otherUnit}}.',
    futureDate: 'Esta data está no futuro.',
  },
};
