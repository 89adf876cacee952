import { screen } from '@testing-library/react-native';
import { listDatesEndingOn } from '../../src/utils/dateKeys';
import { renderApp, resumeAppAt } from '../support/app';
import {
  buildFocusSession,
  buildHabit,
  buildHabitCheck,
  buildMoodEntry,
  buildSleepLog,
} from '../support/builders';
import { countChartMarks, layOutChart, pressChart } from '../support/charts';
import { toTimestamp } from '../support/clock';
import { openTab, pressButton, pressRadio } from '../support/interactions';

const CHART_NAMES = ['Focus', 'Mood', 'Sleep', 'Habits'];

async function openInsights(options) {
  await renderApp(options);
  await openTab('Insights');
}

/** Returns the same record of each kind for each of the last `dayCount` days. */
function buildEqualDays(dayCount) {
  const dates = listDatesEndingOn('2027-03-02', dayCount);
  const habit = buildHabit({ createdAt: toTimestamp(`${dates[0]}T08:00`) });
  return {
    focusSessions: dates.map(date => buildFocusSession({ date })),
    moodEntries: dates.map(date => buildMoodEntry({ date })),
    sleepLogs: dates.map(date => buildSleepLog({ date })),
    habits: [habit],
    habitChecks: dates.map(date =>
      buildHabitCheck({ habitId: habit.id, date }),
    ),
  };
}

function buildOneComparisonRecords() {
  return {
    sleepLogs: buildEqualDays(3).sleepLogs,
    moodEntries: buildEqualDays(4).moodEntries,
  };
}

function buildFourComparisonRecords() {
  return {
    ...buildEqualDays(3),
    focusSessions: buildEqualDays(4).focusSessions,
    moodEntries: buildEqualDays(5).moodEntries,
  };
}

function listNonFiniteProps() {
  return screen.UNSAFE_root.findAll(() => true)
    .flatMap(element => Object.values(element.props))
    .filter(value => ['string', 'number'].includes(typeof value))
    .filter(value => /NaN|Infinity/.test(value));
}

test('each tile shows its figure', async () => {
  await openInsights(buildEqualDays(2));

  expect(screen.getByLabelText('Focus a day, 25 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Average mood, 4.0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sleep a night, 7 h 30 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Habits done, 100%')).toBeOnTheScreen();
});

test.each([
  { title: 'one entry', dayCount: 1 },
  { title: 'equal values', dayCount: 7 },
])('every chart draws $title with finite coordinates', async ({ dayCount }) => {
  await openInsights(buildEqualDays(dayCount));

  expect(CHART_NAMES.map(countChartMarks)).toEqual(Array(4).fill(dayCount));
  expect(listNonFiniteProps()).toEqual([]);
});

test('an empty period says so in each section', async () => {
  await openInsights(buildEqualDays(7));

  await pressButton('Earlier period');

  expect(screen.getAllByText('Not enough data yet')).toHaveLength(4);
  expect(listNonFiniteProps()).toEqual([]);
});

test('a zero is drawn and a gap is not', async () => {
  await openInsights({
    focusSessions: [buildFocusSession({ state: 'stopped', actualMin: 0 })],
  });

  expect(countChartMarks('Focus')).toBe(1);
});

test.each([
  ['Start a focus session', 'Focus'],
  ['Check in your mood', 'Mood'],
  ['Log sleep', 'Sleep'],
  ['Open habits', 'Habits'],
  ['Appointment summary', 'Appointment summary'],
])('"%s" opens %s', async (buttonName, title) => {
  await openInsights();

  await pressButton(buttonName);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test.each([
  ['Add a night', { moodEntries: [buildMoodEntry()] }],
  ['Add a mood', { sleepLogs: [buildSleepLog()] }],
])(
  'without a comparison, "%s" offers the missing log',
  async (name, records) => {
    await openInsights(records);

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  },
);

test('comparisons after the third are behind "Show more"', async () => {
  await openInsights(buildFourComparisonRecords());
  expect(screen.getAllByText(/^Days with /)).toHaveLength(3);

  await pressButton('Show more');

  expect(screen.getAllByText(/^Days with /)).toHaveLength(4);
});

test('the first comparison precedes the charts and the others follow them', async () => {
  await openInsights(buildFourComparisonRecords());

  const texts = screen
    .getAllByText(/^(Days with |Hours slept$|More patterns$)/)
    .map(element => element.props.children.split(' avg ')[0]);

  expect(texts).toEqual([
    'Days with 7h+ sleep: mood',
    'Hours slept',
    'More patterns',
    'Days with 7h+ sleep: focus',
    'Days with a focus session: mood',
  ]);
});

test('a single comparison has no "More patterns" section', async () => {
  await openInsights(buildOneComparisonRecords());

  expect(screen.queryByText('More patterns')).toBeNull();
});

test('a comparison shows its day counts', async () => {
  await openInsights(buildOneComparisonRecords());

  expect(screen.getByText('7h+ · 3 days')).toBeOnTheScreen();
  expect(screen.getByText('All · 4 days')).toBeOnTheScreen();
});

test('a comparison pairs each label with its value for screen readers', async () => {
  await openInsights(buildOneComparisonRecords());

  expect(
    screen.getByLabelText('7h+ · 3 days: 4.0. All · 4 days: 4.0'),
  ).toBeOnTheScreen();
});

test('one line says that the comparisons claim no cause', async () => {
  await openInsights(buildFourComparisonRecords());

  expect(screen.getByText('These are patterns, not causes.')).toBeOnTheScreen();
});

test('Month charts the last 30 days', async () => {
  await openInsights({ moodEntries: buildEqualDays(31).moodEntries });
  await pressButton('Earlier period');

  await pressRadio('Month');

  expect(screen.getByText('Feb 1 to Mar 2')).toBeOnTheScreen();
  expect(countChartMarks('Mood')).toBe(30);
});

test('the arrows step one period at a time', async () => {
  await openInsights();

  await pressButton('Earlier period');
  await pressButton('Earlier period');
  await pressButton('Later period');

  expect(screen.getByText('Feb 17 to Feb 23')).toBeOnTheScreen();
});

test('there is no period after the current one', async () => {
  await openInsights();

  expect(screen.getByRole('button', { name: 'Later period' })).toBeDisabled();
});

test('the period follows a date change', async () => {
  await openInsights();

  await resumeAppAt('2027-03-07T08:00');

  expect(screen.getByText('March 1 to 7')).toBeOnTheScreen();
});

test.each([
  { locationX: 195, expected: 'Tue, Mar 2 · 7 h 30 min' },
  { locationX: 15, expected: 'Wed, Feb 24 · No entry' },
])(
  'a press at $locationX shows "$expected"',
  async ({ locationX, expected }) => {
    await openInsights({ sleepLogs: [buildSleepLog()] });

    pressChart('Sleep', locationX);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test('a chart lists its values for screen readers', async () => {
  await openInsights({
    moodEntries: [
      buildMoodEntry({ date: '2027-02-26', score: 2 }),
      buildMoodEntry({ date: '2027-03-02', score: 5 }),
    ],
  });

  expect(layOutChart('Mood')).toHaveAccessibleName(
    'Mood chart, 2 of 7 days. Friday 26: 2.0. Tuesday 2: 5.0',
  );
});
