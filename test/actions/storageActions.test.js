import { shareBackup } from '../../src/actions/exportActions';
import { deleteAllData } from '../../src/actions/storageActions';
import { createFixtureRuntime } from '../support/backups';

const EMPTY_STORAGE = {
  schemaVersion: '1',
  activeGeneration: '1',
  'g1/settings': '{"onboarded":true}',
};

test('deleteAllData leaves only onboarded in the storage', async () => {
  const runtime = createFixtureRuntime({ 'g2/tasks/open': '[]' });

  await deleteAllData(runtime);

  expect(runtime.services.storage.dumpValues()).toEqual(EMPTY_STORAGE);
});

test('deleteAllData discards a draft and a quarantined value that await their write', async () => {
  const runtime = createFixtureRuntime({ 'g1/tasks/open': '[{' });
  runtime.stores.tasks.getAll();
  runtime.stores.drafts.updateDraft('capture', { text: 'private' });

  await deleteAllData(runtime);
  await jest.advanceTimersByTimeAsync(1000);
  runtime.stores.quarantine.savePendingValues();

  expect(runtime.services.storage.dumpValues()).toEqual(EMPTY_STORAGE);
});

test('deleteAllData during a notification sync leaves no reminder', async () => {
  const runtime = createFixtureRuntime();
  const { notifier, storage } = runtime.services;
  jest.spyOn(notifier, 'schedule').mockImplementationOnce(notification => {
    deleteAllData(runtime);
    return notifier.schedule(notification);
  });

  await jest.advanceTimersByTimeAsync(1000);

  expect(notifier.getPendingNotifications()).toEqual([]);
  expect(storage.dumpValues()).toEqual(EMPTY_STORAGE);
});

test('deleteAllData removes a file that was just exported', async () => {
  const runtime = createFixtureRuntime();
  await shareBackup(runtime);

  await deleteAllData(runtime);

  expect(runtime.services.fileSystem.getCachedFileNames()).toEqual([]);
});

test('deleteAllData clears memory and notifications when its last write fails', async () => {
  const runtime = createFixtureRuntime();
  await runtime.notificationScheduler.syncNotifications();
  runtime.services.storage.failWrites();

  await expect(deleteAllData(runtime)).rejects.toThrow('Storage write failed');

  expect(runtime.stores.habits.getAll()).toEqual([]);
  expect(runtime.services.notifier.getPendingNotifications()).toEqual([]);
});
