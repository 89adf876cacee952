import { sortTasks, suggestTasks } from '../../src/domain/taskOrder';
import { buildTask } from '../support/builders';

const TODAY = '2027-03-02';

function listIds(tasks) {
  return tasks.map(task => task.id);
}

test('sortTasks orders by due date with undated tasks last', () => {
  const tasks = [
    buildTask({ id: 'undated' }),
    buildTask({ id: 'future', dueDate: '2027-03-09' }),
    buildTask({ id: 'past', dueDate: '2027-02-20' }),
  ];

  expect(listIds(sortTasks(tasks))).toEqual(['past', 'future', 'undated']);
});

test('sortTasks orders equal due dates by createdAt', () => {
  const tasks = [
    buildTask({ id: 'newer', createdAt: '2027-02-02T10:00:00Z' }),
    buildTask({ id: 'older', createdAt: '2027-02-01T10:00:00Z' }),
  ];

  expect(listIds(sortTasks(tasks))).toEqual(['older', 'newer']);
});

test.each([
  ['low', ['low', 'untagged']],
  ['medium', ['low', 'medium', 'untagged']],
  ['high', ['low', 'medium', 'high', 'untagged']],
  [null, ['low', 'medium', 'high', 'untagged']],
])('suggestTasks with energy %s returns %j', (currentEnergy, expected) => {
  const tasks = ['low', 'medium', 'high', null].map(energy =>
    buildTask({ id: energy ?? 'untagged', energy }),
  );

  expect(listIds(suggestTasks(tasks, currentEnergy, TODAY).tasks)).toEqual(
    expected,
  );
});

test('suggestTasks returns the 5 earliest tasks', () => {
  const tasks = [7, 3, 1, 6, 2, 5, 4].map(day =>
    buildTask({ id: String(day), dueDate: `2027-03-0${day}` }),
  );

  expect(listIds(suggestTasks(tasks, null, TODAY).tasks).join()).toBe(
    '1,2,3,4,5',
  );
});

test('excludedDueCount counts only tasks due by today', () => {
  const tasks = ['2027-03-01', TODAY, '2027-03-03', null].map(dueDate =>
    buildTask({ dueDate, energy: 'high' }),
  );

  expect(suggestTasks(tasks, 'low', TODAY).excludedDueCount).toBe(2);
});
