import { useNavigation } from '@react-navigation/native';
import { startFocusSession } from '../actions/focusActions';
import { ROUTES } from '../constants/routes';
import { useRuntime } from '../context/RuntimeContext';
import { useAction } from './useAction';

/**
 * Returns `startFocus({ taskId, plannedMin, breakMin })`, all optional. It opens the
 * timer screen with a new session, or with the timer that is already in progress.
 */
export function useStartFocus() {
  const navigation = useNavigation();
  const { notificationScheduler } = useRuntime();
  const startSession = useAction(startFocusSession);

  return options => {
    if (startSession(options)) {
      navigation.navigate(ROUTES.timer, undefined, { pop: true });
      notificationScheduler.requestPermission();
    }
  };
}
