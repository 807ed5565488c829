test('plurals are right without Intl.PluralRules, which Hermes lacks', () => {
  delete Intl.PluralRules;
  const { t } = require('@/locales');
  expect([1, 2].map((count) => t('format.daysAgo', { count }))).toEqual(['1 day ago', '2 days ago']);
});
