import { screen } from '@testing-library/react-native';
import { renderApp, resumeAppAt } from '../support/app';
import { setNow, toTimestamp } from '../support/clock';
import {
  enterText,
  openTrackArea,
  performAccessibilityAction,
  pickTime,
  pressButton,
  pressRadio,
} from '../support/interactions';
import { buildMedicationData, describeSlots } from '../support/medications';

async function openMedications(medication, logs) {
  const runtime = await renderApp(buildMedicationData(medication, logs));
  await openTrackArea('Meds');
  return runtime;
}

describe('Today', () => {
  test('shows when a dose was taken and how long ago', async () => {
    await renderApp(buildMedicationData());

    await pressButton('Log Methylphenidate 10 mg, 8:00 AM · Not logged yet');
    await resumeAppAt('2027-03-02T11:37');

    expect(
      screen.getByText('Taken at 10:00 AM · 1 h 37 min ago'),
    ).toBeOnTheScreen();
  });

  test('undoes a log', async () => {
    const runtime = await renderApp(buildMedicationData());
    await pressButton(/^Log Methylphenidate/);

    await pressButton('Undo');

    expect(describeSlots(runtime)).toEqual(['08:00 pending']);
  });

  test('keeps a dose unlogged when the write fails', async () => {
    const { services } = await renderApp(buildMedicationData());
    services.storage.failWrites();

    await pressButton(/^Log Methylphenidate/);

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByText('8:00 AM · Not logged yet')).toBeOnTheScreen();
  });

  test('dates a 23:30 slot logged at 00:20 on the evening before, and still reminds that day', async () => {
    setNow('2027-03-03T00:20');
    const runtime = await renderApp(buildMedicationData({ times: ['23:30'] }));

    await pressButton(/^Log Methylphenidate 10 mg, Last evening/);

    expect(
      screen.getByText('Last evening · Taken today at 12:20 AM · Just now'),
    ).toBeOnTheScreen();
    expect(describeSlots(runtime, '2027-03-02')).toEqual(['23:30 taken']);
    expect(describeSlots(runtime, '2027-03-03')).toEqual(['23:30 pending']);
    expect(runtime.services.notifier.getPendingNotifications()).toContainEqual(
      expect.objectContaining({ fireAt: toTimestamp('2027-03-03T23:30') }),
    );
  });

  test('lists an as-needed dose that was taken today', async () => {
    await renderApp(
      buildMedicationData({ times: [] }, [{ scheduledTime: null }]),
    );

    expect(
      screen.getByText('Taken at 8:05 AM · 1 h 55 min ago'),
    ).toBeOnTheScreen();
  });
});

describe('the week grid', () => {
  test("logs an earlier day at its slot's time", async () => {
    await openMedications();

    await pressButton('Methylphenidate, Yesterday 8:00 AM, Not logged');

    expect(
      screen.getByText('Last taken yesterday at 8:00 AM · 10 mg'),
    ).toBeOnTheScreen();
  });

  test('has a screen-reader action for skipped', async () => {
    const runtime = await openMedications();

    await performAccessibilityAction(
      screen.getByRole('button', { name: /Today 8:00 AM/ }),
      'skip',
    );

    expect(describeSlots(runtime)).toEqual(['08:00 skipped']);
  });
});

describe('the log sheet', () => {
  test('changes a dose skipped at 08:05 to taken at 10:40', async () => {
    setNow('2027-03-02T10:40');
    const { stores } = await openMedications({}, [{ status: 'skipped' }]);
    await pressButton(/Today 8:00 AM, Skipped/);

    await pressRadio('Taken');
    await pressButton('Save');

    expect(stores.doseLogs.getAll()).toMatchObject([
      { status: 'taken', takenAt: toTimestamp('2027-03-02T10:40') },
    ]);
  });

  test('changes the dosage and keeps takenAt', async () => {
    const { stores } = await openMedications({}, [{}]);
    await pressButton(/Today 8:00 AM, Taken/);

    await enterText('Dosage', '5 mg');
    await pressButton('Save');

    expect(stores.doseLogs.getAll()).toMatchObject([
      { dosage: '5 mg', takenAt: toTimestamp('2027-03-02T08:05') },
    ]);
  });

  test('reads 00:20 for a 23:30 slot as after midnight', async () => {
    const log = { date: '2027-03-01', scheduledTime: '23:30' };
    const { stores } = await openMedications({ times: ['23:30'] }, [log]);
    await pressButton(/Yesterday 11:30 PM, Taken/);

    await pickTime(/^Time taken/, '00:20');
    await pressButton('Save');

    expect(stores.doseLogs.getAll()).toMatchObject([
      { date: '2027-03-01', takenAt: toTimestamp('2027-03-02T00:20') },
    ]);
  });

  test('keeps a chosen day when the time changes', async () => {
    const { stores } = await openMedications({}, [{}]);
    await pressButton(/Today 8:00 AM, Taken/);
    await pressButton('Day taken, Today');
    await pressRadio('Monday, March 1');

    await pickTime(/^Time taken/, '23:00');
    await pressButton('Save');

    expect(stores.doseLogs.getAll()).toMatchObject([
      { takenAt: toTimestamp('2027-03-01T23:00') },
    ]);
  });

  test('refuses a time that is still ahead', async () => {
    await openMedications({}, [{}]);
    await pressButton(/Today 8:00 AM, Taken/);

    await pickTime(/^Time taken/, '20:05');
    await pressButton('Save');

    expect(screen.getByText(/^That time is still ahead/)).toBeOnTheScreen();
  });

  test('clears the log', async () => {
    await openMedications({}, [{}]);
    await pressButton(/Today 8:00 AM, Taken/);

    await pressButton('Clear this log');

    expect(
      screen.getByRole('button', { name: /Today 8:00 AM, Not logged/ }),
    ).toBeOnTheScreen();
  });
});

test('one press logs an as-needed dose', async () => {
  await openMedications({ times: [] });

  await pressButton('Log Methylphenidate');

  expect(screen.getByText('Last taken at 10:00 AM · 10 mg')).toBeOnTheScreen();
});

test('Resume makes a paused medication due again', async () => {
  const runtime = await openMedications({ active: false });

  await pressButton('Resume Methylphenidate');

  expect(describeSlots(runtime)).toEqual(['08:00 pending']);
});

test('a refill adds to what is left', async () => {
  await openMedications(
    { inventory: { count: 4, countedAt: toTimestamp('2027-03-01T12:00') } },
    [{}],
  );
  await pressButton('Refill Methylphenidate');

  await enterText('Amount added', '30');
  await pressButton('Add to supply');

  expect(screen.getByText('33 left · Runs out around Apr 4')).toBeOnTheScreen();
});
