import { buildMoodEntry, buildTask } from '../support/builders';
import { createTestRuntime, restartRuntime } from '../support/runtime';

const DONE_FIELDS = { status: 'done', doneAt: '2027-03-02T15:00:00.000Z' };

test('a saved record is read back after a restart', () => {
  const runtime = createTestRuntime();
  const task = buildTask();

  runtime.stores.tasks.saveRecord(task);

  expect(restartRuntime(runtime).stores.tasks.getAll()).toEqual([task]);
});

test('saving an existing id replaces the record', () => {
  const task = buildTask();
  const { stores } = createTestRuntime({ tasks: [task] });

  stores.tasks.saveRecord({ ...task, title: 'Edited' });

  expect(stores.tasks.getAll()).toEqual([{ ...task, title: 'Edited' }]);
});

test('an invalid record is refused', () => {
  const { stores } = createTestRuntime();

  expect(() => stores.tasks.saveRecord({ ...buildTask(), title: '' })).toThrow(
    'Give it a title to save it.',
  );
});

test('a failed write leaves memory unchanged', () => {
  const { stores, services } = createTestRuntime();
  services.storage.failWrites();

  expect(() => stores.tasks.saveRecord(buildTask())).toThrow(
    'Storage write failed for key "tasks/open"',
  );
  expect(stores.tasks.getAll()).toEqual([]);
});

test('a save writes only the partition of the record', () => {
  const { stores, services } = createTestRuntime({
    moodEntries: [buildMoodEntry({ date: '2027-02-10' })],
  });
  const setSpy = jest.spyOn(services.storage, 'set');

  stores.moodEntries.saveRecord(buildMoodEntry({ date: '2027-03-02' }));

  expect(setSpy.mock.calls.map(([key]) => key)).toEqual([
    'g1/moodEntries/2027-03',
  ]);
});

test('a partition is read from storage once', () => {
  const { stores, services } = createTestRuntime({
    moodEntries: [buildMoodEntry()],
  });
  const getSpy = jest.spyOn(services.storage, 'get');

  stores.moodEntries.getPartition('2027-03');
  stores.moodEntries.getPartition('2027-03');

  expect(getSpy).toHaveBeenCalledTimes(1);
});

test('a record that changes partition leaves its previous one', () => {
  const runtime = createTestRuntime({ tasks: [buildTask()] });
  const [task] = runtime.stores.tasks.getPartition('open');

  runtime.stores.tasks.saveRecord({ ...task, ...DONE_FIELDS });

  expect(restartRuntime(runtime).stores.tasks.getPartitionKeys()).toEqual([
    '2027-03',
  ]);
});

test('removeRecord finds a record that moved since it was read', () => {
  const { stores } = createTestRuntime({ tasks: [buildTask()] });
  const [task] = stores.tasks.getPartition('open');
  stores.tasks.saveRecord({ ...task, ...DONE_FIELDS });

  stores.tasks.removeRecord(task);

  expect(stores.tasks.getAll()).toEqual([]);
});

test('findById reads older partitions', () => {
  const oldEntry = buildMoodEntry({ date: '2026-05-01' });
  const { stores } = createTestRuntime({
    moodEntries: [oldEntry, buildMoodEntry()],
  });

  expect(stores.moodEntries.findById(oldEntry.id)).toEqual(oldEntry);
});
