import { createFakeAuthenticator } from './createFakeAuthenticator';
import { createFakeDeviceLocale } from './createFakeDeviceLocale';
import { createFakeFileSystem } from './createFakeFileSystem';
import { createFakeNotifier } from './createFakeNotifier';
import { createFakeStorage } from './createFakeStorage';
import FakeTimePicker from './FakeTimePicker';

function createFakeWakeLock() {
  let isHeld = false;
  return {
    acquire: () => (isHeld = true),
    release: () => (isHeld = false),
    isHeld: () => isHeld,
  };
}

export function createFakeServices(overrides) {
  return {
    storage: createFakeStorage(),
    notifier: createFakeNotifier(),
    authenticator: createFakeAuthenticator(),
    fileSystem: createFakeFileSystem(),
    wakeLock: createFakeWakeLock(),
    haptics: { playTick() {} },
    deviceLocale: createFakeDeviceLocale(),
    splashScreen: { hide() {} },
    TimePicker: FakeTimePicker,
    ...overrides,
  };
}
