import { hide } from 'react-native-bootsplash';
import { runBestEffort } from './runBestEffort';

export function createSplashScreen() {
  return {
    hide: () =>
      runBestEffort('Hiding the splash screen', () => hide({ fade: true })),
  };
}
