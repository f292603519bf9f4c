export const sheet = {
  title: 'Sheet',
  open: 'Sheet of days and meals',
  key: 'In {{unit}}. ▲ is high and ▼ is low. Tap a cell to open or add its reading.',
  add: 'Add reading: {{period}}, {{date}}',
  crowd: '{{average}}, the average of {{readings}}: {{period}}, {{date}}',
  averageOf: 'avg. of {{shown}}',
  averageShort: 'Avg.',
  average: '{{period}}, average {{average}}',
  columns: {
    title: 'Columns',
    label: 'When do you test?',
    hint: 'Readings at any other time show under Other.',
    none: 'Choose at least one.',
    automatic: 'Follow my readings',
  },
} as const;
