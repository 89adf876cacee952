import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  renderApp,
  restartApp,
  resumeAppAt,
} from '../support/app';
import { buildHabit } from '../support/builders';
import { setNow } from '../support/clock';
import { buildHabitRecords, listCheckDates } from '../support/habitRecords';
import {
  openTrackArea,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '../support/interactions';

function queryCheckbox(name) {
  return screen.queryByRole('checkbox', { name });
}

async function openDetail(pattern) {
  const runtime = await renderApp(buildHabitRecords(pattern));
  await pressButton(/^Walk outside,/);
  return runtime;
}

describe('Today', () => {
  test('one press checks a habit and extends its streak', async () => {
    const runtime = await renderApp(buildHabitRecords('xx.'));

    await pressCheckbox('Walk outside');
    await restartApp(runtime);

    expect(screen.getByText('3-day kind streak')).toBeOnTheScreen();
  });

  test('a press on a checked habit clears it', async () => {
    await renderApp(buildHabitRecords('xxx'));

    await pressCheckbox('Walk outside');

    expect(screen.getByText('2-day kind streak')).toBeOnTheScreen();
  });

  test('a failed write leaves the habit unchecked and says so', async () => {
    const { services } = await renderApp(buildHabitRecords('.'));
    services.storage.failWrites();

    await pressCheckbox('Walk outside');

    expect(queryCheckbox('Walk outside')).not.toBeChecked();
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  });

  test.each([
    ['unscheduled', { days: [0] }],
    ['paused', { paused: true }],
    ['archived', { archived: true }],
  ])('the section is absent when the only habit is %s', async (_, values) => {
    await renderApp({ habits: [buildHabit(values)] });

    expect(screen.queryByRole('heading', { name: 'Habits' })).toBeNull();
  });

  test('resuming the next morning resets energy and dates a check on the new day', async () => {
    setNow('2027-03-02T22:00');
    const runtime = await renderApp(buildHabitRecords('.'));
    await pressRadio('High');

    await resumeAppAt('2027-03-03T08:00');
    await pressCheckbox('Walk outside');

    expect(screen.getByRole('radio', { name: 'High' })).not.toBeChecked();
    expect(listCheckDates(runtime)).toEqual(['2027-03-03']);
  });

  test('a check at 01:00 belongs to the evening before when the day ends at 04:00', async () => {
    setNow('2027-03-03T01:00');
    const runtime = await renderApp({
      ...buildHabitRecords('.', { days: [2] }),
      settings: { dayStartHour: 4 },
    });

    await pressCheckbox('Walk outside');

    expect(listCheckDates(runtime)).toEqual(['2027-03-02']);
  });
});

describe('list', () => {
  test('the empty state opens the editor', async () => {
    await renderApp();
    await openTrackArea('Habits');

    await pressButton('Start a habit');

    expect(
      screen.getByRole('heading', { name: 'New habit' }),
    ).toBeOnTheScreen();
  });

  test('a miss inside the streak is marked as a grace day', async () => {
    await renderApp(buildHabitRecords('xx.x.'));

    await pressButton('See all habits');

    expect(queryCheckbox(/grace day/)).toHaveAccessibleName(
      'Walk outside, Sunday, February 28, grace day',
    );
  });

  test('a fresh start marks no grace day', async () => {
    await renderApp(buildHabitRecords('xx...xx'));

    await pressButton('See all habits');

    expect(queryCheckbox(/grace day/)).toBeNull();
  });

  test('the strip moves on at midnight while it is open', async () => {
    setNow('2027-03-02T23:59:59');
    await renderApp(buildHabitRecords('xxx'));
    await pressButton('See all habits');

    await advanceTime(1000);

    expect(queryCheckbox('Walk outside, Wednesday, March 3')).not.toBeChecked();
  });

  test.each([
    ['Resume', { paused: true }],
    ['Restore', { archived: true }],
  ])('%s schedules the habit again from today', async (label, values) => {
    await renderApp({ habits: [buildHabit(values)] });
    await openTrackArea('Habits');

    await pressButton(`${label} Walk outside`);

    expect(
      queryCheckbox('Walk outside, Monday, March 1, day off'),
    ).toBeOnTheScreen();
    expect(queryCheckbox('Walk outside, Tuesday, March 2')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('shows the streak with its remaining grace days', async () => {
    await openDetail('xxx.x');

    expect(screen.getByText('4 days')).toBeOnTheScreen();
    expect(
      screen.getByText('Kind streak · 1 grace day left'),
    ).toBeOnTheScreen();
  });

  test('filling in a day of an earlier month updates the statistics', async () => {
    await openDetail('xx...xxxxx');
    await pressButton('Previous month');

    await pressCheckbox(/February 24/);

    expect(screen.getByLabelText('Best streak, 8')).toBeOnTheScreen();
    expect(screen.getByLabelText('Times done, 8')).toBeOnTheScreen();
    expect(screen.getByLabelText('Last 30 days, 80%')).toBeOnTheScreen();
  });

  test('a future day cannot be checked', async () => {
    await openDetail('x');

    expect(queryCheckbox(/March 3$/)).toBeDisabled();
  });

  test('a paused habit shows the streak that it keeps', async () => {
    await openDetail('xxx');

    await pressButton(/^Pause,/);

    expect(
      screen.getByText('Your 3-day kind streak will wait.'),
    ).toBeOnTheScreen();
  });

  test('a double tap on Pause does not archive the habit', async () => {
    const { stores } = await openDetail('xxx');

    await pressButton(/^Pause,/);
    await pressButton(/^Archive,/);

    expect(stores.habits.getAll()).toMatchObject([{ paused: true }]);
  });

  test('archiving can be undone', async () => {
    const { stores } = await openDetail('xxx');
    await pressButton(/^Archive,/);

    await pressButton('Undo');

    expect(stores.habits.getAll()).toMatchObject([
      { archived: false, scheduleHistory: [] },
    ]);
  });

  test('cancelling the delete question keeps the habit', async () => {
    const { stores } = await openDetail('xxx');
    await pressButton('Delete habit');

    await pressButton('Cancel');

    expect(stores.habits.getAll()).toHaveLength(1);
  });

  test('the delete question offers to archive instead', async () => {
    const { stores } = await openDetail('xxx');
    await pressButton('Delete habit');

    await pressButton('Archive instead');

    expect(stores.habits.getAll()).toMatchObject([{ archived: true }]);
  });

  test('a confirmed delete removes the habit and leaves its screen', async () => {
    const { stores } = await openDetail('xxx');
    await pressButton('Delete habit');

    await pressButton('Delete');

    expect(stores.habits.getAll()).toEqual([]);
    expect(screen.getByText('Good morning')).toBeOnTheScreen();
  });
});
