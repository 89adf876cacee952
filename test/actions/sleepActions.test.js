import { saveSleepLog } from '../../src/actions/sleepActions';
import { getSleepFormValues } from '../../src/domain/sleepTimes';
import { buildSleepLog } from '../support/builders';
import { toTimestamp } from '../support/clock';
import { createTestRuntime, restartRuntime } from '../support/runtime';

const VALUES = {
  date: '2027-03-02',
  bedTime: '23:00',
  wakeTime: '07:00',
  quality: 3,
};

function createRuntimeWithTwoLogs() {
  const sleepLogs = [
    buildSleepLog({ id: 'february', date: '2027-02-28' }),
    buildSleepLog({ id: 'march', date: '2027-03-02' }),
  ];
  return { sleepLogs, runtime: createTestRuntime({ sleepLogs }) };
}

test('a second save for a date updates its log', () => {
  const runtime = createTestRuntime();
  saveSleepLog(runtime, VALUES);

  saveSleepLog(runtime, { ...VALUES, wakeTime: '08:00', quality: 5 });

  expect(runtime.stores.sleepLogs.getAll()).toMatchObject([
    { wakeAt: toTimestamp('2027-03-02T08:00'), quality: 5 },
  ]);
});

test('an edit of bedTime alone is saved', () => {
  const runtime = createTestRuntime();
  saveSleepLog(runtime, VALUES);

  saveSleepLog(runtime, { ...VALUES, bedTime: '01:15' });

  expect(runtime.stores.sleepLogs.getAll()).toMatchObject([
    { bedAt: toTimestamp('2027-03-02T01:15') },
  ]);
});

test('a log that moves to a logged date replaces the log of that date', () => {
  const { runtime } = createRuntimeWithTwoLogs();

  saveSleepLog(runtime, { ...VALUES, id: 'february' });

  expect(restartRuntime(runtime).stores.sleepLogs.getAll()).toMatchObject([
    { id: 'february', date: '2027-03-02' },
  ]);
});

test('undoing a replacement restores both logs', () => {
  const { runtime, sleepLogs } = createRuntimeWithTwoLogs();
  const { undo } = saveSleepLog(runtime, { ...VALUES, id: 'february' });

  undo();

  expect(restartRuntime(runtime).stores.sleepLogs.getAll()).toEqual(sleepLogs);
});

test('a failed replacement keeps both logs', () => {
  const { runtime, sleepLogs } = createRuntimeWithTwoLogs();
  runtime.services.storage.failWrites();

  expect(() => saveSleepLog(runtime, { ...VALUES, id: 'february' })).toThrow(
    'Storage write failed',
  );
  expect(restartRuntime(runtime).stores.sleepLogs.getAll()).toEqual(sleepLogs);
});

test('a quality edit in another time zone keeps the instants', () => {
  setTimeZone('Asia/Tokyo');
  const log = buildSleepLog();
  setTimeZone('America/New_York');
  const runtime = createTestRuntime({ sleepLogs: [log] });

  saveSleepLog(runtime, { ...getSleepFormValues(log), id: log.id, quality: 1 });

  expect(runtime.stores.sleepLogs.getAll()).toMatchObject([
    {
      bedAt: '2027-03-01T15:00:00.000Z',
      wakeAt: '2027-03-01T22:30:00.000Z',
      quality: 1,
    },
  ]);
});
