import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Returns a function that removes the calling screen from the stack, also when
 * another screen is above it. A second call does nothing.
 */
export function useCloseRoute() {
  const navigation = useNavigation();
  const routeKey = useRoute().key;

  return useCallback(() => {
    const state = navigation.getState();
    if (state.routes.some(route => route.key === routeKey)) {
      navigation.dispatch({
        ...StackActions.pop(),
        source: routeKey,
        target: state.key,
      });
    }
  }, [navigation, routeKey]);
}
