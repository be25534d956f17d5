export const en = {
  titles: {sync: 'Pending changes'},
  description: 'What this device has not sent yet',
  band: {
    offline: 'Offline',
    offlinePending_one: 'Offline – {{count}} change pending',
    offlinePending_other: 'Offline – {{count}} changes pending',
    attention_one: '{{count}} change needs attention',
    attention_other: '{{count}} changes need attention',
    sending_one: 'Sending {{count}} change…',
    sending_other: 'Sending {{count}} changes…',
    failing: 'Not syncing – trying again',
    starting: 'Downloading your records…',
    downloading: 'Downloading your records – {{percent}}',
    past: 'Ready to sell. History – {{percent}}',
    progress: 'Download progress',
    onlineOnly: 'Offline edits are off in this browser',
  },
  state: {
    offline:
      'The server is out of reach. Keep working: your changes are saved on this device, and are sent when the connection returns.',
    onlineOnly:
      'This browser gives the app no lasting storage, so every change goes straight to the server and needs a connection. To work offline, open the app over HTTPS in a normal window.',
    syncNow: 'Sync now',
    empty: 'Everything is saved on the server.',
  },
  sections: {attention: 'Needs attention', pending: 'Waiting to be sent'},
  refused: {
    toast: 'The server refused a change: {{reason}}',
    review: 'Review',
    waiting_one: '{{count}} later change waits for this: {{list}}',
    waiting_other: '{{count}} later changes wait for this: {{list}}',
    compare: 'Compare',
    fix: 'Fix',
    open: 'Open',
    openOwner: 'Open the product that has it',
    recreate: 'Create again',
    discard: 'Discard',
    moneyStays:
      'The money that changed hands is still recorded on the account. Void it there if it was given back.',
    discardTitle: 'Discard this change?',
    discardMessage: 'It will not be sent, and cannot be brought back.',
    discardWith_one:
      'It will not be sent, and neither will the change that waits for it: {{list}}.',
    discardWith_other:
      'It will not be sent, and neither will the {{count}} changes that wait for it: {{list}}.',
    fixTitle: 'Fix and send again',
    send: 'Send again',
    chooseContact: 'Choose another contact',
    sendWithout: 'Send the rest without {{name}}',
    deleted: 'Someone has deleted this record.',
    conflict: 'Someone else changed this record in the meantime.',
  },
  leftBehind: {
    notice_one:
      '{{count}} change of yours was not sent before you were removed.',
    notice_other:
      '{{count}} changes of yours were not sent before you were removed.',
    title: 'Not sent',
    advice:
      'Copy these for someone on the team to enter. If you join again, this device sends them itself, so discard them once they are entered.',
    discard: 'Discard all',
    discardTitle: 'Discard these changes?',
    discardMessage:
      'They are erased from this device, and cannot be brought back.',
  },
  conflict: {
    title: 'Changed by someone else',
    edit: 'Someone changed this record while you were editing it. Keeping yours puts only what you changed onto their version.',
    step: 'Someone changed this record after you saw it. Keeping yours takes your step on the record as it now stands.',
    mine: 'Mine',
    theirs: 'Theirs',
    keepMine: 'Keep mine',
    takeTheirs: 'Take theirs',
    staysEitherWay: 'Their change stays either way',
    tooLate: 'Yours can no longer be saved here',
    allEdits_one:
      'Your later edit is included, and is kept or dropped with it.',
    allEdits_other:
      'All {{count}} of your unsent edits are included, and are kept or dropped together.',
    more_one: 'Show {{count}} more difference',
    more_other: 'Show {{count}} more differences',
    empty: 'Empty',
    absent: 'Not there',
    yes: 'Yes',
    no: 'No',
    unknown: 'Deleted record',
  },
  update: {
    appOutdated: 'Update the app to sync again. Your changes are kept',
    tapToUpdate:
      'This app is out of date. Tap to update; your changes are kept',
    serverOutdated:
      'The server needs an update. Your changes are kept until then',
    ready: 'A new version is ready',
    reload: 'Update',
  },
};
