import {
  selectActiveSession,
  selectFocusHistoryPage,
  selectLinkableTasks,
  selectResumableSession,
  selectRunningTimer,
  selectSessionTask,
  selectTodayFocusMinutes,
} from '../../src/selectors/focusSelectors';
import { buildFocusSession, buildTask } from '../support/builders';
import { setNow, toTimestamp } from '../support/clock';
import { createTestRuntime } from '../support/runtime';

const RUNNING_FIELDS = { state: 'running', actualMin: 0, endedAt: null };

function createStoresWithSessions(...sessionFields) {
  const focusSessions = sessionFields.map(fields => buildFocusSession(fields));
  return createTestRuntime({ focusSessions }).stores;
}

test('selectActiveSession finds a session behind future-dated months', () => {
  const stores = createStoresWithSessions(
    { id: 'active', ...RUNNING_FIELDS },
    { date: '2030-01-05' },
    { date: '2030-02-05' },
  );

  expect(selectActiveSession(stores).id).toBe('active');
});

test('selectActiveSession finds a session dated in the month before the newest', () => {
  const stores = createStoresWithSessions(
    { date: '2027-03-01' },
    { id: 'active', date: '2027-02-28', ...RUNNING_FIELDS },
  );

  expect(selectActiveSession(stores).id).toBe('active');
});

test('selectRunningTimer is null during a pause', () => {
  const stores = createStoresWithSessions({
    ...RUNNING_FIELDS,
    state: 'paused',
  });

  expect(selectRunningTimer(stores)).toBeNull();
});

test.each([
  ['09:24', true],
  ['09:25', false],
])('an offer from 08:25 is resumable at %s: %s', (time, expected) => {
  setNow(`2027-03-02T${time}`);
  const stores = createStoresWithSessions({ isOfferPending: true });

  expect(selectResumableSession(stores) !== null).toBe(expected);
});

test("selectTodayFocusMinutes adds today's completed and stopped sessions", () => {
  const stores = createStoresWithSessions(
    { actualMin: 25 },
    { actualMin: 7, state: 'stopped' },
    { actualMin: 25, date: '2027-03-01' },
  );

  expect(selectTodayFocusMinutes(stores)).toBe(32);
});

test('selectFocusHistoryPage titles each date with its total, newest first', () => {
  const stores = createStoresWithSessions(
    { date: '2027-02-10' },
    { plannedMin: 45, actualMin: 45 },
    { actualMin: 25 },
  );

  const { sections } = selectFocusHistoryPage(stores, 30);

  expect(sections.map(section => section.title)).toEqual([
    'Today · 1 h 10 min',
    'February 10 · 25 min',
  ]);
});

test('selectFocusHistoryPage omits the session in progress', () => {
  const stores = createStoresWithSessions(RUNNING_FIELDS);

  expect(selectFocusHistoryPage(stores, 30).sections).toEqual([]);
});

test('selectSessionTask finds a task that was completed in a later month', () => {
  const task = buildTask({
    status: 'done',
    doneAt: toTimestamp('2027-02-10T12:00'),
  });
  const session = buildFocusSession({ taskId: task.id, date: '2027-01-10' });
  const { stores } = createTestRuntime({ tasks: [task] });

  expect(selectSessionTask(stores, session).title).toBe('Call the dentist');
});

test('selectSessionTask reads no earlier month for a deleted task', () => {
  const task = buildTask({
    status: 'done',
    doneAt: toTimestamp('2027-01-10T12:00'),
  });
  const { stores, services } = createTestRuntime({ tasks: [task] });
  const readSpy = jest.spyOn(services.storage, 'get');

  selectSessionTask(stores, buildFocusSession({ taskId: 'deleted' }));

  expect(readSpy).not.toHaveBeenCalledWith('g1/tasks/2027-01');
});

test('selectLinkableTasks ignores accents and word order', () => {
  const { stores } = createTestRuntime({
    tasks: [buildTask({ title: 'Book the café' }), buildTask()],
  });

  expect(selectLinkableTasks(stores, 'cafe book')).toMatchObject([
    { title: 'Book the café' },
  ]);
});
