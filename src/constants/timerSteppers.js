// The `Stepper` props of the two timer lengths.
import { BREAK_MINUTES, FOCUS_MINUTES } from './limits';

export const FOCUS_STEPPER_PROPS = {
  label: 'Focus length',
  unit: 'min',
  min: FOCUS_MINUTES.min,
  max: FOCUS_MINUTES.max,
  step: 5,
};

export const BREAK_STEPPER_PROPS = {
  label: 'Break length',
  unit: 'min',
  min: BREAK_MINUTES.min,
  max: BREAK_MINUTES.max,
};
