import { clearDoseLog } from '../../src/actions/doseActions';
import { recountSupply } from '../../src/actions/medicationActions';
import { parseAmount } from '../../src/domain/schemas/medicationFormSchemas';
import { selectSupply } from '../../src/selectors/supplySelectors';
import { setNow, toTimestamp } from '../support/clock';
import {
  buildMedicationData,
  editMedication,
  listReminderTimestamps,
  logSlot,
  MEDICATION_ID,
  setRuntimeTime,
} from '../support/medications';
import { createTestRuntime } from '../support/runtime';

/** Counts the supply of a daily 08:00 medication on 2 March at 07:00. */
function createRuntimeWithSupply(countText, changes) {
  setNow('2027-03-02T07:00');
  const runtime = createTestRuntime(buildMedicationData());
  editMedication(runtime, { isSupplyTracked: true, countText, ...changes });
  setRuntimeTime(runtime, '2027-03-02T08:05');
  return runtime;
}

function getSupply({ stores }) {
  return selectSupply(stores, stores.medications.getAll()[0]);
}

function listRefillTimestamps(runtime) {
  return listReminderTimestamps(runtime, 'refill');
}

describe('the remaining amount', () => {
  test('falls by amountPerDose for a taken dose', () => {
    const runtime = createRuntimeWithSupply('20', { amountPerDoseText: '0,5' });

    logSlot(runtime, '08:00');

    expect(getSupply(runtime).remainingAmount).toBe(19.5);
  });

  test('stays 20 after a skipped dose', () => {
    const runtime = createRuntimeWithSupply('20');

    logSlot(runtime, '08:00', { status: 'skipped' });

    expect(getSupply(runtime).remainingAmount).toBe(20);
  });

  test('stays 20 after a dose is taken and undone', () => {
    const runtime = createRuntimeWithSupply('20');

    logSlot(runtime, '08:00').undo();

    expect(getSupply(runtime).remainingAmount).toBe(20);
  });

  test('ignores a dose from before the count that is logged after it', () => {
    const runtime = createRuntimeWithSupply('20');

    logSlot(runtime, '08:00', { date: '2027-03-01', isTakenNow: false });

    expect(getSupply(runtime).remainingAmount).toBe(20);
  });

  test('is not changed by a new amountPerDose', () => {
    const runtime = createRuntimeWithSupply('20');
    logSlot(runtime, '08:00');
    setRuntimeTime(runtime, '2027-03-02T12:00');

    editMedication(runtime, { amountPerDoseText: '2' });

    expect(getSupply(runtime).remainingAmount).toBe(19);
  });

  test('counts the doses of every month since the count', () => {
    const inventory = { count: 20, countedAt: toTimestamp('2025-05-01T07:00') };
    const logs = ['2025-05-01', '2026-08-15', '2027-03-02'].map(date => ({
      date,
    }));
    const runtime = createTestRuntime(buildMedicationData({ inventory }, logs));

    expect(getSupply(runtime).remainingAmount).toBe(17);
  });

  test('does not go below 0', () => {
    const runtime = createRuntimeWithSupply('0');

    logSlot(runtime, '08:00');

    expect(getSupply(runtime).remainingAmount).toBe(0);
  });
});

test.each([
  ['20', {}, '2027-03-21'],
  ['5', { days: [1, 2, 3, 4, 5] }, '2027-03-08'],
  ['0.3', { amountPerDoseText: '0.1' }, '2027-03-04'],
  ['5', { amountPerDoseText: '2' }, '2027-03-03'],
  ['0', {}, '2027-03-02'],
  ['9999', {}, null],
  ['20', { active: false }, null],
  ['20', { timeRows: [] }, null],
])(
  'a count of %s with %j runs out on %s',
  (countText, changes, expectedDate) => {
    const runtime = createRuntimeWithSupply(countText, changes);

    expect(getSupply(runtime).runOutDate).toBe(expectedDate);
  },
);

describe('the refill reminder', () => {
  test('is reminderLeadDays before the run-out date', async () => {
    const runtime = createRuntimeWithSupply('20', { reminderLeadDays: 3 });

    expect(await listRefillTimestamps(runtime)).toEqual([
      toTimestamp('2027-03-18T09:00'),
    ]);
  });

  test('moves a day later after a skipped dose', async () => {
    const runtime = createRuntimeWithSupply('20', { reminderLeadDays: 3 });
    await runtime.notificationScheduler.syncNotifications();

    logSlot(runtime, '08:00', { status: 'skipped' });

    expect(await listRefillTimestamps(runtime)).toEqual([
      toTimestamp('2027-03-19T09:00'),
    ]);
  });

  test('is not lost when a log moves its date into the past', async () => {
    const runtime = createRuntimeWithSupply('9');
    setRuntimeTime(runtime, '2027-03-02T12:00');

    logSlot(runtime, '08:00', { date: '2027-03-01' });

    expect(getSupply(runtime).runOutDate).toBe('2027-03-09');
    expect(await listRefillTimestamps(runtime)).toEqual([
      toTimestamp('2027-03-03T09:00'),
    ]);
  });

  test('is not repeated when logs move the estimate after it was due', async () => {
    const runtime = createRuntimeWithSupply('8');
    logSlot(runtime, '08:00');
    setRuntimeTime(runtime, '2027-03-02T12:00');

    clearDoseLog(runtime, runtime.stores.doseLogs.getAll()[0]);
    logSlot(runtime, '08:00', { status: 'skipped' });

    expect(getSupply(runtime).runOutDate).toBe('2027-03-10');
    expect(await listRefillTimestamps(runtime)).toEqual([]);
  });

  test('is not repeated after an edit that keeps the count', async () => {
    const runtime = createRuntimeWithSupply('8');
    setRuntimeTime(runtime, '2027-03-02T12:00');

    editMedication(runtime, { dosage: '20 mg' });

    expect(await listRefillTimestamps(runtime)).toEqual([]);
  });

  test('is planned again for a new count', async () => {
    const runtime = createRuntimeWithSupply('8');
    setRuntimeTime(runtime, '2027-03-02T12:00');

    recountSupply(runtime, MEDICATION_ID, 38);

    expect(await listRefillTimestamps(runtime)).toEqual([
      toTimestamp('2027-04-01T09:00'),
    ]);
  });

  test('is sent after a pause that covered its date', async () => {
    const runtime = createRuntimeWithSupply('9');
    editMedication(runtime, { active: false });
    setRuntimeTime(runtime, '2027-03-20T07:00');

    editMedication(runtime, { active: true });

    expect(await listRefillTimestamps(runtime)).toEqual([
      toTimestamp('2027-03-21T09:00'),
    ]);
  });
});

test.each(['', 'ten', '-1', '1e3', '1,000', '1.2.3'])(
  'parseAmount refuses "%s"',
  text => {
    expect(parseAmount(text)).toBeNaN();
  },
);
