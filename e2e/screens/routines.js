const OPEN_LIST = [
  ['tab', 'Track'],
  ['button', /^Routines,/],
];
const OPEN_RUN = ['button', /^Morning routine/];
const OPEN_EDITOR = [OPEN_RUN, ['button', 'Edit routine']];

module.exports = [
  {
    name: 'routines',
    scenarios: ['empty', 'sample', 'longText'],
    steps: OPEN_LIST,
  },
  { name: 'routine-run', scenarios: ['sample', 'longText'], steps: [OPEN_RUN] },
  {
    name: 'routine-done',
    scenarios: ['sample'],
    steps: [
      OPEN_RUN,
      ['checkbox', 'Pack my bag'],
      ['checkbox', 'Keys, wallet, phone'],
    ],
  },
  {
    name: 'routine-run-after-midnight',
    scenarios: ['sample'],
    steps: [OPEN_RUN, page => page.clock.fastForward('15:00:00')],
    query: 'notifications=denied',
  },
  {
    name: 'routine-editor',
    scenarios: ['sample', 'longText'],
    steps: OPEN_EDITOR,
  },
  {
    name: 'routine-editor-invalid',
    scenarios: ['empty'],
    steps: [
      ...OPEN_LIST,
      ['button', 'New routine'],
      ['radio', 'Custom'],
      ['button', 'Remove step 2'],
      ['button', 'Remove step 1'],
      ['button', 'Save'],
    ],
  },
  {
    name: 'routine-move-step',
    scenarios: ['sample'],
    steps: [...OPEN_EDITOR, ['button', 'Reorder step 2']],
  },
  {
    name: 'routine-delete',
    scenarios: ['sample'],
    steps: [...OPEN_EDITOR, ['button', 'Delete routine']],
  },
];
