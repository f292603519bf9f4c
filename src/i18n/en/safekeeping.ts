/** What the app asks and tells so that nothing is lost in silence. */
export const safekeeping = {
  deletions: {
    title: 'Delete in your account too?',
    body: 'You deleted {{counts}} on this device while it was not syncing. Nothing has been deleted in {{email}} yet.',
    keep: 'Keep them and bring them back',
    send: 'Delete on all devices',
  },
  signOut: {
    title: 'Sign out?',
    body: 'Sync stops. On a borrowed or shared device, remove the logbook too: your account keeps it.',
    keep: 'Sign out and keep it here',
    signedInAs: 'Signed in as {{email}}',
  },
  notice: {
    dismiss: 'Got it',
    damage:
      'Part of the logbook stored on this device was damaged. Sync or a backup can bring it back. Check your units, targets and reminders.',
    profileBack:
      'The profile {{name}} was deleted on one device but still in use on another, so it is back with what was done there. The rest stays deleted.',
    keptFromDeletion_one: 'Kept {{shown}} entry that one device had deleted and another had changed.',
    keptFromDeletion_other: 'Kept {{shown}} entries that one device had deleted and another had changed.',
    mergedBack_one: 'Kept {{shown}} entry that your account had deleted and this device still had.',
    mergedBack_other: 'Kept {{shown}} entries that your account had deleted and this device still had.',
    unsentBack_one: 'Brought back {{shown}} change that had waited on this device.',
    unsentBack_other: 'Brought back {{shown}} changes that had waited on this device.',
    editReplaced: 'A later change on another device replaced yours to a reading of {{name}}. Yours was: {{reading}}',
  },
  line: {
    error: 'Not synced. Your changes are kept on this device.',
    slow: 'Waiting for the server. Your changes are kept on this device.',
    expired: 'Signed out, so not syncing. Sign in again.',
  },
  overwrite: {
    title: 'Replace the backup that is there?',
    body: 'The one there is from {{when}} and holds {{old}}.\n\nThe new one holds {{fresh}}. Only the latest is kept.',
    confirm: 'Replace the backup',
    unseen: {
      title: 'Is this your first iCloud backup?',
      body: 'iCloud shows none yet, but on a new phone one can take a while to appear. If there is one, this replaces it with {{fresh}}.',
      confirm: 'Back up now',
    },
  },
  cancelled: 'Cancelled',
  copies: {
    title: 'Replaced logbooks',
    about: 'Whenever a logbook is replaced, a copy stays on this device until you erase it.',
    madeAt: 'Replaced {{when}}',
    unsentAt: 'Changes not sent by {{when}}',
    waiting: 'This device kept changes that your account never got.',
    review: 'See them',
    add: 'Add to the logbook',
    bringBack: 'Bring it back',
    erase: 'Erase',
    eraseTitle: 'Erase this copy?',
    eraseBody: 'The copy from {{when}} holds {{counts}}. Erasing it cannot be undone.',
    eraseConfirm: 'Erase for good',
  },
} as const;
