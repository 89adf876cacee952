import { logDose } from '../actions/doseActions';
import { useRuntime } from '../context/RuntimeContext';
import { useAction } from './useAction';

const SKIP_ACTION = { name: 'skip', label: 'Log as skipped' };

/** Returns the `Control` props of an unlogged slot: a press is taken and a long press is skipped. */
export function useDoseControl({ medication, date, time, isTakenNow }) {
  const { haptics } = useRuntime().services;
  const logTakenDose = useAction(logDose, 'Logged as taken');
  const logSkippedDose = useAction(logDose, 'Logged as skipped');
  const dose = {
    medicationId: medication.id,
    date,
    scheduledTime: time,
    isTakenNow,
  };

  function handleTake() {
    haptics.playTick();
    logTakenDose({ ...dose, status: 'taken' });
  }

  function handleSkip() {
    haptics.playTick();
    logSkippedDose({ ...dose, status: 'skipped' });
  }

  return {
    onPress: handleTake,
    onLongPress: handleSkip,
    accessibilityActions: [SKIP_ACTION],
    onAccessibilityAction({ nativeEvent }) {
      if (nativeEvent.actionName === SKIP_ACTION.name) {
        handleSkip();
      }
    },
  };
}
