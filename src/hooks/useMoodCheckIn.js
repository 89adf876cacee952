import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import { useContext } from 'react';
import { logMood } from '../actions/moodActions';
import { ROUTES } from '../constants/routes';
import { useRuntime } from '../context/RuntimeContext';
import { useAction } from './useAction';

/** Returns `saveCheckIn(score)`, which logs a mood and offers "Add details" in a toast. */
export function useMoodCheckIn() {
  // The toast outlives the calling screen, so it navigates through the container.
  const rootNavigation = useContext(NavigationContainerRefContext);
  const { toast } = useRuntime().stores;
  const saveScore = useAction(logMood);

  return score => {
    const entry = saveScore(score);
    if (entry) {
      toast.showToast('Mood saved', {
        label: 'Add details',
        onPress: () =>
          rootNavigation.dispatch(
            StackActions.push(ROUTES.moodEditor, { entryId: entry.id }),
          ),
      });
    }
    return entry;
  };
}
