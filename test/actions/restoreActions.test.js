import { parseBackup } from '../../src/actions/backupFileActions';
import { restoreBackup } from '../../src/actions/restoreActions';
import { removeLeftoverGenerations } from '../../src/actions/storageActions';
import {
  buildBackupText,
  buildMoodBatch,
  exportBackup,
  restoreText,
  runToCompletion,
} from '../support/backups';
import { buildHabit, buildTask } from '../support/builders';
import { createSyncedRuntime } from '../support/notifications';
import { createTestRuntime, restartRuntime } from '../support/runtime';

function createRuntimeWithOldData() {
  return createTestRuntime({
    settings: { focusMin: 15 },
    tasks: [buildTask({ id: 'old-task' })],
    habits: [
      buildHabit({ id: 'old-habit', name: 'Stretch', reminderTime: '18:00' }),
    ],
  });
}

function listGenerations({ services }) {
  const prefixes = services.storage
    .getAllKeys()
    .flatMap(key => key.match(/^g\d+/) ?? []);
  return [...new Set(prefixes)];
}

/** Returns the keys that a successful restore writes or removes, in order, and its result. */
async function traceRestore() {
  const runtime = createRuntimeWithOldData();
  const writtenKeys = [];
  runtime.services.storage.failWrites((_, key) => {
    writtenKeys.push(key);
    return false;
  });
  await restoreText(runtime, buildBackupText());
  return { writtenKeys, newData: await exportBackup(runtime) };
}

test.each([
  [
    'one write fails',
    (writeIndex, failureIndex) => writeIndex === failureIndex,
  ],
  [
    'all writes fail from one on',
    (writeIndex, failureIndex) => writeIndex >= failureIndex,
  ],
])('the data is wholly old or wholly new when %s', async (_, shouldFail) => {
  const oldData = await exportBackup(createRuntimeWithOldData());
  const { writtenKeys, newData } = await traceRestore();
  const activationIndex = writtenKeys.indexOf('activeGeneration');
  expect(activationIndex).toBeGreaterThan(13);

  for (const failureIndex of writtenKeys.keys()) {
    const runtime = createRuntimeWithOldData();
    const { storage } = runtime.services;
    storage.failWrites(writeIndex => shouldFail(writeIndex, failureIndex));

    const [{ status }] = await Promise.allSettled([
      restoreText(runtime, buildBackupText()),
    ]);
    storage.allowWrites();

    expect({
      status,
      data: await exportBackup(restartRuntime(runtime)),
    }).toEqual(
      failureIndex <= activationIndex
        ? { status: 'rejected', data: oldData }
        : { status: 'fulfilled', data: newData },
    );
  }
});

test('a restore removes the replaced generation', async () => {
  const runtime = createRuntimeWithOldData();

  await restoreText(runtime, buildBackupText());

  expect(listGenerations(runtime)).toEqual(['g2']);
});

test('a failed restore removes its partial generation', async () => {
  const runtime = createRuntimeWithOldData();
  runtime.services.storage.failWrites(writeIndex => writeIndex === 5);

  await expect(restoreText(runtime, buildBackupText())).rejects.toThrow(
    'Injected write failure',
  );

  expect(listGenerations(runtime)).toEqual(['g1']);
});

test('a restore contains nothing from an interrupted one', async () => {
  const runtime = createRuntimeWithOldData();
  runtime.services.storage.failWrites(writeIndex => writeIndex >= 5);
  await Promise.allSettled([restoreText(runtime, buildBackupText())]);
  runtime.services.storage.allowWrites();

  await restoreText(runtime, buildBackupText({ tasks: [] }));

  expect(runtime.stores.tasks.getAll()).toEqual([]);
});

test('a generation that is removed while it is written is not activated', async () => {
  const runtime = createRuntimeWithOldData();
  const text = buildBackupText({ moodEntries: buildMoodBatch('2027-02-10') });
  const backup = await runToCompletion(parseBackup(text));

  const restore = restoreBackup(runtime, backup, () =>
    removeLeftoverGenerations(runtime),
  );

  await expect(runToCompletion(restore)).rejects.toThrow(
    'Generation 2 was removed before activation',
  );
  expect(runtime.stores.tasks.getAll()).toMatchObject([{ id: 'old-task' }]);
});

test.each([true, false])(
  'a restore keeps the device settings when appLock is %s',
  async appLock => {
    const settings = {
      appLock,
      onboarded: true,
      lastOpenedAt: '2027-03-02T01:00:00.000Z',
    };
    const runtime = createTestRuntime({ settings });

    await restoreText(
      runtime,
      buildBackupText({ settings: { appLock: !appLock, onboarded: false } }),
    );

    expect(runtime.stores.settings.getState()).toMatchObject(settings);
  },
);

test('a restore sets lastExportedAt to the time of the file', async () => {
  const runtime = createTestRuntime();

  await restoreText(runtime, buildBackupText());

  expect(runtime.stores.settings.getValue('lastExportedAt')).toBe(
    '2027-03-01T17:00:00.000Z',
  );
});

test('a restore keeps the quarantined values of the backup', async () => {
  const runtime = createTestRuntime();

  await restoreText(runtime, buildBackupText());

  expect(restartRuntime(runtime).stores.quarantine.listValues()).toEqual([
    { key: 'moodEntries/2027-01', text: '[{"id":"0000' },
  ]);
});

test('a restore acknowledges no more quarantined values than the backup has', async () => {
  const runtime = createTestRuntime();

  await restoreText(runtime, buildBackupText({ quarantinedValues: [] }));

  expect(runtime.stores.settings.getValue('acknowledgedQuarantineCount')).toBe(
    0,
  );
});

test('a restore replaces the pending reminders', async () => {
  const runtime = createRuntimeWithOldData();
  await runtime.notificationScheduler.syncNotifications();

  await restoreText(runtime, buildBackupText());

  const pendingText = JSON.stringify(
    runtime.services.notifier.getPendingNotifications(),
  );
  expect(pendingText).toContain('Walk outside');
  expect(pendingText).not.toContain('Stretch');
});

test.each([
  ['with reminders asks', buildBackupText(), 'granted'],
  [
    'without reminders does not ask',
    '{"app":"amble","schemaVersion":1}',
    'undetermined',
  ],
])(
  'a restore %s for the notification permission',
  async (_, text, expected) => {
    const { runtime, notifier } = await createSyncedRuntime({
      device: { permission: 'undetermined' },
    });

    await restoreText(runtime, text);

    expect(await notifier.permission()).toBe(expected);
  },
);
