import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import { ROUTES } from '../constants/routes';
import { useRuntime } from '../context/RuntimeContext';
import { useAppStateChange } from './useAppState';
import { useSelector } from './useSelector';

const SINGLE_INSTANCE_ROUTES = [ROUTES.tabs, ROUTES.timer];

function selectPendingRoute({ notificationStatus, settings }) {
  return settings.getValue('onboarded')
    ? notificationStatus.getValue('pendingRoute')
    : null;
}

/** Pushes the route, so that a half-filled form below it keeps its values. */
function openRoute(navigationRef, { name, params }) {
  if (navigationRef.getCurrentRoute().name === ROUTES.sheet) {
    navigationRef.goBack();
  }
  const currentRoute = navigationRef.getCurrentRoute();
  if (SINGLE_INSTANCE_ROUTES.includes(name)) {
    navigationRef.navigate(name, params, { pop: true });
  } else if (
    currentRoute.name !== name ||
    !shallow(currentRoute.params, params)
  ) {
    navigationRef.dispatch(StackActions.push(name, params));
  }
}

/** Syncs when the app enters or leaves the foreground, and opens the screen of a pressed notification. */
export function useNotificationEffects(navigationRef) {
  const { stores, notificationScheduler } = useRuntime();
  const pendingRoute = useSelector(selectPendingRoute);

  // Timers stop in the background, so leaving also runs a sync that is still deferred.
  useAppStateChange(notificationScheduler.syncNotifications);

  useEffect(() => {
    notificationScheduler.handleLaunchEvent();
  }, [notificationScheduler]);

  useEffect(() => {
    if (pendingRoute) {
      stores.notificationStatus.setState({ pendingRoute: null });
      openRoute(navigationRef, pendingRoute);
    }
  }, [navigationRef, pendingRoute, stores]);
}
