export const phoneCopy = {
  title: 'Moving to a new phone',
  about: 'The logbook goes along with this phone’s own backup, or a transfer to a phone of the same kind.',
  failed: 'The copy could not be brought up to date. Free some space on this phone.',
  tooLarge: 'The logbook is over the 25 MB that Android backs up. Back up to your account or a file.',
  arrived: {
    title: 'Your logbook came with you',
    about: 'The logbook of {{names}}, as it was on {{when}}, came with this phone’s backup.',
    restore: 'Restore this logbook',
    done: 'Logbook restored. If you used a passcode, sync or the health store, turn it on again in Settings.',
    unreadable: 'A logbook came with this phone’s backup, but could not be read. The old phone can make a backup file.',
    erase: 'Erase this copy',
    eraseTitle: 'Erase this copy?',
    eraseBody: 'It cannot be restored afterwards. The logbook that you use on this phone stays as it is.',
  },
} as const;
