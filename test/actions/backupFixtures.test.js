import backupV1Minimal from '../fixtures/backup-v1-minimal.json';
import backupV1 from '../fixtures/backup-v1.json';
import {
  buildBackupText,
  collectRecords,
  createFixtureRuntime,
  exportBackup,
  readRecords,
  restoreText,
} from '../support/backups';
import { createTestRuntime } from '../support/runtime';

test('the version 1 backup restores every field of every record', async () => {
  const runtime = createTestRuntime();

  await restoreText(runtime, buildBackupText());

  expect(readRecords(runtime)).toMatchObject(
    collectRecords(name => backupV1[name]),
  );
});

test('a backup without any added field restores', async () => {
  const runtime = createTestRuntime();

  await restoreText(runtime, JSON.stringify(backupV1Minimal));

  expect(readRecords(runtime)).toMatchObject(
    collectRecords(name => backupV1Minimal[name]),
  );
  expect(runtime.stores.settings.getState()).toMatchObject(
    backupV1Minimal.settings,
  );
});

test('the version 1 storage dump exports as the version 1 backup', async () => {
  jest.setSystemTime(new Date('2027-03-01T17:00:00Z'));

  expect(await exportBackup(createFixtureRuntime())).toMatchObject(backupV1);
});

test('the version 1 storage dump keeps the data that is not exported', () => {
  const { stores } = createFixtureRuntime();

  expect(stores.drafts.getDraft('capture')).toEqual({ text: 'half a tho' });
  expect(stores.scheduledReminders.getAll()).toHaveLength(1);
  expect(stores.snoozes.getAll()).toHaveLength(1);
});
