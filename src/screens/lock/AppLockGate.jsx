import { View } from 'react-native';
import WindowOverlay from '../../components/common/WindowOverlay';
import { useAppLock } from '../../hooks/useAppLock';
import LockScreen from './LockScreen';
import PrivacyCover from './PrivacyCover';

/** Hides `children` without unmounting them, so forms and timers survive the lock. */
const AppLockGate = ({ children }) => {
  const { isLocked, isCovered, lastResult, requestUnlock } = useAppLock();

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        className={`flex-1 ${isCovered ? 'invisible' : ''}`}
      >
        {children}
      </View>
      {isCovered && (
        <WindowOverlay isModal>
          {isLocked ? (
            <LockScreen lastResult={lastResult} onUnlock={requestUnlock} />
          ) : (
            <PrivacyCover />
          )}
        </WindowOverlay>
      )}
    </>
  );
};

export default AppLockGate;
