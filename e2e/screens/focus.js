const OPEN_FOCUS = ['tab', 'Focus'];
const START_ON_TASK = ['button', /^Focus on Outline the essay/];
const SKIP = ['button', 'Skip'];
const START_BREAK = ['button', 'Take a 5-minute break'];

function advanceSevenMinutes(page) {
  return page.clock.fastForward('07:00');
}

module.exports = [
  {
    name: 'focus',
    scenarios: ['empty', 'sample', 'longText'],
    steps: [OPEN_FOCUS],
  },
  {
    name: 'focus-task-picker',
    scenarios: ['empty', 'sample', 'longText'],
    steps: [OPEN_FOCUS, ['button', /^Link a task/]],
  },
  {
    name: 'focus-timer',
    scenarios: ['sample'],
    steps: [START_ON_TASK, advanceSevenMinutes],
  },
  {
    name: 'focus-timer-paused',
    scenarios: ['sample'],
    steps: [START_ON_TASK, advanceSevenMinutes, ['button', 'Pause']],
  },
  {
    name: 'focus-break-offer',
    scenarios: ['sample', 'longText'],
    steps: [START_ON_TASK, advanceSevenMinutes, SKIP],
  },
  {
    name: 'focus-break',
    scenarios: ['sample'],
    steps: [START_ON_TASK, SKIP, START_BREAK],
  },
  {
    name: 'focus-break-end',
    scenarios: ['sample'],
    steps: [START_ON_TASK, SKIP, START_BREAK, SKIP],
  },
  {
    name: 'focus-active-row',
    scenarios: ['fresh'],
    steps: [
      ['button', 'Continue'],
      ['button', 'Not now'],
      OPEN_FOCUS,
      ['button', 'Start'],
      ['button', 'Pause'],
      page => page.reload(),
      OPEN_FOCUS,
    ],
  },
  {
    name: 'focus-history',
    scenarios: ['sample', 'longText'],
    steps: [OPEN_FOCUS, ['button', 'See all focus sessions']],
  },
  {
    name: 'focus-session-sheet',
    scenarios: ['sample', 'longText'],
    steps: [OPEN_FOCUS, ['button', /, \d+ min$/]],
  },
];
