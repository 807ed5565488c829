export const insights = {
  title: 'Insights',
  kinds: { sleeping: 'Sleeping', feeding: 'Feeding', playing: 'Playing', untracked: 'Not tracked' },
};
