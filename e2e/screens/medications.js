const OPEN_MEDICATIONS = [
  ['tab', 'Track'],
  ['button', /^Meds,/],
];
const OPEN_EDITOR = [
  ...OPEN_MEDICATIONS,
  ['button', /^Methylphenidate.*Last taken/],
];
const OPEN_NEW_EDITOR = [...OPEN_MEDICATIONS, ['button', 'New medication']];
const OPEN_DELETE_SHEET = [...OPEN_EDITOR, ['button', 'Delete medication']];

const ALL_SCENARIOS = ['empty', 'sample', 'longText'];
const FILLED_SCENARIOS = ['sample', 'longText'];

module.exports = [
  { name: 'medications', scenarios: ALL_SCENARIOS, steps: OPEN_MEDICATIONS },
  {
    name: 'medications-first',
    scenarios: ['empty'],
    steps: [
      ...OPEN_NEW_EDITOR,
      ['textbox', 'Name', 'Atomoxetine'],
      ['button', 'Save'],
    ],
  },
  {
    name: 'medications-dosage-changed',
    scenarios: ['sample'],
    steps: [...OPEN_EDITOR, ['textbox', 'Dosage', '20 mg'], ['button', 'Save']],
  },
  {
    name: 'medications-paused',
    scenarios: ['sample'],
    steps: [...OPEN_DELETE_SHEET, ['button', 'Pause instead']],
  },
  {
    name: 'medication-editor',
    scenarios: FILLED_SCENARIOS,
    steps: OPEN_EDITOR,
  },
  {
    name: 'medication-editor-supply',
    scenarios: ['sample'],
    steps: [
      ...OPEN_EDITOR,
      page => page.getByText('Delete medication').scrollIntoViewIfNeeded(),
    ],
  },
  {
    name: 'medication-editor-deferred-time',
    scenarios: ['sample'],
    steps: [...OPEN_EDITOR, ['button', 'Add a time']],
  },
  {
    name: 'medication-editor-as-needed',
    scenarios: ['empty'],
    steps: [...OPEN_NEW_EDITOR, ['radio', 'As needed']],
  },
  {
    name: 'medication-editor-invalid',
    scenarios: ['empty'],
    query: 'notifications=denied',
    steps: [...OPEN_NEW_EDITOR, ['switch', 'Track supply'], ['button', 'Save']],
  },
  {
    name: 'medication-delete-sheet',
    scenarios: ['sample'],
    steps: OPEN_DELETE_SHEET,
  },
  {
    name: 'dose-log-sheet',
    scenarios: FILLED_SCENARIOS,
    steps: [...OPEN_MEDICATIONS, ['button', /Today 8:00 AM, Taken/]],
  },
  {
    name: 'refill-sheet',
    scenarios: FILLED_SCENARIOS,
    steps: [...OPEN_MEDICATIONS, ['button', /^Refill /]],
  },
  {
    name: 'refill-sheet-invalid',
    scenarios: ['sample'],
    steps: [
      ...OPEN_MEDICATIONS,
      ['button', /^Refill /],
      ['button', 'Add to supply'],
    ],
  },
  {
    name: 'dose-history-deleted-medication',
    scenarios: ['sample'],
    steps: [
      ...OPEN_DELETE_SHEET,
      ['button', 'Delete'],
      ['button', 'Dose history'],
    ],
  },
  {
    name: 'dose-history',
    scenarios: ALL_SCENARIOS,
    steps: [...OPEN_MEDICATIONS, ['button', 'Dose history']],
  },
  {
    name: 'appointment-summary',
    scenarios: ALL_SCENARIOS,
    steps: [...OPEN_MEDICATIONS, ['button', 'Appointment summary']],
  },
  {
    name: 'appointment-summary-deleted-medication',
    scenarios: ['sample'],
    steps: [
      ...OPEN_DELETE_SHEET,
      ['button', 'Delete'],
      ['button', 'Appointment summary'],
    ],
  },
];
