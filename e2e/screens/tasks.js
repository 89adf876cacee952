const OPEN_TASKS = ['tab', 'Tasks'];
const OPEN_EDITOR = [OPEN_TASKS, ['button', /^Outline the essay/]];
const OPEN_SEARCH = [OPEN_TASKS, ['button', 'Search']];

function createSearchSteps(query, expectedText) {
  return [
    ...OPEN_SEARCH,
    ['textbox', 'Search text', query],
    page => page.getByText(expectedText).first().waitFor(),
  ];
}

module.exports = [
  {
    name: 'tasks',
    scenarios: ['empty', 'sample', 'longText'],
    steps: [OPEN_TASKS],
  },
  {
    name: 'tasks-done',
    scenarios: ['empty', 'sample'],
    steps: [OPEN_TASKS, ['radio', 'Done']],
  },
  {
    name: 'tasks-filtered',
    scenarios: ['empty'],
    steps: [OPEN_TASKS, ['radio', 'High']],
  },
  {
    name: 'tasks-reschedule',
    scenarios: ['sample'],
    steps: [OPEN_TASKS, ['button', 'Reschedule']],
  },
  {
    name: 'task-editor',
    scenarios: ['sample', 'longText'],
    steps: OPEN_EDITOR,
  },
  {
    name: 'task-editor-done',
    scenarios: ['sample'],
    steps: [OPEN_TASKS, ['radio', 'Done'], ['button', /^Fold the laundry/]],
  },
  {
    name: 'task-editor-invalid',
    scenarios: ['empty'],
    steps: [OPEN_TASKS, ['button', 'New task'], ['button', 'Save']],
  },
  {
    name: 'task-due-date',
    scenarios: ['sample'],
    steps: [...OPEN_EDITOR, ['radio', 'Jan 15']],
  },
  {
    name: 'task-repeat',
    scenarios: ['sample'],
    steps: [...OPEN_EDITOR, ['button', /^Repeat/]],
  },
  {
    name: 'task-reminder-and-days',
    scenarios: ['sample'],
    steps: [
      ...OPEN_EDITOR,
      ['switch', /^Reminder/],
      ['button', /^Repeat/],
      ['radio', 'On chosen days'],
      ['checkbox', 'Monday'],
    ],
  },
  {
    name: 'task-discard',
    scenarios: ['sample'],
    steps: [...OPEN_EDITOR, ['radio', 'High'], ['button', 'Back']],
  },
  { name: 'search', scenarios: ['empty'], steps: OPEN_SEARCH },
  {
    name: 'search-results',
    scenarios: ['sample', 'longText'],
    steps: createSearchSteps('the', /^Thought ·/),
  },
  {
    name: 'search-no-match',
    scenarios: ['sample'],
    steps: createSearchSteps('zebra', 'Nothing matches'),
  },
  {
    name: 'search-thought',
    scenarios: ['sample'],
    steps: [
      ...createSearchSteps('pottery', /^Thought ·/),
      ['button', /pottery/],
    ],
  },
];
