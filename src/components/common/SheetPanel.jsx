import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { TRANSITION_DURATION_MS } from '../../constants/tokens';
import AppText from './AppText';
import Control from './Control';

const ENTRY_OFFSET = 64;
const DISMISS_DRAG_DISTANCE = 72;
const TIMING = { duration: TRANSITION_DURATION_MS };

const styles = StyleSheet.create({
  container: { flex: 1 },
  panel: { flexShrink: 1 },
});

/** The bottom panel of a sheet. A tap on the scrim or a downward drag calls `onClose`. */
const SheetPanel = ({ title, message, label = title, onClose, children }) => {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  useEffect(() => {
    offset.set(withTiming(0, TIMING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .onUpdate(event => offset.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      if (event.translationY > DISMISS_DRAG_DISTANCE) {
        scheduleOnRN(onClose);
      } else {
        offset.set(withTiming(0, TIMING));
      }
    });

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onClose}
      className="flex-1 overflow-hidden bg-scrim"
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Control
          label="Close"
          onPress={onClose}
          className="grow"
          style={{ minHeight: insets.top + 44 }}
        />
        <Animated.View style={[styles.panel, offsetStyle]}>
          <View
            className="shrink rounded-t-sheet bg-surface"
            style={{ paddingBottom: insets.bottom }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="items-center pb-4 pt-2.5">
                <View className="h-[5px] w-10 rounded-full bg-outline" />
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerClassName="gap-3 px-4 pb-4"
            >
              {title && (
                <View className="gap-1 px-1 pb-1">
                  <AppText role="heading" variant="subtitle">
                    {title}
                  </AppText>
                  {message && (
                    <AppText color="foregroundMuted">{message}</AppText>
                  )}
                </View>
              )}
              {children}
            </ScrollView>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
};

export default SheetPanel;
