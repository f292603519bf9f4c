import { phoneCopy } from './phone-copy';

export const settings = {
  language: 'Language',
  title: 'Settings',
  units: 'Units and target for {{name}}',
  target: {
    title: 'Target range',
    intro:
      'Readings below the lower limit show as low, and above the upper limit as high. Agree the range with your doctor.',
    limitLow: 'Lower limit ({{unit}})',
    limitHigh: 'Upper limit ({{unit}})',
    byMeal: {
      title: 'Targets by meal, optional',
      intro: 'A range here takes the place of the one above.',
      beforeMeal: 'Own range before meals',
      afterMeal: 'Own range after meals',
      bedtime: 'Own range at bedtime',
    },
    problem: { missing: 'Enter a limit.', order: 'The upper limit must be above the lower limit.' },
  },
  device: 'This device',
  data: 'Your data',
  links: {
    reminders: 'Reminders',
    pills: 'Pills',
    lock: 'Passcode lock',
    health: 'Health store',
    import: 'Import CSV',
    export: 'Export CSV',
    sync: 'Sync',
    backup: 'Backup and restore',
    privacy: 'Privacy',
  },
  phoneCopy,
  disclaimer: 'Glucose Log keeps records. It gives no treatment advice.',
} as const;
