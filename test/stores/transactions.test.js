import { buildMoodEntry, buildTask } from '../support/builders';
import { createTestRuntime, restartRuntime } from '../support/runtime';

function saveTaskAndMood({ stores, runTransaction }) {
  runTransaction(() => {
    stores.tasks.saveRecord(buildTask({ id: 'task' }));
    stores.moodEntries.saveRecord(buildMoodEntry({ id: 'mood' }));
  });
}

function listIds({ stores }) {
  return [...stores.tasks.getAll(), ...stores.moodEntries.getAll()].map(
    record => record.id,
  );
}

test('a callback that throws commits nothing', () => {
  const runtime = createTestRuntime();

  expect(() =>
    runtime.runTransaction(() => {
      runtime.stores.tasks.saveRecord(buildTask());
      throw new Error('Injected callback failure');
    }),
  ).toThrow('Injected callback failure');
  expect(listIds(restartRuntime(runtime))).toEqual([]);
});

test('a failed log write commits nothing', () => {
  const runtime = createTestRuntime();
  runtime.services.storage.failWrites(writeIndex => writeIndex === 0);

  expect(() => saveTaskAndMood(runtime)).toThrow('transactionLog');
  expect(listIds(restartRuntime(runtime))).toEqual([]);
});

test.each([1, 2, 3])(
  'a commit that stops at write %i is complete after a restart',
  firstFailingIndex => {
    const runtime = createTestRuntime();
    const { storage } = runtime.services;
    storage.failWrites(writeIndex => writeIndex >= firstFailingIndex);
    saveTaskAndMood(runtime);
    storage.allowWrites();

    expect(listIds(restartRuntime(runtime))).toEqual(['task', 'mood']);
  },
);

test('a logged commit is readable while storage still refuses writes', () => {
  const runtime = createTestRuntime();
  runtime.services.storage.failWrites(writeIndex => writeIndex >= 1);
  saveTaskAndMood(runtime);

  expect(listIds(restartRuntime(runtime))).toEqual(['task', 'mood']);
});

test('a stale log does not overwrite a later commit', () => {
  const runtime = createTestRuntime();
  runtime.services.storage.failWrites(writeIndex => writeIndex === 1);
  saveTaskAndMood(runtime);

  runtime.stores.tasks.saveRecord(buildTask({ id: 'task', title: 'Edited' }));

  expect(restartRuntime(runtime).stores.tasks.findById('task').title).toBe(
    'Edited',
  );
});

test('a finished commit removes its log', () => {
  const runtime = createTestRuntime();

  saveTaskAndMood(runtime);

  expect(runtime.services.storage.get('g1/transactionLog')).toBeUndefined();
});
