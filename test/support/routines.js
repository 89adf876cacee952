import { buildRoutine, buildRoutineRun, buildRoutineStep } from './builders';

const STEP_TEXTS_BY_ID = {
  water: 'Drink water',
  curtains: 'Open the curtains',
  bag: 'Pack my bag',
};

export const ALL_STEP_IDS = Object.keys(STEP_TEXTS_BY_ID);

/** Returns the collections of "Morning routine", with three steps and one run per `runFields`. */
export function buildMorningRoutineData(...runFields) {
  const routineId = 'morning';
  return {
    routines: [buildRoutine({ id: routineId })],
    routineSteps: ALL_STEP_IDS.map((id, order) =>
      buildRoutineStep({ id, routineId, order, text: STEP_TEXTS_BY_ID[id] }),
    ),
    routineRuns: runFields.map(fields =>
      buildRoutineRun({ routineId, ...fields }),
    ),
  };
}
