import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createWakeLock } from '../../src/services/createWakeLock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['acquire', activateKeepAwakeAsync],
  ['release', deactivateKeepAwake],
])('%s', (methodName, nativeFunction) => {
  test('passes the timer tag', () => {
    createWakeLock()[methodName]();

    expect(nativeFunction).toHaveBeenCalledWith('amble-timer');
  });

  test('resolves when the native call rejects', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    nativeFunction.mockRejectedValueOnce(new Error('No current activity'));

    await expect(createWakeLock()[methodName]()).resolves.toBeUndefined();
  });
});
