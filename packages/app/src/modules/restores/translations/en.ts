export const en = {
  titles: {
    numbering: 'Numbering',
    backups: 'Backups',
    review: 'Review the restore',
  },
  band: {
    review: 'Restored from a backup: review it',
    waiting: 'Restored from a backup: invoices wait for an owner',
    backupFailed: 'The last backup failed',
  },
  backups: {
    description: 'When the last good one was made',
    daily: 'Daily backup',
    lastGood: 'Last good backup',
    noneYet: 'None yet',
    failedAt: 'Failed on {{time}}',
    hint: "The server makes a backup each day and checks it. The first comes within an hour, and a failed one is tried again each hour. Backups stay on the server's own disk, so have them copied elsewhere.",
  },
  prefixes: {
    INV: 'Sales invoices',
    PINV: 'Purchase invoices',
    SO: 'Sales orders',
    PO: 'Purchase orders',
    RET: 'Customer returns',
    PRET: 'Supplier returns',
  },
  series: {
    description: 'Where invoice and order numbers go on from',
    title: 'Last number used',
    hint: 'Moving in from another program? Enter the last number that it gave in each series, and this one goes on from there.',
    legal: 'E-invoices',
    unused: 'None',
    fromDevice: 'From the device of {{name}}',
    fromGateway: 'From the provider',
    another: 'Another series',
    name: 'Series and year',
    last: 'Last number used',
    lastHint: 'Only its count: 128 for …000128',
    nextLabel: 'Next',
    next: 'The next number is {{number}}',
  },
  review: {
    whatHappened: '1. What happened',
    causes: {
      restore:
        'The server was restored from a backup. What it took in after that backup is gone; changes that devices had not sent yet are kept.',
      rewind:
        "The server's data was replaced with an earlier copy. What it took in after that copy is gone; changes that devices had not sent yet are kept.",
      lateDevice:
        'A device that was away during the last review knows numbers that the server did not.',
    },
    backupAt: 'Backup made',
    noticedAt: 'Noticed',
    held: 'Until you finish, no invoice is issued, no API key is accepted and nothing is sent to marketplaces or the e-invoice provider. Orders and stock work on.',
    numbers: '3. Last number used',
    numbersHint:
      'Each device raises these as it connects, so have everyone open the app. Then compare them with your latest documents, and correct any that is too low.',
    askFirst: 'Ask the e-invoice provider in step 3 before you finish.',
    trial:
      'If this is only a trial and the real server still runs, do not finish: both would send invoices and stock.',
    finish: 'Finish the review',
    finished: 'Invoices can be issued again',
    none: 'Nothing waits for a review',
    noneDetail: 'Any lost documents stay listed under Numbering.',
  },
  access: {
    title: '2. Who has access',
    hint: 'Members, roles, passwords and API keys are as in the backup. Remove again any that you had removed since.',
    key: 'API key',
  },
  gateway: {
    ask: 'Ask the e-invoice provider',
    asked: "The e-invoice series are at or past the provider's last numbers.",
    noKey: 'The provider cannot be asked without its API key.',
    enterKey: 'Enter the key',
    vouch: "I have checked the last numbers in the provider's portal",
  },
  connections: {
    title: '4. Marketplaces',
    hint: 'Switch on those that should sync again. Once you finish, each brings in the missed orders and then sends your stock, so correct the stock first.',
    none: 'None is connected.',
    needsCredentials: 'Enter its credentials again',
  },
  lost: {
    title: 'Lost documents',
    hint: "Devices remember these, and the server lacks them. Invoice the same order again after the review, and it gets its number back. If the order is gone too, enter it anew and choose “Issue under an earlier number” in its draft invoice's menu.",
  },
  givenTwice: {
    title: 'Numbers given twice',
    hint: 'These documents were lost, and others got their numbers before the server knew. Take any invoice among them to your accountant.',
  },
  showAll: 'Show all {{total}}',
  earlier: {
    action: 'Issue under an earlier number',
    number: 'Invoice number',
    missing: 'Missing: {{ranges}}',
    date: 'Its original date',
    eInvoice:
      'If it already has an e-invoice, send it again only if that is listed under Lost documents. Otherwise the buyer gets a second one.',
    issue: 'Issue',
    done: '{{number}} issued',
  },
};
