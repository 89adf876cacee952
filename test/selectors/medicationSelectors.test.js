import { selectDoseHistoryPage } from '../../src/selectors/doseHistorySelectors';
import { selectTodayDoses } from '../../src/selectors/doseSelectors';
import { selectMedicationsStatusText } from '../../src/selectors/medicationSelectors';
import { setNow, toTimestamp } from '../support/clock';
import { buildMedicationData, describeSlots } from '../support/medications';
import { createTestRuntime } from '../support/runtime';

test.each([
  ['Next at 1:00 PM', { times: ['08:00', '13:00'] }, [{}]],
  ['8:00 AM not logged yet', {}, []],
  ['All logged today', {}, [{}]],
  ['None due today', { days: [0, 6] }, []],
  ['As needed', { times: [] }, []],
  ['Paused', { active: false }, []],
])('the status text is "%s"', (expectedText, medication, logs) => {
  const { stores } = createTestRuntime(buildMedicationData(medication, logs));

  expect(selectMedicationsStatusText(stores)).toBe(expectedText);
});

test.each([
  ['03:59', ['2027-03-02 23:30', '2027-03-03 08:00', '2027-03-03 23:30']],
  ['04:00', ['2027-03-03 08:00', '2027-03-03 23:30']],
])('at %s Today lists %j, whatever dayStartHour is', (time, expectedSlots) => {
  setNow(`2027-03-03T${time}`);
  const { stores } = createTestRuntime({
    ...buildMedicationData({ times: ['08:00', '23:30'] }),
    settings: { dayStartHour: 6 },
  });

  expect(
    selectTodayDoses(stores).map(dose => `${dose.date} ${dose.time}`),
  ).toEqual(expectedSlots);
});

test('a 23:30 slot taken at 00:20 leaves Today at 04:00', () => {
  setNow('2027-03-03T04:00');
  const { stores } = createTestRuntime(
    buildMedicationData({ times: ['23:30'] }, [
      { scheduledTime: '23:30', takenAt: toTimestamp('2027-03-03T00:20') },
    ]),
  );

  expect(selectTodayDoses(stores)).toMatchObject([{ date: '2027-03-03' }]);
});

test('duplicate and unsorted times give one slot each, in order', () => {
  const runtime = createTestRuntime(
    buildMedicationData({ times: ['13:00', '08:00', '13:00'] }),
  );

  expect(describeSlots(runtime)).toEqual(['08:00 pending', '13:00 pending']);
});

test('a history page stops at the month that fills it', () => {
  const dates = ['2027-01-31', '2027-02-28', '2027-03-01'];
  const { stores } = createTestRuntime(
    buildMedicationData(
      {},
      dates.map(date => ({ date })),
    ),
  );

  expect(selectDoseHistoryPage(stores, 2)).toMatchObject({
    sections: [{ title: 'Yesterday' }, { title: 'Sunday' }],
    hasMore: true,
  });
});
