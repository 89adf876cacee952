import { screen } from '@testing-library/react-native';
import { createFakeAuthenticator } from '../fakes/createFakeAuthenticator';
import { renderApp, resumeAppAt } from '../support/app';
import { pressButton, pressSwitch } from '../support/interactions';

async function openSettings({ appLock = false, availability } = {}) {
  const authenticator = createFakeAuthenticator({ availability });
  const { services } = await renderApp({
    settings: { appLock },
    services: { authenticator },
  });
  await pressButton('Settings');
  return services;
}

function getLockSwitch(state) {
  return screen.getByRole('switch', { name: 'App lock', ...state });
}

test.each([
  [false, 'success', true],
  [false, 'cancelled', false],
  [true, 'success', false],
  [true, 'cancelled', true],
  [true, 'lockout', true],
  [true, 'failed', true],
])(
  'appLock %s after a prompt with result %s is %s',
  async (appLock, result, checked) => {
    const { authenticator } = await openSettings({ appLock });
    authenticator.setResult(result);

    await pressSwitch('App lock');

    expect(getLockSwitch({ checked })).toBeOnTheScreen();
  },
);

test('a double tap opens one prompt', async () => {
  const { authenticator } = await openSettings();
  authenticator.setResult(new Promise(() => {}));

  await pressSwitch('App lock');
  await pressSwitch('App lock');

  expect(authenticator.getPromptTitles()).toEqual(['Turn on app lock']);
});

test('a failed write leaves the lock off and shows the save error', async () => {
  const { storage } = await openSettings();
  storage.failWrites();

  await pressSwitch('App lock');

  expect(getLockSwitch()).not.toBeChecked();
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
});

test.each([
  [
    'noDeviceSecurity',
    "Set a passcode in your phone's settings to use app lock.",
  ],
  ['unsupportedOs', 'App lock needs Android 11 or later.'],
])(
  'availability %s disables the switch with its reason',
  async (availability, reason) => {
    await openSettings({ availability });

    expect(getLockSwitch()).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  },
);

test('the switch is enabled on return from setting a passcode', async () => {
  const { authenticator } = await openSettings({
    availability: 'noDeviceSecurity',
  });

  authenticator.setAvailability('available');
  await resumeAppAt('2027-03-02T10:05');

  expect(getLockSwitch()).toBeEnabled();
});
