import { screen } from '@testing-library/react-native';
import { createFakeNotifier } from '../fakes/createFakeNotifier';
import { renderApp, resumeAppAt } from '../support/app';
import {
  enterText,
  openTrackArea,
  pressButton,
  pressSwitch,
} from '../support/interactions';
import { listPendingTimes } from '../support/notifications';

async function enterHabitWithReminder() {
  const notifier = createFakeNotifier({ permission: 'denied' });
  const { stores } = await renderApp({ services: { notifier } });
  await openTrackArea('Habits');
  await pressButton('New habit');
  await enterText('Name', 'Walk outside');
  await pressSwitch('Reminder');
  return { stores, notifier };
}

test('check 9: with permission denied, the notice appears and the habit saves', async () => {
  const { stores, notifier } = await enterHabitWithReminder();
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

  await pressButton('Save');

  expect(stores.habits.getAll()).toMatchObject([
    { name: 'Walk outside', reminderTime: '09:00' },
  ]);
  expect(notifier.getPendingNotifications()).toEqual([]);
});

test('check 9: the notice links to the system settings', async () => {
  const { notifier } = await enterHabitWithReminder();

  await pressButton('Open settings');

  expect(notifier.getOpenedSettingsPages()).toEqual(['notifications']);
});

test('check 9: granting permission later schedules the reminder', async () => {
  const { notifier } = await enterHabitWithReminder();
  await pressButton('Save');

  notifier.setPermission('granted');
  await resumeAppAt('2027-03-02T10:05');

  expect(listPendingTimes(notifier, 'habit')[0]).toBe('2027-03-03T09:00');
});
