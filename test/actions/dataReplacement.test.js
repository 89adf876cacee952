import { startFocusSession } from '../../src/actions/focusActions';
import { deleteAllData } from '../../src/actions/storageActions';
import { restoreText } from '../support/backups';
import { createSyncedRuntime, runDeferredSync } from '../support/notifications';
import { restartRuntime } from '../support/runtime';

const EMPTY_BACKUP_TEXT = '{"app":"amble","schemaVersion":1}';

describe.each([
  ['deleteAllData', deleteAllData],
  ['restoreBackup', runtime => restoreText(runtime, EMPTY_BACKUP_TEXT)],
])('%s', (_, replaceData) => {
  test('removes an Undo that would write an old record', async () => {
    const { runtime, stores } = await createSyncedRuntime();
    stores.toast.showToast('Deleted', { label: 'Undo', onPress: jest.fn() });

    await replaceData(runtime);

    expect(stores.toast.getValue('toast')).toBeNull();
  });

  test.each([
    ['a running timer', startFocusSession],
    [
      'a test reminder',
      runtime => runtime.notificationScheduler.sendTestReminder(),
    ],
  ])('cancels the notification of %s', async (__, planNotification) => {
    const { runtime, notifier } = await createSyncedRuntime();
    planNotification(runtime);
    await runDeferredSync();

    await replaceData(runtime);
    await runDeferredSync();

    expect(notifier.getPendingNotifications()).toEqual([]);
  });

  test("clears a finished timer's displayed notification", async () => {
    const { runtime, notifier } = await createSyncedRuntime();
    startFocusSession(runtime, { plannedMin: 1 });
    await jest.advanceTimersByTimeAsync(60_000);

    await replaceData(runtime);

    expect(notifier.getDisplayedNotifications()).toEqual([]);
  });

  test('discards a draft that awaits its write', async () => {
    const { runtime, stores } = await createSyncedRuntime();
    stores.drafts.updateDraft('capture', { text: 'Pottery class' });

    await replaceData(runtime);
    await jest.advanceTimersByTimeAsync(1000);

    expect(restartRuntime(runtime).stores.drafts.listDraftIds()).toEqual([]);
  });
});
