import { setMedicationActive } from '../../src/actions/medicationActions';
import {
  buildMedicationData,
  describeSlots,
  editTimes,
  logSlot,
  MEDICATION_ID,
  setRuntimeTime,
} from '../support/medications';
import { createTestRuntime } from '../support/runtime';

test.each(['2027-03-02T23:40', '2027-03-03T00:10'])(
  'a taken 23:30 dose that is moved to 00:30 at %s is not due that night',
  editTime => {
    const runtime = createTestRuntime(
      buildMedicationData({ times: ['23:30'] }),
    );
    setRuntimeTime(runtime, '2027-03-02T23:30');
    logSlot(runtime, '23:30');
    setRuntimeTime(runtime, editTime);

    editTimes(runtime, ['23:30', '00:30']);

    expect(describeSlots(runtime, '2027-03-03')).toEqual([]);
    expect(describeSlots(runtime, '2027-03-04')).toEqual(['00:30 pending']);
  },
);

test('after travel to the west, moving a dose that is logged for tomorrow does not make it due', () => {
  const runtime = createTestRuntime(
    buildMedicationData({}, [{ date: '2027-03-02' }, { date: '2027-03-03' }]),
  );

  editTimes(runtime, ['08:00', '09:00']);

  expect(describeSlots(runtime, '2027-03-03')).toEqual(['08:00 taken']);
  expect(describeSlots(runtime, '2027-03-04')).toEqual(['09:00 pending']);
});

test("a pause after midnight ends last evening's pending slot", () => {
  const runtime = createTestRuntime(buildMedicationData({ times: ['23:30'] }));
  setRuntimeTime(runtime, '2027-03-03T00:10');

  setMedicationActive(runtime, MEDICATION_ID, false);

  expect(describeSlots(runtime)).toEqual(['23:30 blank']);
});

test('an unlogged 23:30 dose that is moved to 00:30 is due that night', () => {
  const runtime = createTestRuntime(
    buildMedicationData({ times: ['20:00', '23:30'] }),
  );
  setRuntimeTime(runtime, '2027-03-02T20:00');
  logSlot(runtime, '20:00');

  editTimes(runtime, ['20:00', '20:00'], ['23:30', '00:30']);

  expect(describeSlots(runtime, '2027-03-03')).toContain('00:30 pending');
});

test('an existing 02:00 dose stays due when a taken evening dose is moved', () => {
  const runtime = createTestRuntime(
    buildMedicationData({ times: ['02:00', '20:00'] }),
  );
  setRuntimeTime(runtime, '2027-03-02T20:00');
  logSlot(runtime, '20:00');

  editTimes(runtime, ['02:00', '02:00'], ['20:00', '21:00']);

  expect(describeSlots(runtime, '2027-03-03')).toContain('02:00 pending');
});
