const FOREGROUND_EVENT_NAME = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';

const NATIVE_METHOD_NAMES = [
  'addListener',
  'removeListeners',
  'cancelNotification',
  'createChannels',
  'createTriggerNotification',
  'getDisplayedNotifications',
  'getInitialNotification',
  'isChannelBlocked',
  'openNotificationSettings',
  'requestPermission',
  'setNotificationCategories',
];

function createNativeModuleMock(settings) {
  return {
    ...Object.fromEntries(
      NATIVE_METHOD_NAMES.map(name => [name, jest.fn(async () => null)]),
    ),
    getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
    getTriggerNotifications: async () => [],
    getNotificationSettings: async () => ({
      authorizationStatus: 1,
      android: { alarm: 1 },
      ...settings,
    }),
  };
}

/**
 * Loads the adapter and the real library over a mock native module. The library
 * reads `Platform.OS` on import, so each call resets the module registry.
 */
export function loadNotifier(platform, nativeSettings) {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    Linking,
    NativeModules,
    Platform,
  } = require('react-native');
  const nativeModule = createNativeModuleMock(nativeSettings);
  const headlessTaskProviders = new Map();
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provider) =>
      headlessTaskProviders.set(name, provider),
    );
  const library = require('react-native-notify-kit');
  const { createNotifier } = require('../../src/services/createNotifier');

  function emitBackgroundEvent(typeName, detail) {
    const event = { type: library.EventType[typeName], detail };
    return platform === 'android'
      ? headlessTaskProviders.get(FOREGROUND_EVENT_NAME)()(event)
      : DeviceEventEmitter.emit(IOS_BACKGROUND_EVENT_NAME, event);
  }

  return {
    notifier: createNotifier(),
    library,
    nativeModule,
    Linking,
    emitBackgroundEvent,
    emitForegroundEvent: (typeName, detail) =>
      DeviceEventEmitter.emit(FOREGROUND_EVENT_NAME, {
        type: library.EventType[typeName],
        detail,
      }),
  };
}
