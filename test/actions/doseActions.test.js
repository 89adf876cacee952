import {
  clearDoseLog,
  correctDoseLog,
  logAsNeededDose,
} from '../../src/actions/doseActions';
import { deleteMedication } from '../../src/actions/medicationActions';
import { toTimestamp } from '../support/clock';
import {
  buildMedicationData,
  describeSlots,
  logSlot,
  MEDICATION_ID,
  setRuntimeTime,
} from '../support/medications';
import { createTestRuntime } from '../support/runtime';

test('a second log of a slot leaves the first unchanged', () => {
  const runtime = createTestRuntime(buildMedicationData());
  logSlot(runtime, '08:00');
  setRuntimeTime(runtime, '2027-03-02T11:00');

  logSlot(runtime, '08:00', { status: 'skipped' });

  expect(runtime.stores.doseLogs.getAll()).toMatchObject([
    { status: 'taken', takenAt: toTimestamp('2027-03-02T10:00') },
  ]);
});

test('a skipped dose has no takenAt', () => {
  const runtime = createTestRuntime(buildMedicationData());

  logSlot(runtime, '08:00', { status: 'skipped' });

  expect(runtime.stores.doseLogs.getAll()).toMatchObject([{ takenAt: null }]);
});

test('a log of an earlier day has the dosage of that day', () => {
  const scheduleHistory = [
    { lastDate: '2027-02-28', dosage: '5 mg', times: ['08:00'] },
  ];
  const runtime = createTestRuntime(buildMedicationData({ scheduleHistory }));

  logSlot(runtime, '08:00', { date: '2027-02-28' });

  expect(runtime.stores.doseLogs.getAll()).toMatchObject([{ dosage: '5 mg' }]);
});

test('logDose ignores a deleted medication', () => {
  const runtime = createTestRuntime(buildMedicationData());
  deleteMedication(runtime, MEDICATION_ID);

  logSlot(runtime, '08:00');

  expect(runtime.stores.doseLogs.getAll()).toEqual([]);
});

test('undo restores a cleared log', () => {
  const data = buildMedicationData({}, [{}]);
  const runtime = createTestRuntime(data);

  clearDoseLog(runtime, data.doseLogs[0]).undo();

  expect(runtime.stores.doseLogs.getAll()).toEqual(data.doseLogs);
});

test('undo of a clear adds no second log to a slot that was logged again', () => {
  const data = buildMedicationData({}, [{ status: 'skipped' }]);
  const runtime = createTestRuntime(data);
  const { undo } = clearDoseLog(runtime, data.doseLogs[0]);
  logSlot(runtime, '08:00');

  undo();

  expect(runtime.stores.doseLogs.getAll()).toMatchObject([{ status: 'taken' }]);
});

test('a failed write leaves the slot pending', () => {
  const runtime = createTestRuntime(buildMedicationData());
  runtime.services.storage.failWrites();

  expect(() => logSlot(runtime, '08:00')).toThrow();
  expect(describeSlots(runtime)).toEqual(['08:00 pending']);
});

test.each([
  ['2027-03-02T10:00:01', 1],
  ['2027-03-02T10:01:00', 2],
])(
  'as-needed taps at 10:00 and at %s give %i logs',
  (secondTapTime, expectedCount) => {
    const data = buildMedicationData({ times: [] });
    const runtime = createTestRuntime(data);
    logAsNeededDose(runtime, data.medications[0]);
    setRuntimeTime(runtime, secondTapTime);

    logAsNeededDose(runtime, data.medications[0]);

    expect(runtime.stores.doseLogs.getAll()).toHaveLength(expectedCount);
  },
);

test('an as-needed log moves to the date of its corrected takenAt', () => {
  const data = buildMedicationData({ times: [] }, [{ scheduledTime: null }]);
  const runtime = createTestRuntime(data);
  const [log] = runtime.stores.doseLogs.getAll();

  correctDoseLog(runtime, log, {
    ...log,
    takenAt: toTimestamp('2027-02-28T22:00'),
  });

  expect(runtime.stores.doseLogs.getAll()).toMatchObject([
    { date: '2027-02-28' },
  ]);
});
