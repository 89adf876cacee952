const ABSENCE_MS = 9 * 24 * 60 * 60 * 1000;

const LIST_STEPS = [['button', 'See all habits']];
const DETAIL_STEPS = [['button', /^Walk outside/]];
const NEW_HABIT_STEPS = [['button', /^Start a habit/]];

module.exports = [
  { name: 'habits', scenarios: ['sample', 'longText'], steps: LIST_STEPS },
  {
    name: 'habits-empty',
    scenarios: ['empty'],
    steps: [
      ['tab', 'Track'],
      ['button', /^Habits,/],
    ],
  },
  {
    name: 'habits-archived',
    scenarios: ['sample', 'longText'],
    steps: [
      ...DETAIL_STEPS,
      ['button', /^Archive,/],
      ['button', 'Back'],
      ...LIST_STEPS,
    ],
  },
  {
    name: 'habit-detail',
    scenarios: ['sample', 'longText'],
    steps: DETAIL_STEPS,
  },
  {
    name: 'habit-detail-new',
    scenarios: ['empty'],
    steps: [
      ...NEW_HABIT_STEPS,
      ['textbox', 'Name', 'Walk outside'],
      ['button', 'Save'],
      ...DETAIL_STEPS,
    ],
  },
  {
    name: 'habit-detail-fresh-start',
    scenarios: ['sample'],
    query: 'notifications=denied',
    steps: [page => page.clock.fastForward(ABSENCE_MS), ...DETAIL_STEPS],
  },
  {
    name: 'habit-detail-paused',
    scenarios: ['sample'],
    steps: [
      ...DETAIL_STEPS,
      ['button', /^Pause,/],
      page =>
        page.getByRole('button', { name: /^Resume/ }).scrollIntoViewIfNeeded(),
    ],
  },
  {
    name: 'habit-delete-sheet',
    scenarios: ['sample'],
    steps: [...DETAIL_STEPS, ['button', 'Delete habit']],
  },
  {
    name: 'habit-editor',
    scenarios: ['sample', 'longText'],
    steps: [
      ['button', /^Read a page/],
      ['button', 'Edit habit'],
      ['radio', 'Weekdays'],
    ],
  },
  {
    name: 'habit-editor-invalid',
    scenarios: ['empty'],
    steps: [...NEW_HABIT_STEPS, ['button', 'Save']],
  },
  {
    name: 'welcome-back',
    scenarios: ['sample'],
    query: 'notifications=denied',
    steps: [page => page.clock.fastForward(ABSENCE_MS)],
  },
];
