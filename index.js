import './global.css';
import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import App from './App';
import { name as appName } from './app.json';
import { createRuntime } from './src/createRuntime';
import { createAuthenticator } from './src/services/createAuthenticator';
import { createDeviceLocale } from './src/services/createDeviceLocale';
import { createFileSystem } from './src/services/createFileSystem';
import { createHaptics } from './src/services/createHaptics';
import { createNotifier } from './src/services/createNotifier';
import { createSplashScreen } from './src/services/createSplashScreen';
import { createStorage } from './src/services/createStorage';
import { createWakeLock } from './src/services/createWakeLock';
import TimePicker from './src/services/TimePicker';

// Created at module scope: a background notification event loads this file with no UI.
const runtime = createRuntime({
  storage: createStorage(),
  notifier: createNotifier(),
  authenticator: createAuthenticator(),
  fileSystem: createFileSystem(),
  wakeLock: createWakeLock(),
  haptics: createHaptics(),
  deviceLocale: createDeviceLocale(),
  splashScreen: createSplashScreen(),
  TimePicker,
});

const Root = () => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <App runtime={runtime} />
  </SafeAreaProvider>
);

AppRegistry.registerComponent(appName, () => Root);
