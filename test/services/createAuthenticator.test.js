import { NativeModules, Platform } from 'react-native';
import { createAuthenticator } from '../../src/services/createAuthenticator';

// Only the native module is replaced, so the library's enums and option handling are real.
jest.mock('react-native-keychain', () => {
  require('react-native').NativeModules.RNKeychainManager = {
    getGenericPasswordForOptions: jest.fn(),
    setGenericPasswordForOptions: jest.fn(),
    resetGenericPasswordForOptions: jest.fn(),
    isPasscodeAuthAvailable: jest.fn(),
  };
  return jest.requireActual('react-native-keychain');
});

const {
  getGenericPasswordForOptions: readItem,
  setGenericPasswordForOptions: writeItem,
  resetGenericPasswordForOptions: resetItem,
  isPasscodeAuthAvailable,
} = NativeModules.RNKeychainManager;

const SENTINEL = { username: 'amble', password: 'sentinel' };
const authenticator = createAuthenticator();

function setAndroidApiLevel(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

describe('getAvailability', () => {
  test.each([
    ['available', true],
    ['noDeviceSecurity', false],
  ])(
    'is %s when isPasscodeAuthAvailable is %s',
    async (expected, hasPasscode) => {
      isPasscodeAuthAvailable.mockResolvedValue(hasPasscode);

      expect(await authenticator.getAvailability()).toBe(expected);
    },
  );

  test.each([
    ['unsupportedOs', 29],
    ['available', 30],
  ])('is %s on Android API level %i', async (expected, apiLevel) => {
    setAndroidApiLevel(apiLevel);
    isPasscodeAuthAvailable.mockResolvedValue(true);

    expect(await authenticator.getAvailability()).toBe(expected);
  });

  test('stays available when the query rejects', async () => {
    isPasscodeAuthAvailable.mockRejectedValue({ code: 'E_INTERNAL_ERROR' });

    expect(await authenticator.getAvailability()).toBe('available');
  });
});

describe('authenticate', () => {
  test('succeeds when the sentinel is read', async () => {
    readItem.mockResolvedValue(SENTINEL);

    expect(await authenticator.authenticate('Unlock Amble')).toBe('success');
  });

  test('prompts once, with promptTitle and the passcode fallback', async () => {
    readItem.mockResolvedValue(SENTINEL);

    await authenticator.authenticate('Unlock Amble');

    expect(readItem.mock.calls).toEqual([
      [
        {
          service: 'app.amble.planner.lock',
          accessControl: 'BiometryAnyOrDevicePasscode',
          authenticationPrompt: { title: 'Unlock Amble', cancel: 'Cancel' },
        },
      ],
    ]);
  });

  test.each([
    ['E_AUTH_CANCELED', 'cancelled'],
    ['E_BIOMETRIC_LOCKOUT', 'lockout'],
    ['E_BIOMETRIC_LOCKOUT_PERMANENT', 'lockout'],
    ['E_AUTH_ERROR', 'failed'],
    ['E_PASSCODE_NOT_SET', 'failed'],
  ])('maps %s to %s without a second prompt', async (code, expected) => {
    readItem.mockRejectedValueOnce({ code }).mockResolvedValue(SENTINEL);

    expect(await authenticator.authenticate('Unlock Amble')).toBe(expected);
  });

  test('stores a missing sentinel under a key that requires authentication', async () => {
    readItem.mockResolvedValueOnce(false).mockResolvedValue(SENTINEL);

    await authenticator.authenticate('Unlock Amble');

    expect(writeItem.mock.calls[0][0]).toMatchObject({
      service: 'app.amble.planner.lock',
      accessControl: 'BiometryAnyOrDevicePasscode',
      accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
      storage: 'KeystoreAESGCM',
      authenticationPrompt: { title: 'Unlock Amble' },
    });
  });

  test('storing a new sentinel is not a success', async () => {
    readItem
      .mockResolvedValueOnce(false)
      .mockRejectedValue({ code: 'E_AUTH_CANCELED' });

    expect(await authenticator.authenticate('Unlock Amble')).toBe('cancelled');
  });

  test('fails when the new sentinel is also missing', async () => {
    readItem.mockResolvedValue(false);

    expect(await authenticator.authenticate('Unlock Amble')).toBe('failed');
  });

  test.each([
    'E_AUTH_INVALIDATED',
    'E_INTERNAL_ERROR',
    'E_STORAGE_ACCESS_ERROR',
  ])('recovers from %s with a new prompt', async code => {
    readItem.mockRejectedValueOnce({ code }).mockResolvedValue(SENTINEL);

    expect(await authenticator.authenticate('Unlock Amble')).toBe('success');
  });

  test('resets an invalidated key before storing a new sentinel', async () => {
    readItem.mockRejectedValueOnce({ code: 'E_AUTH_INVALIDATED' });

    await authenticator.authenticate('Unlock Amble');

    expect(resetItem.mock.invocationCallOrder[0]).toBeLessThan(
      writeItem.mock.invocationCallOrder[0],
    );
  });

  test("is cancelled when Android's prompt for the write is dismissed", async () => {
    readItem.mockResolvedValue(false);
    writeItem.mockRejectedValue({ code: 'E_AUTH_CANCELED' });

    expect(await authenticator.authenticate('Unlock Amble')).toBe('cancelled');
  });
});
