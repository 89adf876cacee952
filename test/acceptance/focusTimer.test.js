import { screen } from '@testing-library/react-native';
import { setAppState } from '../support/app';
import { setNow, toTimestamp } from '../support/clock';
import { renderFocusTab, renderRunningTimer } from '../support/focus';
import { pressButton } from '../support/interactions';

test('check 4: a 1-minute session in the background notifies and is logged as completed', async () => {
  const { stores, services } = await renderFocusTab();
  await pressButton('Just one minute');
  await setAppState('background');

  setNow('2027-03-02T10:01');
  expect(services.notifier.getDisplayedNotifications()).toMatchObject([
    { fireAt: toTimestamp('2027-03-02T10:01') },
  ]);
  await setAppState('active');

  expect(stores.focusSessions.getAll()).toMatchObject([
    { state: 'completed', actualMin: 1 },
  ]);
  expect(
    screen.getByRole('heading', { name: '1 minute of focus' }),
  ).toBeOnTheScreen();
});

test('check 5: a 25-minute session stopped after 3 minutes is saved as stopped', async () => {
  const { stores } = await renderRunningTimer();
  setNow('2027-03-02T10:03');

  await pressButton('Stop');

  expect(stores.focusSessions.getAll()).toMatchObject([
    { plannedMin: 25, state: 'stopped', actualMin: 3 },
  ]);
  expect(
    screen.getByRole('button', {
      name: 'Focus session, Today, 10:00 AM · Stopped, 3 min',
    }),
  ).toBeOnTheScreen();
});
