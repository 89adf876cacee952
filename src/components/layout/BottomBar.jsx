import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { usePalette } from '../../context/PaletteContext';
import { useBottomBarLayout } from '../../hooks/useBottomBarLayout';
import CaptureButton from '../capture/CaptureButton';

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  row: { pointerEvents: 'box-none' },
});

/** The floating row at the bottom of a screen: `children`, then the capture button. */
const BottomBar = ({ isCaptureMuted, isAboveKeyboard = false, children }) => {
  const { colors } = usePalette();
  const { bottomMargin, keyboardOffset } = useBottomBarLayout();
  const gradientId = useId();

  return (
    <KeyboardStickyView
      enabled={isAboveKeyboard}
      offset={keyboardOffset}
      style={styles.container}
    >
      {children && (
        <View style={styles.fade}>
          <Svg width="100%" height="100%">
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                <Stop
                  offset="0"
                  stopColor={colors.background}
                  stopOpacity="0"
                />
                <Stop offset="0.55" stopColor={colors.background} />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          </Svg>
        </View>
      )}
      <View
        className="mt-5 min-h-[60px] flex-row items-center justify-end gap-2 px-3"
        style={[styles.row, { marginBottom: bottomMargin }]}
      >
        {children}
        <CaptureButton isMuted={isCaptureMuted} />
      </View>
    </KeyboardStickyView>
  );
};

export default BottomBar;
