export const figures = {
  choice: {
    badFrom: 'The first day is not a date. Write it like 2026-12-09.',
    badTo: 'The last day is not a date. Write it like 2027-01-07.',
    backwards: 'The range ends before it starts. Pick a last day on or after the first.',
    future: 'The range ends in the future. Pick today or an earlier day.',
    tooLong: 'A report can cover at most {{years}} years. Pick a shorter range.',
    noSection: 'Check at least one section to make a report.',
    longQuestion: 'The question can have at most {{max}} characters.',
  },
};
