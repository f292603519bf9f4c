export const browser = {
  update: {
    ready: 'A new version is ready. Update now',
    needed: 'Sync needs the new version of Glucose Log. Your logbook stays as it is.',
    apply: 'Update now',
  },
  erasure: {
    line: 'This browser may erase your readings. Keep them safe',
    title: 'Keep your readings safe',
    body: 'A browser can erase them when space runs low, or after a week without a visit.',
    install: 'Install the app',
    signIn: 'Sign in to sync',
    backUp: 'Save a backup',
    decline: 'Not this month',
    close: 'Close',
  },
  appleInstall: {
    title: 'Install the app',
    intro: 'The installed app starts empty, so bring your logbook along.',
    save: '1. Save a backup, and keep it in Files.',
    add: '2. In the browser’s Share menu, choose Add to Home Screen (on a Mac, Add to Dock).',
    restore: '3. Open the new app and choose Restore from a file. Log your readings there from then on.',
    arrived:
      'Kept a logbook in your browser? This app cannot see it. There, go to More, Settings, Backup and restore, and back up to a file. Then restore that file below, or sign in if you sync.',
  },
  pdf: {
    title: 'A browser makes a PDF by printing',
    email: 'In the print dialog, choose “Save as PDF”. Then attach that file to an e-mail.',
    share: 'In the print dialog, choose “Save as PDF”. Then share that file.',
    print: 'Open the print dialog',
    asHtml: 'Send as a web page instead',
  },
  remindersNeedPage: 'In a browser, reminders ring only while this page is open.',
} as const;
