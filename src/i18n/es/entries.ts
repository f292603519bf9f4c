export const entries = {
  add: 'Otro',
  addSpoken: 'Otro: agregar peso, HbA1c o nota',
  addTitle: 'Nueva anotación',
  editTitle: 'Editar anotación',
  weight: 'Peso {{value}}',
  a1c: 'HbA1c {{value}}',
  note: 'Nota',
  a1cIn: { percent: '{{value}}%', mmolMol: '{{value}} mmol/mol' },
  a1cInBoth: '{{typed}} ({{other}})',
  field: {
    weight: 'Peso ({{unit}})',
    a1c: 'HbA1c de laboratorio ({{unit}})',
    a1cUnit: 'Unidad de HbA1c',
    note: 'Nota',
  },
  saved: 'Se guardó: {{entry}}',
  savedFor: 'Se guardó para {{name}}: {{entry}}',
  deleted: 'Se eliminó: {{entry}}, {{date}}',
  problem: {
    empty: 'Escriba un peso, una HbA1c o una nota.',
    otherUnit:
      'Escriba un valor entre {{min}} y {{max}} {{unit}}. Si el laboratorio lo dio en {{otherUnit}}, elija esa unidad.',
  },
};
