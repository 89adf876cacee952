import {
  closeActiveSession,
  completeExpiredTimer,
  deleteFocusSession,
  pauseActiveTimer,
  resumeActiveTimer,
  skipActiveTimer,
  startBreak,
  startFocusSession,
} from '../../src/actions/focusActions';
import {
  selectActiveSession,
  selectRunningTimer,
} from '../../src/selectors/focusSelectors';
import { buildFocusSession, buildTask } from '../support/builders';
import { setNow, toTimestamp } from '../support/clock';
import { createTestRuntime, restartRuntime } from '../support/runtime';

function createRuntimeWithSession(options) {
  const runtime = createTestRuntime(options);
  startFocusSession(runtime);
  return runtime;
}

function runActionAt(time, action, runtime) {
  setNow(`2027-03-02T${time}`);
  action(runtime);
}

function listSessions({ stores }) {
  return stores.focusSessions.getAll();
}

test('a session takes its default lengths from the settings', () => {
  const runtime = createRuntimeWithSession({
    settings: { focusMin: 40, breakMin: 8 },
  });

  expect(listSessions(runtime)).toMatchObject([
    { plannedMin: 40, breakMin: 8, state: 'running', taskId: null },
  ]);
});

test('a session started before dayStartHour belongs to the previous date', () => {
  setNow('2027-03-03T01:30');

  const runtime = createRuntimeWithSession({ settings: { dayStartHour: 4 } });

  expect(listSessions(runtime)).toMatchObject([{ date: '2027-03-02' }]);
});

test('a done task is not linked', () => {
  const task = buildTask({ status: 'done' });
  const runtime = createTestRuntime({ tasks: [task] });

  startFocusSession(runtime, { taskId: task.id });

  expect(listSessions(runtime)).toMatchObject([{ taskId: null }]);
});

test.each([
  ['a running timer', []],
  ['a paused timer', [pauseActiveTimer]],
  ['a break', [skipActiveTimer, startBreak]],
])('no second session starts during %s', (_, actions) => {
  const runtime = createRuntimeWithSession();
  actions.forEach(action => action(runtime));

  startFocusSession(runtime, { plannedMin: 45 });

  expect(listSessions(runtime)).toMatchObject([{ plannedMin: 25 }]);
});

test('starting after an expired timer completes and closes that session', () => {
  const runtime = createRuntimeWithSession();

  runActionAt('11:00', startFocusSession, runtime);

  expect(listSessions(runtime)).toMatchObject([
    { state: 'completed', actualMin: 25, isOfferPending: false },
    { state: 'running' },
  ]);
});

test('actualMin is unpaused time rounded down', () => {
  const runtime = createRuntimeWithSession();
  runActionAt('10:02', pauseActiveTimer, runtime);
  runActionAt('10:12', resumeActiveTimer, runtime);

  runActionAt('10:13:59', closeActiveSession, runtime);

  expect(listSessions(runtime)).toMatchObject([
    { state: 'stopped', actualMin: 3 },
  ]);
});

test('a repeated pause keeps the first pause time', () => {
  const runtime = createRuntimeWithSession();
  runActionAt('10:02', pauseActiveTimer, runtime);

  runActionAt('10:09', pauseActiveTimer, runtime);

  expect(listSessions(runtime)).toMatchObject([
    { pausedAt: toTimestamp('2027-03-02T10:02') },
  ]);
});

test.each([
  ['a pause', pauseActiveTimer],
  ['a skip', skipActiveTimer],
  ['a stop', closeActiveSession],
])('%s after the end time completes the session', (_, action) => {
  const runtime = createRuntimeWithSession();

  runActionAt('10:26', action, runtime);

  expect(listSessions(runtime)).toMatchObject([
    { state: 'completed', endedAt: toTimestamp('2027-03-02T10:25') },
  ]);
});

test('completeExpiredTimer leaves a timer with time remaining', () => {
  const runtime = createRuntimeWithSession();

  runActionAt('10:24:59', completeExpiredTimer, runtime);

  expect(listSessions(runtime)).toMatchObject([{ state: 'running' }]);
});

test('a break changes neither the minutes nor the end of its session', () => {
  const runtime = createRuntimeWithSession();
  runActionAt('10:10', skipActiveTimer, runtime);
  startBreak(runtime);

  runActionAt('10:30', completeExpiredTimer, runtime);

  expect(listSessions(runtime)).toMatchObject([
    {
      actualMin: 10,
      endedAt: toTimestamp('2027-03-02T10:10'),
      breakTimer: { state: 'completed' },
    },
  ]);
});

test('a repeated startBreak does not restart the break', () => {
  const runtime = createRuntimeWithSession();
  runActionAt('10:25', startBreak, runtime);

  runActionAt('10:27', startBreak, runtime);

  expect(selectRunningTimer(runtime.stores)).toMatchObject({
    phase: 'break',
    endMs: Date.parse('2027-03-02T10:30'),
  });
});

test('a paused session is still active months later', () => {
  const runtime = createRuntimeWithSession();
  pauseActiveTimer(runtime);
  setNow('2027-08-01T10:00');

  const { stores } = restartRuntime(runtime);

  expect(selectActiveSession(stores).state).toBe('paused');
});

test('a paused session without pausedAt resumes after its actualMin', () => {
  const session = buildFocusSession({
    state: 'paused',
    actualMin: 10,
    endedAt: null,
  });
  const runtime = createTestRuntime({ focusSessions: [session] });

  resumeActiveTimer(runtime);

  expect(selectRunningTimer(runtime.stores).endMs).toBe(
    Date.parse('2027-03-02T10:15'),
  );
});

test('undoing a deletion does not restart the break of that session', () => {
  const runtime = createRuntimeWithSession();
  runActionAt('10:25', startBreak, runtime);

  deleteFocusSession(runtime, listSessions(runtime)[0]).undo();

  expect(listSessions(runtime)).toMatchObject([
    { actualMin: 25, breakTimer: { state: 'stopped' }, isOfferPending: false },
  ]);
});
