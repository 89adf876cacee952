import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { createHaptics } from '../../src/services/createHaptics';

jest.mock('expo-haptics', () => ({
  AndroidHaptics: { Context_Click: 'context-click' },
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['ios', impactAsync, 'light'],
  ['android', performAndroidHapticsAsync, 'context-click'],
])('playTick on %s', (platform, nativeFunction, expectedType) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test(`plays the ${expectedType} feedback`, () => {
    createHaptics().playTick();

    expect(nativeFunction).toHaveBeenCalledWith(expectedType);
  });

  test('resolves when the native call rejects', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    nativeFunction.mockRejectedValueOnce(new Error('Haptics unsupported'));

    await expect(createHaptics().playTick()).resolves.toBeUndefined();
  });
});
