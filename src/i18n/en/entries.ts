export const entries = {
  add: 'Other',
  addSpoken: 'Other: add a weight, A1c or note',
  addTitle: 'New entry',
  editTitle: 'Edit entry',
  weight: 'Weight {{value}}',
  a1c: 'A1c {{value}}',
  note: 'Note',
  a1cIn: { percent: '{{value}}%', mmolMol: '{{value}} mmol/mol' },
  a1cInBoth: '{{typed}} ({{other}})',
  field: { weight: 'Weight ({{unit}})', a1c: 'Lab A1c ({{unit}})', a1cUnit: 'A1c unit', note: 'Note' },
  saved: 'Saved: {{entry}}',
  savedFor: 'Saved for {{name}}: {{entry}}',
  deleted: 'Deleted: {{entry}}, {{date}}',
  problem: {
    empty: 'Enter a weight, an A1c or a note.',
    otherUnit: 'Enter a value from {{min}} to {{max}} {{unit}}. If the lab gave {{otherUnit}}, choose that unit.',
  },
} as const;
