const OPEN_SETTINGS = ['button', 'Settings'];
const OPEN_REMINDERS = [OPEN_SETTINGS, ['button', /^Reminders,/]];
const OPEN_QUIET_HOURS = [OPEN_SETTINGS, ['button', /^Quiet hours,/]];

module.exports = [
  {
    name: 'reminders',
    scenarios: ['empty', 'sample', 'longText'],
    steps: OPEN_REMINDERS,
  },
  {
    name: 'reminders-denied',
    scenarios: ['sample'],
    query: 'notifications=denied',
    steps: OPEN_REMINDERS,
  },
  {
    name: 'reminders-not-asked',
    scenarios: ['empty'],
    query: 'notifications=undetermined',
    steps: OPEN_REMINDERS,
  },
  {
    name: 'reminders-inexact',
    scenarios: ['sample'],
    query: 'exactAlarms=denied',
    steps: OPEN_REMINDERS,
  },
  { name: 'quiet-hours-off', scenarios: ['empty'], steps: OPEN_QUIET_HOURS },
  {
    name: 'quiet-hours',
    scenarios: ['empty'],
    steps: [...OPEN_QUIET_HOURS, ['switch', 'Quiet hours']],
  },
  {
    name: 'quiet-hours-invalid',
    scenarios: ['empty'],
    steps: [
      ...OPEN_QUIET_HOURS,
      ['switch', 'Quiet hours'],
      ['button', /^Quiet until,/],
      ['textbox', 'Time', '22:00'],
      ['button', 'Done'],
    ],
  },
  {
    name: 'reminder-switch-denied',
    scenarios: ['sample'],
    query: 'notifications=denied',
    steps: [
      ['button', /^Call the dentist,/],
      page =>
        page.getByText('Repeat', { exact: true }).scrollIntoViewIfNeeded(),
    ],
  },
];
