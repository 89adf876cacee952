const OPEN_SLEEP = [
  ['tab', 'Track'],
  ['button', /^Sleep,/],
];
const OPEN_CALENDAR = [...OPEN_SLEEP, ['button', /^Day you woke up,/]];

module.exports = [
  { name: 'sleep', scenarios: ['empty', 'sample'], steps: OPEN_SLEEP },
  {
    name: 'sleep-first-night',
    scenarios: ['empty'],
    steps: [...OPEN_SLEEP, ['button', 'Save']],
  },
  {
    name: 'sleep-30-nights',
    scenarios: ['sample'],
    steps: [...OPEN_SLEEP, ['radio', '30 nights'], ['img', /^Sleep chart/]],
  },
  { name: 'sleep-calendar', scenarios: ['sample'], steps: OPEN_CALENDAR },
  {
    name: 'sleep-replace-notice',
    scenarios: ['sample'],
    steps: [...OPEN_CALENDAR, ['radio', 'Monday, January 11']],
  },
  {
    name: 'sleep-invalid',
    scenarios: ['empty'],
    steps: [
      ...OPEN_SLEEP,
      ['button', /^Bed time,/],
      ['textbox', 'Time', '07:00'],
      ['button', 'Done'],
      ['button', 'Save'],
    ],
  },
  {
    name: 'sleep-history',
    scenarios: ['sample'],
    steps: [...OPEN_SLEEP, ['button', /^Sunday · /], ['button', 'Back']],
  },
  {
    name: 'sleep-editor',
    scenarios: ['sample'],
    steps: [...OPEN_SLEEP, ['button', /^Tuesday · /]],
  },
];
