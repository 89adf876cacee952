const OPEN_MOOD = [
  ['tab', 'Track'],
  ['button', /^Mood,/],
];
const CHECK_IN = [...OPEN_MOOD, ['radio', 'Good']];
const OPEN_NEW_ENTRY = [...OPEN_MOOD, ['button', 'New check-in']];

module.exports = [
  {
    name: 'mood',
    scenarios: ['empty', 'sample', 'longText'],
    steps: OPEN_MOOD,
  },
  { name: 'mood-check-in', scenarios: ['empty', 'sample'], steps: CHECK_IN },
  {
    name: 'mood-all-emotions',
    scenarios: ['sample'],
    steps: [...CHECK_IN, ['checkbox', 'Calm'], ['button', 'More emotions']],
  },
  {
    name: 'mood-note-too-long',
    scenarios: ['sample'],
    steps: [...CHECK_IN, ['textbox', 'Note', 'A long day. '.repeat(4200)]],
  },
  {
    name: 'mood-30-days',
    scenarios: ['sample'],
    steps: [...OPEN_MOOD, ['radio', '30 days'], ['img', /^Mood chart/]],
  },
  {
    name: 'mood-history',
    scenarios: ['sample', 'longText'],
    steps: [...OPEN_MOOD, ['button', /^\w+, Sunday,/], ['button', 'Back']],
  },
  {
    name: 'mood-editor',
    scenarios: ['sample', 'longText'],
    steps: [['button', /^Latest: /]],
  },
  {
    name: 'mood-editor-invalid',
    scenarios: ['empty'],
    steps: [...OPEN_NEW_ENTRY, ['button', 'Save']],
  },
];
