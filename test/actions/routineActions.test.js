import {
  deleteRoutine,
  saveRoutine,
  setStepChecked,
} from '../../src/actions/routineActions';
import { selectRoutineSteps } from '../../src/selectors/routineSelectors';
import { StorageWriteError } from '../../src/stores/StorageWriteError';
import { buildRoutine } from '../support/builders';
import { toTimestamp } from '../support/clock';
import { ALL_STEP_IDS, buildMorningRoutineData } from '../support/routines';
import { createTestRuntime, restartRuntime } from '../support/runtime';

const {
  routines: [ROUTINE],
  routineSteps: [WATER_STEP, CURTAINS_STEP, BAG_STEP],
} = buildMorningRoutineData();
const NEW_STEP = { id: 'keys', text: 'Find my keys' };
const COMPLETE_RUN = {
  checkedStepIds: ALL_STEP_IDS,
  completedAt: '2027-03-01T12:00:00.000Z',
};

function createRuntimeWithRuns(...runFields) {
  return createTestRuntime(buildMorningRoutineData(...runFields));
}

function saveSteps(runtime, steps, openRunDate) {
  saveRoutine(runtime, { ...ROUTINE, steps }, openRunDate);
}

function listRuns({ stores }) {
  return stores.routineRuns.getAll();
}

function listStepIds({ stores }) {
  return selectRoutineSteps(stores, 'morning').map(step => step.id);
}

test('checking a step twice gives one run with one check', () => {
  const runtime = createRuntimeWithRuns();

  setStepChecked(runtime, WATER_STEP, '2027-03-02', true);
  setStepChecked(runtime, WATER_STEP, '2027-03-02', true);

  expect(listRuns(runtime)).toMatchObject([
    { date: '2027-03-02', checkedStepIds: ['water'], completedAt: null },
  ]);
});

test('unchecking a step clears completedAt', () => {
  const runtime = createRuntimeWithRuns(COMPLETE_RUN);

  setStepChecked(runtime, CURTAINS_STEP, '2027-03-02', false);

  expect(listRuns(runtime)).toMatchObject([
    { checkedStepIds: ['water', 'bag'], completedAt: null },
  ]);
});

test('saveRoutine stores exactly the given steps, in their order', () => {
  const runtime = createRuntimeWithRuns();

  saveSteps(runtime, [BAG_STEP, NEW_STEP, WATER_STEP]);

  expect(listStepIds(restartRuntime(runtime))).toEqual([
    'bag',
    'keys',
    'water',
  ]);
});

test("adding a step reopens today's completed run", () => {
  const runtime = createRuntimeWithRuns(COMPLETE_RUN);

  saveSteps(runtime, [WATER_STEP, CURTAINS_STEP, BAG_STEP, NEW_STEP]);

  expect(listRuns(runtime)).toMatchObject([
    { checkedStepIds: ['water', 'curtains', 'bag'], completedAt: null },
  ]);
});

test("removing the last unchecked step completes today's run", () => {
  const runtime = createRuntimeWithRuns({
    checkedStepIds: ['water', 'curtains'],
  });

  saveSteps(runtime, [WATER_STEP, CURTAINS_STEP]);

  expect(listRuns(runtime)).toMatchObject([
    { completedAt: toTimestamp('2027-03-02T10:00') },
  ]);
});

test("removing a checked step removes its check from today's run", () => {
  const runtime = createRuntimeWithRuns({ checkedStepIds: ['water', 'bag'] });

  saveSteps(runtime, [CURTAINS_STEP, BAG_STEP]);

  expect(listRuns(runtime)).toMatchObject([{ checkedStepIds: ['bag'] }]);
});

test('renaming and reordering steps keeps the completion time', () => {
  const runtime = createRuntimeWithRuns(COMPLETE_RUN);

  saveSteps(runtime, [BAG_STEP, CURTAINS_STEP, { ...WATER_STEP, text: 'Tea' }]);

  expect(listRuns(runtime)).toMatchObject([
    { completedAt: '2027-03-01T12:00:00.000Z' },
  ]);
});

test('editing steps leaves an earlier run as it was', () => {
  const runtime = createRuntimeWithRuns({
    ...COMPLETE_RUN,
    date: '2027-03-01',
  });

  saveSteps(runtime, [NEW_STEP]);

  expect(listRuns(runtime)).toMatchObject([COMPLETE_RUN]);
});

test('editing steps reconciles an earlier run that is still on screen', () => {
  const runtime = createRuntimeWithRuns({
    ...COMPLETE_RUN,
    date: '2027-03-01',
  });

  saveSteps(runtime, [WATER_STEP, NEW_STEP], '2027-03-01');

  expect(listRuns(runtime)).toMatchObject([
    { checkedStepIds: ['water'], completedAt: null },
  ]);
});

test('a failed save keeps the stored steps', () => {
  const runtime = createRuntimeWithRuns();
  runtime.services.storage.failWrites();

  expect(() => saveSteps(runtime, [NEW_STEP])).toThrow(StorageWriteError);
  expect(listStepIds(runtime)).toEqual(['water', 'curtains', 'bag']);
});

test('deleteRoutine removes its steps and its runs of every month', () => {
  const runtime = createRuntimeWithRuns({ date: '2026-11-05' }, COMPLETE_RUN);

  deleteRoutine(runtime, ROUTINE);

  expect(runtime.stores.routines.getAll()).toEqual([]);
  expect(listStepIds(runtime)).toEqual([]);
  expect(listRuns(runtime)).toEqual([]);
});

test('deleteRoutine keeps the records of other routines', () => {
  const runtime = createRuntimeWithRuns(COMPLETE_RUN);
  const otherRoutine = buildRoutine({ kind: 'work' });
  saveRoutine(runtime, { ...otherRoutine, steps: [NEW_STEP] });

  deleteRoutine(runtime, otherRoutine);

  expect(listStepIds(runtime)).toEqual(['water', 'curtains', 'bag']);
  expect(listRuns(runtime)).toHaveLength(1);
});
