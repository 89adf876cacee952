const OPEN_CAPTURE = ['button', 'Quick Capture'];

module.exports = [
  { name: 'welcome', scenarios: ['fresh'] },
  {
    name: 'notification-request',
    scenarios: ['fresh'],
    steps: [['button', 'Continue']],
  },
  { name: 'today', scenarios: ['empty', 'sample', 'longText'] },
  {
    name: 'today-end',
    scenarios: ['empty', 'sample'],
    steps: [['button', 'Good']],
  },
  {
    name: 'today-resting',
    scenarios: ['empty'],
    steps: [
      ['radio', 'Low'],
      ['button', 'Add your first task'],
      ['textbox', 'Title', 'Sort tax papers'],
      ['radio', 'High'],
      ['radio', 'Today'],
      ['button', 'Save'],
    ],
  },
  {
    name: 'today-repeating-task-done',
    scenarios: ['sample'],
    steps: [['checkbox', 'Take out the recycling']],
  },
  { name: 'track', scenarios: ['empty', 'sample'], steps: [['tab', 'Track']] },
  { name: 'capture-thought', scenarios: ['sample'], steps: [OPEN_CAPTURE] },
  {
    name: 'capture-mood',
    scenarios: ['sample'],
    steps: [OPEN_CAPTURE, ['radio', 'Mood']],
  },
  {
    name: 'capture-task-invalid',
    scenarios: ['sample'],
    steps: [OPEN_CAPTURE, ['radio', 'Task'], ['button', 'Save']],
  },
  {
    name: 'capture-write-error',
    scenarios: ['sample'],
    query: 'storage=failing',
    steps: [
      OPEN_CAPTURE,
      ['textbox', 'Your thought', 'Renew prescription'],
      ['button', 'Save'],
    ],
  },
];
