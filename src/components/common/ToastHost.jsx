import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ROUTES } from '../../constants/routes';
import { useRuntime } from '../../context/RuntimeContext';
import { useBottomBarLayout } from '../../hooks/useBottomBarLayout';
import { useIsLocked } from '../../hooks/useIsLocked';
import Toast from './Toast';
import WindowOverlay from './WindowOverlay';

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 16, right: 16 },
});

/** Shows the current toast above the bottom bar, or at the top while a sheet is open. */
const ToastHost = ({ navigationRef }) => {
  const isSheetOpen = useSyncExternalStore(
    onChange => navigationRef.addListener('state', onChange),
    () => navigationRef.current?.getCurrentRoute()?.name === ROUTES.sheet,
  );
  const { stores } = useRuntime();
  const toast = useStore(stores.toast, state => state.toast);
  const isLocked = useIsLocked();
  const insets = useSafeAreaInsets();
  const { contentInset, keyboardOffset } = useBottomBarLayout();

  if (!toast || isLocked) {
    return null;
  }
  // iOS stacks the overlay and modals in mount order, so each toast mounts its own overlay.
  return (
    <WindowOverlay key={toast.id}>
      <KeyboardStickyView
        enabled={!isSheetOpen}
        offset={keyboardOffset}
        style={[
          styles.container,
          isSheetOpen ? { top: insets.top + 8 } : { bottom: contentInset - 8 },
        ]}
      >
        <Toast
          message={toast.message}
          action={toast.action}
          onHide={stores.toast.hideToast}
        />
      </KeyboardStickyView>
    </WindowOverlay>
  );
};

export default ToastHost;
