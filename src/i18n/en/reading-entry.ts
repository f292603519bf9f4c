export const readingEntry = {
  saveAndNext: 'Save and add next',
  done: 'Done',
  skip: 'Skip',
  useTime: 'Taken at {{time}}?',
  switchUnit: 'Switch the unit ({{unit}})',
  dayBefore: 'Day before',
  dayAfter: 'Day after',
  when: '{{date}}, {{time}}',
  whole: '{{value}}, {{period}}, {{date}}, {{time}}',
  onDate: '{{value}} on {{date}}',
  savedFor: 'Saved {{value}} for {{name}}',
  offScale: 'Meter shows {{word}}',
  twin: {
    title: 'Already in the logbook',
    body: '{{reading}} is already logged. Is this another reading?',
    confirm: 'Save both',
    cancel: 'Don’t save',
  },
  problem: {
    lowOrOtherUnit:
      'Enter a value from {{min}} to {{max}} {{unit}}. A meter shows anything lower as LO. If yours measures in {{otherUnit}}, switch the unit.',
    otherUnit: 'Enter a value from {{min}} to {{max}} {{unit}}. This looks like {{otherUnit}}.',
    futureDate: 'This date is in the future.',
  },
} as const;
