const OPEN_BRAIN_DUMP = [
  ['tab', 'Track'],
  ['button', /^Brain Dump,/],
];
const OPEN_JOURNAL = [
  ['tab', 'Track'],
  ['button', /^Journal,/],
];

module.exports = [
  {
    name: 'brain-dump',
    scenarios: ['empty', 'sample', 'longText'],
    steps: OPEN_BRAIN_DUMP,
  },
  {
    name: 'brain-dump-sorted',
    scenarios: ['empty', 'sample'],
    steps: [...OPEN_BRAIN_DUMP, ['radio', 'Sorted']],
  },
  {
    name: 'journal',
    scenarios: ['empty', 'sample', 'longText'],
    steps: OPEN_JOURNAL,
  },
  {
    name: 'journal-editor',
    scenarios: ['sample', 'longText'],
    steps: [...OPEN_JOURNAL, ['button', /In the library/]],
  },
  {
    name: 'journal-editor-invalid',
    scenarios: ['empty'],
    steps: [...OPEN_JOURNAL, ['button', 'New entry'], ['button', 'Save']],
  },
  {
    name: 'journal-draft',
    scenarios: ['sample'],
    steps: [
      ...OPEN_JOURNAL,
      ['button', 'New entry'],
      ['textbox', 'Your entry', 'The walk helped more than I expected'],
      ['button', 'Back'],
    ],
  },
];
