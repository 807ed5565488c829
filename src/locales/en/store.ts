export const store = {
  newerFormat: 'This phone’s data was saved by a newer Pipit. Update the app to open it.',
  notYours: 'Only the person who added this can change it.',
  diskFull: 'This phone is out of storage. Free some space, then try again.',
  failed: 'That didn’t work, and nothing was changed. Please try again.',
};
