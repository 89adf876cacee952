import { parseBackup, pickBackup } from '../../src/actions/backupFileActions';
import { describeRestoreError } from '../../src/screens/settings/restoreText';
import backupV1 from '../fixtures/backup-v1.json';
import {
  buildBackupText,
  buildMoodBatch,
  runToCompletion,
} from '../support/backups';
import { createTestRuntime } from '../support/runtime';

const [task, ...otherTasks] = backupV1.tasks;

function buildTaskText(changes) {
  return buildBackupText({ tasks: [{ ...task, ...changes }, ...otherTasks] });
}

/** Returns a backup in which the record at `index` of `name` also exists under a second id. */
function buildCopyText(name, index) {
  const copy = { ...backupV1[name][index], id: 'copy' };
  return buildBackupText({ [name]: [...backupV1[name], copy] });
}

describe('parseBackup', () => {
  test.each([
    ['an empty file', ' \r\n', 'This file is empty.'],
    [
      'a truncated file',
      buildBackupText().slice(0, -40),
      'This file is cut short or damaged. It may not have finished copying.',
    ],
    [
      'a CSV file',
      'date,mood\n2027-03-01,4',
      "This isn't a JSON file, so it can't be an Amble backup.",
    ],
    ['JSON null', 'null', "This file wasn't made by Amble."],
    [
      'another app',
      buildBackupText({ app: 'other' }),
      "This file wasn't made by Amble.",
    ],
    [
      'a newer version',
      buildBackupText({ schemaVersion: 2, tasks: {} }),
      'This backup is from a newer version of Amble. Update the app, then try again.',
    ],
    [
      'a missing version',
      '{"app":"amble"}',
      'In this backup, "schemaVersion" is missing.',
    ],
    [
      'a collection that is not an array',
      buildBackupText({ habits: {} }),
      'In this backup, "habits" has a value that Amble can\'t use.',
    ],
    [
      'an invalid setting',
      buildBackupText({ settings: { focusMin: 4 } }),
      'In this backup, "settings.focusMin" is under 5.',
    ],
    [
      'a null record',
      buildBackupText({ tasks: [task, null] }),
      'In Tasks, entry 2: the entry has no fields.',
    ],
    [
      'a missing field',
      buildTaskText({ title: undefined }),
      'In Tasks, entry 1: "title" is missing.',
    ],
    [
      'a blank title',
      buildTaskText({ title: ' ' }),
      'In Tasks, entry 1: "title" is empty.',
    ],
    [
      'text over the limit',
      buildTaskText({ notes: 'x'.repeat(50_001) }),
      'In Tasks, entry 1: "notes" is over 50,000 characters.',
    ],
    [
      'an impossible date',
      buildTaskText({ dueDate: '2027-02-30' }),
      'In Tasks, entry 1: "dueDate" has a value that Amble can\'t use.',
    ],
    [
      'an unsupported year',
      buildTaskText({ createdAt: '1970-01-01T00:00:00Z' }),
      'In Tasks, entry 1: "createdAt" has a value that Amble can\'t use. Choose a year from 2000 to 2199.',
    ],
    [
      'a duplicate id',
      buildBackupText({ tasks: [task, task] }),
      'In Tasks, two entries have the same id: "00000000-0000-4000-8000-000000000103".',
    ],
    [
      'two checks on a date',
      buildCopyText('habitChecks', 1),
      'This backup has two checks of the same habit for March 1, 2027.',
    ],
    [
      'two runs on a date',
      buildCopyText('routineRuns', 0),
      'This backup has two runs of the same routine for March 1, 2027.',
    ],
    [
      'two logs of a dose slot',
      buildCopyText('doseLogs', 2),
      'This backup has two logs of the same dose for March 1, 2027.',
    ],
    [
      'two sleep logs on a date',
      buildCopyText('sleepLogs', 0),
      'This backup has two sleep entries for March 1, 2027.',
    ],
    [
      'two active focus sessions',
      buildCopyText('focusSessions', 1),
      'This backup has two focus timers going at once, one of them from March 1, 2027.',
    ],
  ])('refuses %s and names the cause', async (_, text, expectedMessage) => {
    expect(await parseBackup(text).catch(describeRestoreError)).toBe(
      expectedMessage,
    );
  });

  test.each([
    ['a byte order mark', `\uFEFF${buildBackupText()}`],
    [
      'indentation and CRLF',
      JSON.stringify(backupV1, null, '\t').replaceAll('\n', '\r\n'),
    ],
    [
      'key order',
      JSON.stringify(Object.fromEntries(Object.entries(backupV1).reverse())),
    ],
    ['an unknown member', buildBackupText({ device: 'phone' })],
    ['an unknown record field', buildTaskText({ priority: 1 })],
    ['a missing optional field', buildTaskText({ subtasks: undefined })],
    ['a UTC offset', buildTaskText({ createdAt: '2027-02-26T19:30:00+05:30' })],
  ])('ignores %s', async (_, text) => {
    expect(await parseBackup(text)).toEqual(
      await parseBackup(buildBackupText()),
    );
  });

  test('accepts two as-needed doses on a date', async () => {
    const { collections } = await parseBackup(buildCopyText('doseLogs', 1));

    expect(collections.doseLogs).toHaveLength(4);
  });

  test('uses defaults for missing arrays and settings', async () => {
    expect(
      await parseBackup('{"app":"amble","schemaVersion":1}'),
    ).toMatchObject({
      settings: { focusMin: 25 },
      collections: { tasks: [], sleepLogs: [] },
    });
  });

  test('reports progress once per 1,000 records', async () => {
    const moodEntries = ['2027-01-10', '2027-02-10'].flatMap(buildMoodBatch);
    const text = JSON.stringify({
      app: 'amble',
      schemaVersion: 1,
      moodEntries,
    });
    const onProgress = jest.fn();

    await runToCompletion(parseBackup(text, onProgress));

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });
});

describe('pickBackup', () => {
  test('resolves null when the picker is cancelled', async () => {
    expect(await pickBackup(createTestRuntime())).toBeNull();
  });

  test('accepts a file of exactly 100 MB', async () => {
    const runtime = createTestRuntime();
    runtime.services.fileSystem.setPickedFile(buildBackupText(), {
      sizeBytes: 100_000_000,
    });

    const { collections } = await pickBackup(runtime);

    expect(collections.tasks).toHaveLength(3);
  });

  test('refuses a file over 100 MB without reading it', async () => {
    const runtime = createTestRuntime();
    const readText = jest.fn();
    runtime.services.fileSystem.setPickedFile('', {
      sizeBytes: 100_000_001,
      readText,
    });

    const message = await pickBackup(runtime).catch(describeRestoreError);

    expect(message).toBe(
      'This file is over 100 MB, the most that Amble can restore.',
    );
    expect(readText).not.toHaveBeenCalled();
  });

  test.each([
    ['valid', buildBackupText()],
    ['refused', ''],
  ])('releases a %s file', async (_, text) => {
    const runtime = createTestRuntime();
    runtime.services.fileSystem.setPickedFile(text);

    await Promise.allSettled([pickBackup(runtime)]);

    expect(runtime.services.fileSystem.getOpenPickCount()).toBe(0);
  });
});
