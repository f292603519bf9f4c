/** What the app asks and tells so that nothing is lost in silence. */
export const safekeeping = {
  changes_one: '{{shown}} change',
  changes_other: '{{shown}} changes',
  entries_one: '{{shown}} entry',
  entries_other: '{{shown}} entries',
  otherAccount: {
    title: 'Upload this logbook?',
    body: 'The logbook on this device belongs to a different account, {{previous}}. Add it to {{email}}, or remove it from this device? Removing it deletes nothing in the other account.',
    add: 'Add to this account',
  },
  earlierAccount: {
    title: 'Was the earlier account yours?',
    body: 'This device keeps hidden logbook data from a deleted account that also used {{email}}. If you bring it back, it belongs to this account.',
    leave: 'No, keep it hidden',
    claim: 'Yes, bring it back',
  },
  ownLogbook: {
    title: 'Which logbook do you want?',
    body: 'This device has a logbook of its own, and {{email}} may hold another. Keeping both loses nothing. If you keep only one, the other stays as a copy under Backup and restore. “Only this device’s” changes all your devices.',
    merge: 'Keep both',
    useAccount: 'Only the account’s',
    useDevice: 'Only this device’s',
  },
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
    remove: 'Remove from this device',
    removeTitle: 'Remove the logbook from this device?',
    removeBody:
      'Nothing is deleted in {{email}}. Signing in again brings it back, unless you have deleted that account.',
    signedInAs: 'Signed in as {{email}}',
  },
  unsent:
    'Not yet sent to {{email}}: {{changes}}. If you remove the logbook, what is unsent stays hidden on this device until that account signs in here again.',
  notice: {
    dismiss: 'Got it',
    damage:
      'Part of the logbook stored on this device was damaged. It has been set aside, and the rest works as before. Sync brings back what your account has of it; otherwise restore a backup. Check your units, targets and reminders.',
    profileBack:
      'The profile {{name}} was deleted on one device but still in use on another, so it is back. What was added, changed or restored there is kept. The rest stays deleted.',
    keptFromDeletion: 'Kept {{entries}} that one device had deleted and another had changed.',
    mergedBack: 'Kept {{entries}} that your account had deleted and this device still had.',
    unsentBack: 'Brought back {{changes}} that had waited on this device while you were signed out.',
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
  },
  cancelled: 'Cancelled',
  copies: {
    title: 'Replaced logbooks',
    about: 'Whenever a logbook is replaced, a copy stays on this device until you erase it.',
    madeAt: 'Replaced {{when}}',
    bringBack: 'Bring it back',
    erase: 'Erase',
    eraseTitle: 'Erase this copy?',
    eraseBody: 'The copy from {{when}} holds {{counts}}. Erasing it cannot be undone.',
    eraseConfirm: 'Erase for good',
  },
  namesakes: {
    found: 'Two profiles are called {{name}}. If they are the same person, you can merge them.',
    review: 'Merge or keep both',
    title: 'Merge the two profiles called {{name}}?',
    body: 'The readings, pills and reminders of both end up in one profile, on all your devices. What both have is kept once. The older profile’s settings stay: {{target}}.',
    merge: 'Merge',
    keep: 'They are different people',
    done: 'Profiles merged',
  },
} as const;
