import { useDeviceUpdates } from '../../hooks/useDeviceUpdates';
import { useLaunchTracking } from '../../hooks/useLaunchTracking';
import { useNotificationEffects } from '../../hooks/useNotificationEffects';
import { useStorageCleanup } from '../../hooks/useStorageCleanup';
import { useTimerEffects } from '../../hooks/useTimerEffects';

/** Runs the app-wide effects. They are a leaf so that their state re-renders no screen. */
const AppEffects = ({ navigationRef }) => {
  useDeviceUpdates();
  useLaunchTracking();
  useTimerEffects(navigationRef);
  useNotificationEffects(navigationRef);
  useStorageCleanup();
  return null;
};

export default AppEffects;
