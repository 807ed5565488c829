export const sync = {
  offline: 'Offline – changes will sync',
  held: {
    title: 'Some changes haven’t synced',
    detail: 'They are kept on this phone, and Pipit keeps trying.',
  },
  unsaved: {
    title: 'Your change to {{subject}} wasn’t saved',
    refused: 'Pipit’s server didn’t accept it, so it was undone.',
    overtaken: 'A later change from another phone took its place.',
    show: 'See what you typed',
    typed: 'What you typed',
    copyHint: 'Press and hold the text to copy it.',
    discard: 'I don’t need this any more',
    dismiss: 'Dismiss',
  },
  subjects: {
    user: 'your profile',
    baby: 'the baby’s details',
    alertRule: 'the alert limits',
    acknowledgement: 'an alert',
    feed: 'a feed',
    measurement: 'a measurement',
    note: 'a note',
    photo: 'a photo',
    report: 'the report list',
    other: 'an entry',
  },
};
