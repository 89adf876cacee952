import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, restartApp, resumeAppAt } from '../support/app';
import { buildTask } from '../support/builders';
import { setNow, toTimestamp } from '../support/clock';
import { renderRunningTimer } from '../support/focus';
import { openTab, pressButton } from '../support/interactions';

/** Sends the event with which the native stack reports the system back gesture. */
async function dismissTimerScreen() {
  fireEvent(screen.getByRole('timer'), 'dismissed', {
    nativeEvent: { dismissCount: 1 },
  });
  await advanceTime(0);
}

test('a relaunch during a session shows the remaining time', async () => {
  const runtime = await renderRunningTimer();

  await restartApp(runtime, '2027-03-02T10:12');

  expect(screen.getByRole('timer')).toHaveTextContent('13:00');
});

test('a relaunch after the end logs one session with its real end time', async () => {
  const runtime = await renderRunningTimer();

  const { stores } = await restartApp(runtime, '2027-03-02T11:00');

  expect(stores.focusSessions.getAll()).toMatchObject([
    {
      state: 'completed',
      actualMin: 25,
      endedAt: toTimestamp('2027-03-02T10:25'),
    },
  ]);
});

test('a relaunch within an hour of the end offers the break', async () => {
  const runtime = await renderRunningTimer();

  await restartApp(runtime, '2027-03-02T11:00');

  expect(screen.getByText('Take a 5-minute break')).toBeOnTheScreen();
});

test('a relaunch on the next day opens Today with no offer', async () => {
  const runtime = await renderRunningTimer();

  await restartApp(runtime, '2027-03-03T08:00');

  expect(screen.getByText('Good morning')).toBeOnTheScreen();
  expect(screen.queryByText('25 minutes of focus')).toBeNull();
});

test('a relaunch during a break shows the remaining time', async () => {
  const runtime = await renderRunningTimer();
  await pressButton('Skip');
  await pressButton('Take a 5-minute break');

  await restartApp(runtime, '2027-03-02T10:02');

  expect(screen.getByRole('timer')).toHaveAccessibleName(
    'Break, 3 minutes left',
  );
});

test('after a relaunch, a row on Today returns to a paused timer', async () => {
  const runtime = await renderRunningTimer();
  setNow('2027-03-02T10:10');
  await pressButton('Pause');
  await restartApp(runtime, '2027-03-03T08:00');

  await pressButton('Focus timer, Paused yesterday · 15 minutes left');

  expect(screen.getByRole('timer')).toHaveTextContent('15:00');
});

test.each(['Today', 'Focus'])(
  'after the back gesture, a row on %s returns to the timer',
  async tabName => {
    await renderRunningTimer();
    await dismissTimerScreen();
    await openTab(tabName);
    setNow('2027-03-02T10:05');

    await pressButton('Focus timer, 25 minutes left');

    expect(screen.getByRole('timer')).toHaveTextContent('20:00');
  },
);

test('a start control returns to the running timer', async () => {
  await renderRunningTimer({ tasks: [buildTask()] });
  await dismissTimerScreen();
  await openTab('Today');
  setNow('2027-03-02T10:05');

  await pressButton('Focus on Call the dentist');

  expect(screen.getByRole('timer')).toHaveTextContent('20:00');
});

test('a timer completes while another screen is open', async () => {
  await renderRunningTimer();
  await dismissTimerScreen();
  await resumeAppAt('2027-03-02T10:24:59');

  await advanceTime(1000);

  expect(screen.getByText('25 minutes so far today')).toBeOnTheScreen();
});

test('a completion whose write failed is retried on the next foreground', async () => {
  const { stores, services } = await renderRunningTimer();
  services.storage.failWrites((_, key) => key.includes('focusSessions'));
  await resumeAppAt('2027-03-02T10:30');
  expect(stores.focusSessions.getAll()).toMatchObject([{ state: 'running' }]);
  services.storage.allowWrites();

  await resumeAppAt('2027-03-02T10:40');

  expect(stores.focusSessions.getAll()).toMatchObject([
    { state: 'completed', endedAt: toTimestamp('2027-03-02T10:25') },
  ]);
});
