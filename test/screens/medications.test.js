import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/app';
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

  test('reads 23:50 for a 00:30 slot as before midnight', async () => {
    const takenAt = toTimestamp('2027-03-01T00:30');
    const log = { date: '2027-03-01', scheduledTime: '00:30', takenAt };
    const { stores } = await openMedications({ times: ['00:30'] }, [log]);
    await pressButton(/Yesterday 12:30 AM, Taken/);

    await pickTime(/^Time taken/, '23:50');
    await pressButton('Save');

    expect(stores.doseLogs.getAll()).toMatchObject([
      { takenAt: toTimestamp('2027-02-28T23:50') },
    ]);
  });

  test('keeps the day of a dose that was taken a day late', async () => {
    const takenAt = toTimestamp('2027-03-02T07:55');
    const { stores } = await openMedications({}, [
      { date: '2027-03-01', takenAt },
    ]);
    await pressButton(/Yesterday 8:00 AM, Taken/);

    await pickTime(/^Time taken/, '07:30');
    await pressButton('Save');

    expect(stores.doseLogs.getAll()).toMatchObject([
      { takenAt: toTimestamp('2027-03-02T07:30') },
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

describe('"Last taken"', () => {
  test('has the dosage that was taken, after the dosage changed', async () => {
    await openMedications({ dosage: '20 mg' }, [{ dosage: '10 mg' }]);

    expect(
      screen.getByText('Last taken at 8:05 AM · 10 mg\nCurrent dosage: 20 mg'),
    ).toBeOnTheScreen();
  });

  test('ignores a later skipped dose', async () => {
    await openMedications({}, [{ date: '2027-02-10' }, { status: 'skipped' }]);

    expect(
      screen.getByText('Last taken February 10 · 10 mg'),
    ).toBeOnTheScreen();
  });

  test('says when the last dose is more than 90 days old', async () => {
    await openMedications({ createdAt: toTimestamp('2026-01-05T09:00') }, [
      { date: '2026-11-10' },
    ]);

    expect(
      screen.getByText('None taken in the last 90 days · 10 mg'),
    ).toBeOnTheScreen();
  });
});
