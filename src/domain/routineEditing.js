import { ROUTINE_KIND_DETAILS } from '../constants/routineKinds';
import { EVERY_DAY } from '../constants/time';
import { createId } from '../utils/ids';

export function createStepValues(text) {
  return { id: createId(), text };
}

/** Returns the form values of a new routine, with the starter name and steps of `kind`. */
export function createRoutineValues(kind) {
  const { starterName, starterSteps } = ROUTINE_KIND_DETAILS[kind];
  return {
    id: createId(),
    name: starterName,
    kind,
    reminderTime: null,
    days: EVERY_DAY,
    steps: starterSteps.map(createStepValues),
  };
}

/**
 * Returns the changes that give a new routine `kind`. An unedited starter name or
 * step list is replaced by that of `kind`; an edited one is kept.
 */
export function changeStarterKind(values, kind) {
  const { starterName, starterSteps } = ROUTINE_KIND_DETAILS[values.kind];
  const starterValues = createRoutineValues(kind);
  const hasStarterSteps =
    values.steps.length === starterSteps.length &&
    values.steps.every((step, index) => step.text === starterSteps[index]);
  return {
    kind,
    name: values.name === starterName ? starterValues.name : values.name,
    steps: hasStarterSteps ? starterValues.steps : values.steps,
  };
}
