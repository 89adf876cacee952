import { screen } from '@testing-library/react-native';
import { createFakeDeviceLocale } from '../fakes/createFakeDeviceLocale';
import { createFakeNotifier } from '../fakes/createFakeNotifier';
import { renderApp } from '../support/app';
import { setNow } from '../support/clock';
import { pressButton, pressRadio } from '../support/interactions';

const QUIET_HOURS = { quietStart: '22:00', quietEnd: '06:30' };

async function openSettings(options) {
  const runtime = await renderApp(options);
  await pressButton('Settings');
  return runtime;
}

test.each([
  ['Reminders, On', {}],
  [
    'Reminders, Off',
    { services: { notifier: createFakeNotifier({ permission: 'denied' }) } },
  ],
  ['Quiet hours, Off', {}],
  ['Quiet hours, 10 PM to 6:30 AM', { settings: QUIET_HOURS }],
  [
    'Quiet hours, 22:00 to 06:30',
    {
      settings: QUIET_HOURS,
      services: {
        deviceLocale: createFakeDeviceLocale({ uses24HourClock: true }),
      },
    },
  ],
])('a row reads "%s"', async (name, options) => {
  await openSettings(options);

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('the steppers change the default lengths', async () => {
  await openSettings();
  await pressButton('Focus and break, 25 and 5 min');

  await pressButton('Increase focus length');
  await pressButton('Decrease break length');
  await pressButton('Done');

  expect(screen.getByText('30 and 4 min')).toBeOnTheScreen();
});

test('the steppers stop at the ends of their ranges', async () => {
  await openSettings({ settings: { focusMin: 90, breakMin: 1 } });

  await pressButton(/^Focus and break/);

  expect(
    screen.getByRole('button', { name: 'Increase focus length' }),
  ).toBeDisabled();
  expect(
    screen.getByRole('button', { name: 'Decrease break length' }),
  ).toBeDisabled();
});

test('a later end of the day moves Today back at once', async () => {
  setNow('2027-03-03T01:00');
  await openSettings();
  await pressButton('My day ends at, Midnight');

  await pressRadio('4 AM');
  await pressButton('Back');

  expect(screen.getByText('Tuesday, March 2')).toBeOnTheScreen();
});

test('choosing an appearance saves it', async () => {
  const { stores } = await openSettings();
  await pressButton('Appearance, System');

  await pressRadio('Dark');

  expect(stores.settings.getValue('colorScheme')).toBe('dark');
});

test('a failed write keeps the previous value and shows the save error', async () => {
  const { services } = await openSettings();
  await pressButton('Appearance, System');
  services.storage.failWrites();

  await pressRadio('Dark');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByText('System')).toBeOnTheScreen();
});

test('Settings shows the disclaimer', async () => {
  await openSettings();

  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
});

test('About shows the version, the privacy statement and the credits', async () => {
  await openSettings();

  await pressButton(/^About and privacy/);

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  expect(screen.getByText('No account, ads or tracking')).toBeOnTheScreen();
  expect(screen.getByText('Reddit Sans')).toBeOnTheScreen();
  expect(screen.getByText('Font Awesome Free')).toBeOnTheScreen();
});
