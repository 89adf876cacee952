import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import { useCallback, useContext, useMemo, useSyncExternalStore } from 'react';
import { useRuntime } from '../context/RuntimeContext';

function isHiddenTab(navigation, routeKey) {
  const state = navigation?.getState();
  return state?.type === 'tab' && state.routes[state.index].key !== routeKey;
}

/** Returns a subscribe function that defers changes while the enclosing tab is hidden. */
function useStoreSubscription() {
  const { subscribeToStores } = useRuntime();
  const navigation = useContext(NavigationContext);
  const routeKey = useContext(NavigationRouteContext)?.key;

  return useCallback(
    onChange => {
      const handleChange = () => {
        if (!isHiddenTab(navigation, routeKey)) {
          onChange();
        }
      };
      const unsubscribeFromStores = subscribeToStores(handleChange);
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      return () => {
        unsubscribeFromStores();
        unsubscribeFromFocus?.();
      };
    },
    [subscribeToStores, navigation, routeKey],
  );
}

/**
 * Returns `selector(stores, ...parameters)` and re-renders when its result changes.
 * `selector` must be a module-level function and `parameters` must have stable identities.
 */
export function useSelector(selector, ...parameters) {
  const { stores, memoizeSelector } = useRuntime();
  const getResult = useMemo(
    () => memoizeSelector(() => selector(stores, ...parameters)),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- each parameter is a dependency
    [memoizeSelector, selector, stores, ...parameters],
  );
  return useSyncExternalStore(useStoreSubscription(), getResult);
}
