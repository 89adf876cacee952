import { hide } from 'react-native-bootsplash';
import { createSplashScreen } from '../../src/services/createSplashScreen';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test('hide fades the splash screen out', () => {
  createSplashScreen().hide();

  expect(hide).toHaveBeenCalledWith({ fade: true });
});

test('hide logs a synchronous native error instead of throwing it', async () => {
  const error = new Error('No current activity');
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  hide.mockImplementationOnce(() => {
    throw error;
  });

  await createSplashScreen().hide();

  expect(warnSpy).toHaveBeenCalledWith(
    'Hiding the splash screen failed',
    error,
  );
});
