import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import { runBestEffort } from './runBestEffort';

export function createHaptics() {
  return {
    playTick: () =>
      runBestEffort('Playing haptic feedback', () =>
        Platform.OS === 'android'
          ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
          : impactAsync(ImpactFeedbackStyle.Light),
      ),
  };
}
