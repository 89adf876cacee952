// The model is a list of doses, `{ time, isTaken }`, that keep their identity across edits.
import fc from 'fast-check';
import { EVERY_DAY } from '../../src/constants/time';
import { selectDoseSlots } from '../../src/selectors/medicationSelectors';
import { getTimestamp } from '../../src/utils/dateKeys';
import { setNow } from '../support/clock';
import {
  buildMedicationData,
  editMedication,
  logSlot,
  setRuntimeTime,
} from '../support/medications';
import { createTestRuntime } from '../support/runtime';

const TIMES = ['07:30', '08:00', '11:00', '14:00', '15:30', '20:00', '23:30'];
const STEP_DURATION_MS = 80 * 60_000;
const PARAMETERS = { seed: 20270302, numRuns: 300 };

const timeArbitrary = fc.constantFrom(...TIMES);

// `doseIndex` past the end of the model adds a dose. A null `time` keeps the dose's time.
const rowArbitrary = fc.record({
  doseIndex: fc.nat(3),
  time: fc.option(timeArbitrary, { freq: 2 }),
});

const stepArbitrary = fc.record({
  takenIndex: fc.nat(2),
  rows: fc.uniqueArray(rowArbitrary, {
    maxLength: 4,
    selector: row => row.doseIndex,
  }),
  active: fc.constantFrom(true, true, true, false),
  days: fc.constantFrom(EVERY_DAY, EVERY_DAY, EVERY_DAY, [0, 6]),
  dosage: fc.constantFrom('10 mg', '20 mg'),
});

function listSlots({ stores }, date) {
  return selectDoseSlots(stores, [date]);
}

function listPendingTimes(runtime) {
  return listSlots(runtime, '2027-03-02')
    .filter(slot => slot.isPending)
    .map(slot => slot.time);
}

function takeDose(runtime, doses, takenIndex) {
  const time = listPendingTimes(runtime)[takenIndex];
  if (time) {
    logSlot(runtime, time);
  }
  return doses.map(dose =>
    dose.time === time ? { ...dose, isTaken: true } : dose,
  );
}

function editDoses(runtime, doses, { rows, active, days, dosage }) {
  const timeRows = rows
    .map(({ doseIndex, time }) => ({
      savedTime: doses[doseIndex]?.time ?? null,
      time: time ?? doses[doseIndex]?.time,
      isTaken: doses[doseIndex]?.isTaken ?? false,
    }))
    .filter(
      (row, index, allRows) =>
        row.time &&
        allRows.findIndex(({ time }) => time === row.time) === index,
    );
  editMedication(runtime, { timeRows, active, days, dosage });
  return timeRows;
}

/** Runs random logs and edits through 2 March, and calls `checkState` after each edit. */
function assertAfterEachEdit(checkState) {
  const property = fc.property(
    fc.subarray(TIMES, { minLength: 1, maxLength: 3 }),
    fc.array(stepArbitrary, { minLength: 1, maxLength: 10 }),
    (initialTimes, steps) => {
      setNow('2027-03-02T06:00');
      const runtime = createTestRuntime(
        buildMedicationData({ times: initialTimes, reminderEnabled: false }),
      );
      let doses = initialTimes.map(time => ({ time, isTaken: false }));
      let doseCountBeforeFirstLog = doses.length;
      for (const step of steps) {
        setRuntimeTime(runtime, getTimestamp(Date.now() + STEP_DURATION_MS));
        doses = takeDose(runtime, doses, step.takenIndex);
        doses = editDoses(runtime, doses, step);
        if (runtime.stores.doseLogs.getAll().length === 0) {
          doseCountBeforeFirstLog = doses.length;
        }
        checkState({ runtime, doses, initialTimes, doseCountBeforeFirstLog });
      }
    },
  );
  fc.assert(property, PARAMETERS);
}

test('a taken dose is never pending again, whatever the edits', () => {
  assertAfterEachEdit(({ runtime, doses }) => {
    const pendingTimes = listPendingTimes(runtime);
    expect(
      doses.filter(dose => dose.isTaken && pendingTimes.includes(dose.time)),
    ).toEqual([]);
  });
});

test('a day never has more slots than it had before its first log', () => {
  assertAfterEachEdit(({ runtime, doseCountBeforeFirstLog }) => {
    expect(listSlots(runtime, '2027-03-02').length).toBeLessThanOrEqual(
      doseCountBeforeFirstLog,
    );
  });
});

test('every log stays visible in a slot', () => {
  assertAfterEachEdit(({ runtime }) => {
    expect(
      listSlots(runtime, '2027-03-02').filter(slot => slot.log),
    ).toHaveLength(runtime.stores.doseLogs.getAll().length);
  });
});

test('no edit changes the slots of the day before', () => {
  assertAfterEachEdit(({ runtime, initialTimes }) => {
    expect(listSlots(runtime, '2027-03-01')).toMatchObject(
      initialTimes.map(time => ({ time, dosage: '10 mg' })),
    );
  });
});
