/** Summarizes `run`, which may be undefined, over the ordered `steps`. */
export function getRunProgress(steps, run) {
  const uncheckedSteps = steps.filter(
    step => !run?.checkedStepIds.includes(step.id),
  );
  return {
    stepCount: steps.length,
    checkedCount: steps.length - uncheckedSteps.length,
    nextStep: uncheckedSteps[0] ?? null,
    isComplete: steps.length > 0 && uncheckedSteps.length === 0,
  };
}

/**
 * Returns `run` with checks of `steps` only. `completedAt` is set exactly when every
 * step is checked: to `timestamp`, unless the run was complete already.
 */
export function reconcileRun(run, steps, timestamp) {
  const { isComplete } = getRunProgress(steps, run);
  return {
    ...run,
    checkedStepIds: steps
      .map(step => step.id)
      .filter(stepId => run.checkedStepIds.includes(stepId)),
    completedAt: isComplete ? (run.completedAt ?? timestamp) : null,
  };
}
