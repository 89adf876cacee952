import { parseBackup } from '../../src/actions/backupFileActions';
import { serializeBackup } from '../../src/actions/exportActions';
import { restoreBackup } from '../../src/actions/restoreActions';
import { createRuntime } from '../../src/createRuntime';
import { BACKUP_COLLECTION_NAMES } from '../../src/domain/backup/backupFormat';
import { sortBy } from '../../src/utils/arrays';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeStorage } from '../fakes/createFakeStorage';
import backupV1 from '../fixtures/backup-v1.json';
import storageV1 from '../fixtures/storage-v1.json';
import { buildMoodEntry } from './builders';

/** Returns a runtime over the version 1 storage dump, with `storedValues` replacing its keys. */
export function createFixtureRuntime(storedValues) {
  const storage = createFakeStorage({ ...storageV1, ...storedValues });
  return createRuntime(createFakeServices({ storage }));
}

/** Returns the text of the version 1 backup with its top-level members replaced by `overrides`. */
export function buildBackupText(overrides) {
  return JSON.stringify({ ...backupV1, ...overrides });
}

/** Returns enough entries on `date` to make an export or a restore yield once. */
export function buildMoodBatch(date) {
  return Array.from({ length: 1000 }, () => buildMoodEntry({ date }));
}

/** Returns the backup collections that `getRecords(name)` supplies, each sorted by id. */
export function collectRecords(getRecords) {
  return Object.fromEntries(
    BACKUP_COLLECTION_NAMES.map(name => [
      name,
      sortBy(getRecords(name), record => record.id),
    ]),
  );
}

export function readRecords({ stores }) {
  return collectRecords(name => stores[name].getAll());
}

export async function exportBackup(runtime) {
  return JSON.parse((await serializeBackup(runtime)).text);
}

export async function restoreText(runtime, text) {
  await restoreBackup(runtime, await parseBackup(text));
}

/** Runs the timers on which `promise` yields, and returns its result. */
export async function runToCompletion(promise) {
  const [result] = await Promise.all([
    promise,
    jest.advanceTimersByTimeAsync(100),
  ]);
  return result;
}
