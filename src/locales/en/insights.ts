export const insights = {
  title: 'Insights',
  subtitle: 'How {{name}} spends the day',
  kinds: { sleeping: 'Sleeping', feeding: 'Feeding', playing: 'Playing', untracked: 'Not tracked' },
  wholeDay: 'The whole day',
  soFar: 'Today so far',
  share: '{{minutes}} · {{percent}}',
  timeline: 'Hour by hour',
  timelineHint: 'Touch and drag to read',
  timelineSummary: 'Timeline of the day. {{parts}}.',
  stretches_one: '{{kind}} once, for {{longest}} from {{time}}',
  stretches_other: '{{kind}} {{count}} times, longest {{longest}} from {{time}}',
  method: 'A minute counts once: as feeding, else as sleeping, else as playing if the body sensor was on.',
  empty: {
    title: 'Nothing tracked on this day',
    titleToday: 'Nothing tracked yet today',
    message:
      'Sleep and play appear while {{name}} wears the body sensor. Feeds come from the bottle, or you can add a breastfeed.',
    pair: 'Pair a sensor',
  },
};
