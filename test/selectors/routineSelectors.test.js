import {
  selectRoutinesStatusText,
  selectTodayRoutines,
} from '../../src/selectors/routineSelectors';
import { buildRoutine } from '../support/builders';
import { ALL_STEP_IDS, buildMorningRoutineData } from '../support/routines';
import { createTestRuntime } from '../support/runtime';

test("selectTodayRoutines lists the routines of today's weekday by kind", () => {
  const { stores } = createTestRuntime({
    routines: [
      buildRoutine({ id: 'evening', kind: 'winddown' }),
      buildRoutine({ id: 'weekend', days: [0, 6] }),
      buildRoutine({ id: 'tuesday', kind: 'work', days: [2] }),
    ],
  });

  expect(selectTodayRoutines(stores).map(({ id }) => id)).toEqual([
    'tuesday',
    'evening',
  ]);
});

test.each([
  ['One step at a time', {}],
  ['None planned today', { routines: [buildRoutine({ days: [0] })] }],
  ['1 routine today', buildMorningRoutineData()],
  ['2 routines today', { routines: [buildRoutine(), buildRoutine()] }],
  [
    'Morning: 1 of 3',
    buildMorningRoutineData({ checkedStepIds: ['bag', 'removed'] }),
  ],
  [
    '1 of 1 done today',
    buildMorningRoutineData({ checkedStepIds: ALL_STEP_IDS }),
  ],
])('selectRoutinesStatusText gives "%s"', (expected, data) => {
  expect(selectRoutinesStatusText(createTestRuntime(data).stores)).toBe(
    expected,
  );
});
