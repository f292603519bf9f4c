export const entries = {
  add: 'Outro',
  addSpoken: 'Outro: adicionar peso, HbA1c ou nota',
  addTitle: 'Novo registro',
  editTitle: 'Editar registro',
  weight: 'Peso {{value}}',
  a1c: 'HbA1c {{value}}',
  note: 'Nota',
  a1cIn: { percent: '{{value}}%', mmolMol: '{{value}} mmol/mol' },
  a1cInBoth: '{{typed}} ({{other}})',
  field: { weight: 'Peso ({{unit}})', a1c: 'HbA1c do exame ({{unit}})', a1cUnit: 'Unidade da HbA1c', note: 'Nota' },
  saved: 'Registro salvo: {{entry}}',
  savedFor: 'Registro salvo para {{name}}: {{entry}}',
  deleted: 'Registro excluído: {{entry}}, {{date}}',
  problem: {
    empty: 'Digite um peso, uma HbA1c ou uma nota.',
    otherUnit:
      'Digite um valor de {{min}} a {{max}} {{unit}}. Se o resultado do exame veio em {{otherUnit}}, escolha essa unidade.',
  },
};
