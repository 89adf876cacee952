import { parseBackup } from '../../src/actions/backupFileActions';
import { serializeBackup, shareBackup } from '../../src/actions/exportActions';
import { exceedsBackupSizeLimit } from '../../src/domain/backup/backupFormat';
import {
  buildMoodBatch,
  exportBackup,
  runToCompletion,
} from '../support/backups';
import {
  buildBrainDumpItem,
  buildSleepLog,
  buildTask,
} from '../support/builders';
import { setNow } from '../support/clock';
import { createTestRuntime, restartRuntime } from '../support/runtime';

describe('shareBackup', () => {
  test('names the file by the local date', async () => {
    setNow('2027-03-02T23:30');
    const runtime = createTestRuntime();

    await shareBackup(runtime);

    expect(runtime.services.fileSystem.getSharedFiles()).toMatchObject([
      { fileName: 'amble-backup-2027-03-02.json' },
    ]);
  });

  test('shares nothing while the app is locked', async () => {
    const runtime = createTestRuntime({ settings: { appLock: true } });

    await shareBackup(runtime);

    expect(runtime.services.fileSystem.getSharedFiles()).toEqual([]);
  });
});

describe('serializeBackup', () => {
  test('includes a commit that the storage has only logged', async () => {
    const runtime = createTestRuntime();
    runtime.services.storage.failWrites(writeIndex => writeIndex > 0);
    const task = buildTask();
    runtime.runTransaction(() => {
      runtime.stores.tasks.saveRecord(task);
      runtime.stores.settings.saveValues({ focusMin: 40 });
    });

    expect(await exportBackup(runtime)).toMatchObject({
      tasks: [task],
      settings: { focusMin: 40 },
    });
  });

  test('reports progress once per 1,000 records', async () => {
    const moodEntries = ['2027-01-10', '2027-02-10'].flatMap(buildMoodBatch);
    const onProgress = jest.fn();

    await runToCompletion(
      serializeBackup(createTestRuntime({ moodEntries }), onProgress),
    );

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });
});

describe('a write during an export', () => {
  async function exportWithWrite(runtime, writeRecords) {
    const onProgress = jest.fn().mockImplementationOnce(writeRecords);
    const { text } = await runToCompletion(
      serializeBackup(runtime, onProgress),
    );
    return JSON.parse(text);
  }

  test('does not duplicate a record that moves to a later partition', async () => {
    const tasks = Array.from({ length: 1000 }, () =>
      buildTask({ status: 'done' }),
    );
    const runtime = createTestRuntime({ tasks: [...tasks, buildTask()] });
    const task = runtime.stores.tasks.findById(tasks[0].id);

    const backup = await exportWithWrite(runtime, () =>
      runtime.stores.tasks.saveRecord({ ...task, status: 'open' }),
    );

    expect(backup.tasks.filter(({ id }) => id === task.id)).toMatchObject([
      { status: 'open' },
    ]);
    expect(backup.quarantinedValues).toEqual([]);
  });

  test('does not lose a record that moves to an earlier collection', async () => {
    const thought = buildBrainDumpItem();
    const runtime = createTestRuntime({
      brainDumpItems: [thought],
      moodEntries: buildMoodBatch('2027-02-10'),
    });

    const backup = await exportWithWrite(runtime, () => {
      runtime.stores.tasks.saveRecord(buildTask({ title: thought.text }));
      runtime.stores.brainDumpItems.removeRecord(thought);
    });

    expect(backup).toMatchObject({
      tasks: [{ title: 'Pottery class' }],
      brainDumpItems: [],
    });
  });
});

test.each([
  ['fails its schema', { id: 'second', date: '2027-03-01', quality: 9 }],
  ['repeats an id', { date: '2027-03-01' }],
  ['repeats a date', { id: 'second' }],
])(
  'a stored record that %s is exported as a quarantined value',
  async (_, changes) => {
    const validLog = buildSleepLog();
    const invalidLog = { ...validLog, ...changes };
    const runtime = createTestRuntime();
    runtime.database.writeText(
      'sleepLogs/2027-03',
      JSON.stringify([validLog, invalidLog]),
    );

    const { text } = await serializeBackup(restartRuntime(runtime));

    expect(await parseBackup(text)).toMatchObject({
      collections: { sleepLogs: [validLog] },
      quarantinedValues: [
        { key: 'sleepLogs/2027-03', text: JSON.stringify(invalidLog) },
      ],
    });
  },
);

test.each([
  ['a', false],
  ['語', true],
])('exceedsBackupSizeLimit of 34 million "%s" is %s', (character, expected) => {
  expect(exceedsBackupSizeLimit(character.repeat(34_000_000))).toBe(expected);
});
