import { screen } from '@testing-library/react-native';
import { renderApp, restartApp, resumeAppAt } from '../support/app';
import { buildDoseLog, buildMedication, buildTask } from '../support/builders';
import { toTimestamp } from '../support/clock';
import { buildHabitRecords, getStoredHabit } from '../support/habitRecords';
import { pressButton, pressCheckbox } from '../support/interactions';

// Checked from 16 through 20 February, the date of the last launch.
const ABSENT_PATTERN = 'xxxxx..........';

function renderAfterAbsence(records = buildHabitRecords(ABSENT_PATTERN)) {
  const lastOpenedAt = toTimestamp('2027-02-20T20:00');
  return renderApp({ ...records, settings: { lastOpenedAt } });
}

function isCardVisible() {
  return screen.queryByText('Welcome back') !== null;
}

describe('the card', () => {
  test.each([
    ['2027-03-06T23:59', false],
    ['2027-03-07T00:00', true],
  ])(
    'on resuming at %s after 2 March, visibility is %s',
    async (resumeTime, expected) => {
      await renderApp(buildHabitRecords('xxx'));

      await resumeAppAt(resumeTime);

      expect(isCardVisible()).toBe(expected);
    },
  );

  test('counts days from the hour at which the day ends', async () => {
    await renderApp({
      ...buildHabitRecords('xxx'),
      settings: { dayStartHour: 4 },
    });

    await resumeAppAt('2027-03-07T03:59');

    expect(isCardVisible()).toBe(false);
  });

  test('is absent when there is nothing to change', async () => {
    await renderAfterAbsence({ tasks: [buildTask()] });

    expect(isCardVisible()).toBe(false);
  });

  test('does not appear for a due date that passes after the return', async () => {
    await renderAfterAbsence({ tasks: [buildTask({ dueDate: '2027-03-02' })] });

    await resumeAppAt('2027-03-03T10:00');

    expect(isCardVisible()).toBe(false);
  });

  test('offers only what it would change', async () => {
    await renderAfterAbsence({ tasks: [buildTask({ dueDate: '2027-02-25' })] });

    expect(
      screen.getByText(
        'Nothing to catch up on. We can clear the old due dates.',
      ),
    ).toBeOnTheScreen();
  });

  test('names a due date that passed while it was unanswered', async () => {
    await renderAfterAbsence({
      ...buildHabitRecords(ABSENT_PATTERN),
      tasks: [buildTask({ dueDate: '2027-03-02' })],
    });

    await resumeAppAt('2027-03-03T10:00');

    expect(screen.getByText(/clear the old due dates/)).toBeOnTheScreen();
  });

  test('survives a restart until it is answered', async () => {
    const runtime = await renderAfterAbsence();

    await restartApp(runtime, '2027-03-03T10:00');

    expect(isCardVisible()).toBe(true);
  });

  test.each(['Start light', 'Leave as is'])(
    'stays hidden after "%s" and a restart',
    async label => {
      const runtime = await renderAfterAbsence();

      await pressButton(label);
      await restartApp(runtime);

      expect(isCardVisible()).toBe(false);
    },
  );
});

describe('Start light', () => {
  test('continues the kind streak', async () => {
    await renderAfterAbsence();

    await pressButton('Start light');
    await pressCheckbox('Walk outside');

    expect(screen.getByText('6-day kind streak')).toBeOnTheScreen();
  });

  test('covers an unchecked day of the last launch', async () => {
    await renderAfterAbsence(buildHabitRecords('xx.............'));

    await pressButton('Start light');

    expect(screen.getByText('2-day kind streak')).toBeOnTheScreen();
  });

  test('starts the pause after a check made during the absence', async () => {
    const runtime = await renderAfterAbsence(
      buildHabitRecords('xxxxx.x........'),
    );

    await pressButton('Start light');

    expect(getStoredHabit(runtime).scheduleHistory).toEqual([
      { lastDate: '2027-02-22', days: [0, 1, 2, 3, 4, 5, 6] },
      { lastDate: '2027-03-01', days: [] },
    ]);
  });

  test('covers an earlier absence that was never answered', async () => {
    await renderAfterAbsence();
    await resumeAppAt('2027-03-12T10:00');

    await pressButton('Start light');

    expect(screen.getByText('5-day kind streak')).toBeOnTheScreen();
  });

  test.each([
    ['clears a past due date', { dueDate: '2027-02-25' }, null],
    ['keeps a future due date', { dueDate: '2027-03-10' }, '2027-03-10'],
    [
      'moves a repeating task to its next occurrence',
      { dueDate: '2027-02-25', recurrence: { type: 'weekly' } },
      '2027-03-04',
    ],
  ])('%s', async (_, values, expected) => {
    const { stores } = await renderAfterAbsence({
      ...buildHabitRecords(ABSENT_PATTERN),
      tasks: [buildTask(values)],
    });

    await pressButton('Start light');

    expect(stores.tasks.getAll()).toMatchObject([{ dueDate: expected }]);
  });

  test('leaves medication records unchanged', async () => {
    const medications = [buildMedication()];
    const doseLogs = [
      buildDoseLog({ medicationId: medications[0].id, date: '2027-02-20' }),
    ];
    const { stores } = await renderAfterAbsence({
      ...buildHabitRecords(ABSENT_PATTERN),
      medications,
      doseLogs,
    });

    await pressButton('Start light');

    expect(stores.medications.getAll()).toEqual(medications);
    expect(stores.doseLogs.getAll()).toEqual(doseLogs);
  });

  test('Undo restores the tasks, the habits and the card', async () => {
    const records = {
      ...buildHabitRecords(ABSENT_PATTERN),
      tasks: [buildTask({ dueDate: '2027-02-25' })],
    };
    const { stores } = await renderAfterAbsence(records);
    await pressButton('Start light');

    await pressButton('Undo');

    expect(stores.tasks.getAll()).toEqual(records.tasks);
    expect(stores.habits.getAll()).toEqual(records.habits);
    expect(isCardVisible()).toBe(true);
  });
});
