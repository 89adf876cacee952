import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});

/** Renders above every screen. On iOS a native modal covers ordinary root siblings. */
const WindowOverlay = ({ isModal = false, children }) =>
  Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
      {children}
    </FullWindowOverlay>
  ) : (
    <View style={styles.overlay}>{children}</View>
  );

export default WindowOverlay;
