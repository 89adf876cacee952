import { selectAppointmentSummary } from '../../src/selectors/summarySelectors';
import {
  buildFocusSession,
  buildMoodEntry,
  buildSleepLog,
} from '../support/builders';
import { toTimestamp } from '../support/clock';
import { buildMedicationData } from '../support/medications';
import { createTestRuntime } from '../support/runtime';

function getSummary(data) {
  return selectAppointmentSummary(createTestRuntime(data).stores, 30);
}

function getMedicationSummary(medication, logs) {
  return getSummary(buildMedicationData(medication, logs))
    .medicationSummaries[0];
}

test('doses are counted as taken, skipped and not logged', () => {
  const logs = [
    {},
    { date: '2027-02-01', status: 'skipped' },
    { date: '2027-01-31' },
  ];

  expect(getMedicationSummary({}, logs).doseCounts).toEqual([
    { label: 'Taken', count: 1 },
    { label: 'Skipped', count: 1 },
    { label: 'Not logged', count: 28 },
  ]);
});

test('dosage changes and pauses are listed with their dates', () => {
  const scheduleHistory = [
    { lastDate: '2027-01-20', dosage: '2.5 mg' },
    { lastDate: '2027-01-31', dosage: '5 mg' },
    { lastDate: '2027-02-09', dosage: '10 mg' },
    { lastDate: '2027-02-14', dosage: '10 mg', active: false },
  ].map(schedule => ({ ...schedule, times: ['08:00'] }));

  expect(getMedicationSummary({ scheduleHistory }).details).toEqual([
    {
      label: 'Changes',
      lines: [
        'Feb 1: Changed from 5 mg to 10 mg',
        'Feb 10: Paused',
        'Feb 15: Resumed',
      ],
    },
  ]);
});

test('an added daily dose is listed with its date', () => {
  const { details } = getMedicationSummary({
    times: ['08:00', '13:00'],
    scheduleHistory: [
      { lastDate: '2027-02-14', dosage: '10 mg', times: ['08:00'] },
    ],
  });

  expect(details[0].lines).toEqual([
    'Feb 15: Changed from 1 dose a day to 2 doses a day',
  ]);
});

test('a moved time is not listed as a change', () => {
  const scheduleHistory = [
    { lastDate: '2027-02-14', dosage: '10 mg', times: ['07:30'] },
  ];

  expect(getMedicationSummary({ scheduleHistory }).details).toEqual([]);
});

test('the usual time is the median, also across midnight', () => {
  const logs = [
    ['2027-02-20', '2027-02-20T23:40'],
    ['2027-02-21', '2027-02-22T00:10'],
    ['2027-02-22', '2027-02-23T02:00'],
  ].map(([date, takenTime]) => ({
    date,
    scheduledTime: '23:30',
    takenAt: toTimestamp(takenTime),
  }));

  expect(getMedicationSummary({ times: ['23:30'] }, logs).details).toEqual([
    { label: 'Usual times', lines: ['11:30 PM dose: around 12:10 AM'] },
  ]);
});

test('a dose that was filled in on a later day gives no usual time', () => {
  const log = {
    date: '2027-03-01',
    takenAt: toTimestamp('2027-03-01T08:00'),
    loggedAt: toTimestamp('2027-03-02T09:00'),
  };

  expect(getMedicationSummary({}, [log]).details).toEqual([]);
});

test('as-needed use counts doses and days', () => {
  const logs = ['2027-02-20', '2027-02-20', '2027-03-01'].map(date => ({
    date,
    scheduledTime: null,
  }));

  expect(getMedicationSummary({ times: [] }, logs)).toMatchObject({
    doseCounts: [],
    details: [{ label: 'As-needed use', lines: ['3 doses on 2 days'] }],
  });
});

test('a medication that was paused for the whole period is left out', () => {
  expect(getMedicationSummary({ active: false })).toBeUndefined();
});

describe('a deleted medication', () => {
  function listDeletedSummaries(logs) {
    const { doseLogs } = buildMedicationData({}, logs);
    return getSummary({ doseLogs }).medicationSummaries;
  }

  test('keeps its taken and skipped counts', () => {
    const [{ doseCounts }] = listDeletedSummaries([
      { date: '2027-02-10' },
      { date: '2027-02-11' },
      { date: '2027-02-12', status: 'skipped' },
    ]);

    expect(doseCounts).toEqual([
      { label: 'Taken', count: 2 },
      { label: 'Skipped', count: 1 },
    ]);
  });

  test('lists its dosage changes from its logs', () => {
    const [{ details }] = listDeletedSummaries([
      { date: '2027-02-12', dosage: '10 mg' },
      { date: '2027-02-10', dosage: '5 mg' },
      { date: '2027-02-11', dosage: '5 mg' },
    ]);

    expect(details).toContainEqual({
      label: 'Changes',
      lines: ['Feb 12: Changed from 5 mg to 10 mg'],
    });
  });

  test('is left out without a log in the period', () => {
    expect(listDeletedSummaries([{ date: '2027-01-31' }])).toEqual([]);
  });
});

test('a week has the mean mood, the mean sleep and the total focus', () => {
  const { weeks } = getSummary({
    moodEntries: [
      buildMoodEntry({ date: '2027-02-01', score: 1 }),
      buildMoodEntry({ date: '2027-03-01', score: 2 }),
      buildMoodEntry({ score: 5 }),
    ],
    sleepLogs: [buildSleepLog()],
    focusSessions: [
      buildFocusSession(),
      buildFocusSession({ date: '2027-02-24' }),
    ],
  });

  expect(weeks).toEqual([
    { label: 'Feb 1 to Feb 2', values: ['1.0', null, null] },
    { label: 'Feb 24 to Mar 2', values: ['3.5', '7 h 30 min', '50 min'] },
  ]);
});
