import { clearDoseLog } from '../../src/actions/doseActions';
import { setMedicationActive } from '../../src/actions/medicationActions';
import { selectDoseSlots } from '../../src/selectors/medicationSelectors';
import { toTimestamp } from '../support/clock';
import {
  buildMedicationData,
  describeSlots,
  editMedication,
  editTimes,
  listReminderTimestamps,
  MEDICATION_ID,
  setRuntimeTime,
} from '../support/medications';
import { createTestRuntime } from '../support/runtime';

describe('with 08:00 taken and 14:00 unlogged', () => {
  let runtime;

  beforeEach(() => {
    runtime = createTestRuntime(
      buildMedicationData({ times: ['08:00', '14:00'] }, [{}]),
    );
  });

  test('moving the taken time to 07:30 applies from tomorrow', () => {
    editTimes(runtime, ['08:00', '07:30'], ['14:00', '14:00']);

    expect(describeSlots(runtime, '2027-03-01')).toEqual([
      '08:00 blank',
      '14:00 pending',
    ]);
    expect(describeSlots(runtime)).toEqual(['08:00 taken', '14:00 pending']);
    expect(describeSlots(runtime, '2027-03-03')).toEqual([
      '07:30 pending',
      '14:00 pending',
    ]);
  });

  test('moving 14:00 to 15:30 at 12:00 leaves one slot and one notification', async () => {
    setRuntimeTime(runtime, '2027-03-02T12:00');
    await runtime.notificationScheduler.syncNotifications();

    editTimes(runtime, ['08:00', '08:00'], ['14:00', '15:30']);

    expect(describeSlots(runtime)).toEqual(['08:00 taken', '15:30 pending']);
    expect((await listReminderTimestamps(runtime, 'med')).slice(0, 2)).toEqual([
      toTimestamp('2027-03-02T15:30'),
      toTimestamp('2027-03-03T08:00'),
    ]);
  });

  test('moving the unlogged time into the past starts it tomorrow', () => {
    editTimes(runtime, ['08:00', '08:00'], ['14:00', '09:00']);

    expect(describeSlots(runtime)).toEqual(['08:00 taken']);
  });

  test('an added time is not due today', () => {
    editTimes(runtime, ['08:00', '08:00'], ['14:00', '14:00'], [null, '20:00']);

    expect(describeSlots(runtime)).toEqual(['08:00 taken', '14:00 pending']);
  });

  test('a time that is removed and added again in one edit stays due', () => {
    editTimes(runtime, ['08:00', '08:00'], [null, '14:00']);

    expect(describeSlots(runtime)).toEqual(['08:00 taken', '14:00 pending']);
  });

  test('moving the taken time in two edits does not make it due', () => {
    editTimes(runtime, ['08:00', '11:00'], ['14:00', '14:00']);
    editTimes(runtime, ['11:00', '12:00'], ['14:00', '14:00']);

    expect(describeSlots(runtime)).toEqual(['08:00 taken', '14:00 pending']);
  });

  test('the taken dose is not due at a time that the other dose vacated', () => {
    editTimes(runtime, ['08:00', '14:00'], ['14:00', '20:00']);

    expect(describeSlots(runtime)).toEqual(['08:00 taken', '20:00 pending']);
  });

  test('a moved dose is due again once its log is cleared', () => {
    editTimes(runtime, ['08:00', '07:30']);
    editMedication(runtime, { name: 'Renamed' });

    clearDoseLog(runtime, runtime.stores.doseLogs.getAll()[0]);

    expect(describeSlots(runtime)).toEqual(['08:00 pending']);
  });

  test('a removed dose is not due once its log is cleared', () => {
    editTimes(runtime, ['14:00', '14:00']);

    clearDoseLog(runtime, runtime.stores.doseLogs.getAll()[0]);

    expect(describeSlots(runtime)).toEqual(['14:00 pending']);
  });

  test('an edit on the next day keeps the slots of the edited day', () => {
    editTimes(runtime, ['08:00', '07:30'], ['14:00', '15:30']);
    setRuntimeTime(runtime, '2027-03-03T06:00');

    editTimes(runtime, ['07:30', '09:00']);

    expect(describeSlots(runtime)).toEqual(['08:00 taken', '15:30 blank']);
  });

  test('a pause applies at once and keeps the logged slot', () => {
    setMedicationActive(runtime, MEDICATION_ID, false);

    expect(describeSlots(runtime)).toEqual(['08:00 taken']);
  });

  test('a resume on the same day makes only the unlogged dose due', () => {
    setMedicationActive(runtime, MEDICATION_ID, false);

    setMedicationActive(runtime, MEDICATION_ID, true);

    expect(describeSlots(runtime)).toEqual(['08:00 taken', '14:00 pending']);
  });

  test('paused days have no slots after a resume', () => {
    setMedicationActive(runtime, MEDICATION_ID, false);
    setRuntimeTime(runtime, '2027-03-05T07:00');

    setMedicationActive(runtime, MEDICATION_ID, true);

    expect(describeSlots(runtime, '2027-03-04')).toEqual([]);
    expect(describeSlots(runtime, '2027-03-05')).toEqual([
      '08:00 pending',
      '14:00 pending',
    ]);
  });

  test("a dosage change applies to today's unlogged slot and to no earlier one", () => {
    editMedication(runtime, { dosage: '20 mg' });

    const slots = selectDoseSlots(runtime.stores, ['2027-03-01', '2027-03-02']);
    expect(slots.map(slot => slot.dosage)).toEqual([
      '10 mg',
      '10 mg',
      '10 mg',
      '20 mg',
    ]);
  });

  test('an edit that keeps the schedule adds no history', () => {
    editMedication(runtime, { name: 'Renamed' });

    expect(runtime.stores.medications.getAll()[0].scheduleHistory).toEqual([]);
  });
});

test('without a log today, a new time applies at once', () => {
  const runtime = createTestRuntime(buildMedicationData());

  editTimes(runtime, ['08:00', '09:00'], [null, '20:00']);

  expect(describeSlots(runtime)).toEqual(['09:00 pending', '20:00 pending']);
});

test('after an as-needed dose, a first time is not due today', () => {
  const runtime = createTestRuntime(
    buildMedicationData({ times: [] }, [{ scheduledTime: null }]),
  );

  editTimes(runtime, [null, '11:00']);

  expect(describeSlots(runtime)).toEqual([]);
});

test('an edit on the creation date keeps a day that was filled in', () => {
  const createdAt = toTimestamp('2027-03-02T09:00');
  const runtime = createTestRuntime(
    buildMedicationData({ createdAt }, [{ date: '2027-03-01' }]),
  );

  editTimes(runtime, ['08:00', '11:00']);

  expect(describeSlots(runtime, '2027-03-01')).toEqual(['08:00 taken']);
});

test('an edit without createdAt keeps the earlier days', () => {
  const runtime = createTestRuntime(buildMedicationData({ createdAt: null }));

  editTimes(runtime, ['08:00', '11:00']);

  expect(describeSlots(runtime, '2027-03-01')).toEqual(['08:00 blank']);
});

test('a slot that passed before the medication was added is not pending', () => {
  const runtime = createTestRuntime();

  editMedication(runtime, { name: 'Atomoxetine' });

  expect(describeSlots(runtime)).toEqual(['08:00 blank']);
});

test.each([
  [{ reminderEnabled: true }, 1],
  [{ reminderEnabled: false }, 0],
  [{ reminderEnabled: false, isSupplyTracked: true, countText: '30' }, 1],
])('saving with %j makes %i permission requests', (changes, expectedCount) => {
  const runtime = createTestRuntime();
  const requestPermission = jest.spyOn(
    runtime.notificationScheduler,
    'requestPermission',
  );

  editMedication(runtime, { name: 'Atomoxetine', ...changes });

  expect(requestPermission).toHaveBeenCalledTimes(expectedCount);
});
