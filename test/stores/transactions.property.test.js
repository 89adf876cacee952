import fc from 'fast-check';
import { sortBy } from '../../src/utils/arrays';
import { buildTask } from '../support/builders';
import {
  attemptWrite,
  createTestRuntime,
  restartRuntime,
} from '../support/runtime';

// Each value selects another partition, and null removes the task.
const fieldsArbitrary = fc.constantFrom(
  null,
  { status: 'open' },
  { status: 'done', doneAt: '2027-02-10T12:00:00Z' },
  { status: 'done', doneAt: '2027-03-01T12:00:00Z' },
);

const stepArbitrary = fc.record({
  changes: fc.uniqueArray(
    fc.record({ id: fc.constantFrom('a', 'b', 'c'), fields: fieldsArbitrary }),
    { minLength: 1, selector: change => change.id },
  ),
  failingIndexes: fc.subarray([0, 1, 2, 3, 4, 5], { maxLength: 3 }),
  isRestartedFirst: fc.boolean(),
});

function commitChanges({ stores: { tasks }, runTransaction }, changes) {
  runTransaction(() => {
    for (const { id, fields } of changes) {
      const storedTask = tasks.findById(id);
      if (fields) {
        tasks.saveRecord(buildTask({ id, ...fields }));
      } else if (storedTask) {
        tasks.removeRecord(storedTask);
      }
    }
  });
}

function applyChange(tasks, { id, fields }) {
  const otherTasks = tasks.filter(task => task.id !== id);
  return fields ? [...otherTasks, buildTask({ id, ...fields })] : otherTasks;
}

function sortById(tasks) {
  return sortBy(tasks, task => task.id);
}

test('across failing writes and restarts, the store holds exactly the successful commits', () => {
  const property = fc.property(fc.array(stepArbitrary), steps => {
    let runtime = createTestRuntime();
    let expectedTasks = [];

    for (const { changes, failingIndexes, isRestartedFirst } of steps) {
      runtime.services.storage.failWrites(index =>
        failingIndexes.includes(index),
      );
      if (isRestartedFirst) {
        runtime = restartRuntime(runtime);
      }
      if (attemptWrite(() => commitChanges(runtime, changes))) {
        expectedTasks = changes.reduce(applyChange, expectedTasks);
      }

      expect(sortById(runtime.stores.tasks.getAll())).toEqual(
        sortById(expectedTasks),
      );
    }
  });

  fc.assert(property, { seed: 20270302, numRuns: 500 });
});
