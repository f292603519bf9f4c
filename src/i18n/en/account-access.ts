export const passwordChange = {
  title: 'Change password',
  intro: 'This signs out your other devices. They keep their logbooks, and sync again once you sign in there.',
  current: 'Current password',
  new: 'New password',
  currentIsWrong: 'The current password is wrong.',
  done: 'Password changed',
} as const;

export const links = {
  title: 'Report links',
  intro: 'Anyone with one of these links can download its report, until it expires or you withdraw it.',
  until: 'Made {{made}}. Works until {{when}}',
  madeElsewhere: 'Its address is on the device that made it.',
  none: 'No report links',
  noneBody: 'Make one under Reports, with “Get a link”. It is listed here for as long as it works.',
  openReports: 'Open Reports',
  withdraw: 'Withdraw',
  withdrawNamed: 'Withdraw {{name}}',
  question: 'Withdraw this link?',
  questionBody: 'The link to {{name}} stops working at once. A copy that someone has downloaded stays with them.',
  done: 'Link withdrawn',
  whereToWithdraw: 'You can withdraw it under Settings, Sync, Report links.',
} as const;
