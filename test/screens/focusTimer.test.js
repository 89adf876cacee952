import { screen } from '@testing-library/react-native';
import { advanceTime, renderApp, resumeAppAt } from '../support/app';
import { buildTask } from '../support/builders';
import { setNow, toTimestamp } from '../support/clock';
import { renderRunningTimer } from '../support/focus';
import {
  listControlNames,
  pressButton,
  pressCheckbox,
} from '../support/interactions';

/** Lets the deferred sync run, then returns the times of the pending notifications. */
async function listNotificationTimes({ services }) {
  await advanceTime(1000);
  return services.notifier
    .getPendingNotifications()
    .map(({ fireAt }) => fireAt);
}

async function renderBreakOfferWithTask() {
  const runtime = await renderApp({ tasks: [buildTask({ id: 'dentist' })] });
  await pressButton('Focus on Call the dentist');
  await resumeAppAt('2027-03-02T10:25');
  return runtime;
}

test('the timer screen has only its controls and Quick Capture', async () => {
  await renderRunningTimer();

  expect(listControlNames('button')).toEqual([
    'Stop',
    'Pause',
    'Skip',
    'Quick Capture',
  ]);
});

test('the clock counts down each second', async () => {
  await renderRunningTimer();

  await advanceTime(1000);
  await advanceTime(1000);

  expect(screen.getByRole('timer')).toHaveTextContent('24:58');
});

test('a tick writes nothing', async () => {
  const { services } = await renderRunningTimer();
  await advanceTime(1000);
  const writeSpy = jest.spyOn(services.storage, 'set');

  await advanceTime(1000);

  expect(writeSpy).not.toHaveBeenCalled();
});

test('a tick does not re-render the controls', async () => {
  await renderRunningTimer();
  const { props } = screen.getByRole('button', { name: 'Pause' });

  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Pause' }).props).toBe(props);
});

test('the clock holds during a pause', async () => {
  await renderRunningTimer();
  setNow('2027-03-02T10:10');
  await pressButton('Pause');

  await resumeAppAt('2027-03-02T12:00');

  expect(screen.getByRole('timer')).toHaveTextContent('15:00');
});

test('a timer that reaches zero on screen offers the break', async () => {
  await renderRunningTimer();
  await resumeAppAt('2027-03-02T10:24:59');

  await advanceTime(1000);

  expect(screen.getByText('Take a 5-minute break')).toBeOnTheScreen();
});

test('the wake lock is held on the timer screen', async () => {
  const { services } = await renderRunningTimer();

  expect(services.wakeLock.isHeld()).toBe(true);
});

test.each(['Stop', 'Skip', 'Quick Capture'])(
  '%s releases the wake lock',
  async name => {
    const { services } = await renderRunningTimer();

    await pressButton(name);

    expect(services.wakeLock.isHeld()).toBe(false);
  },
);

test.each(['Pause', 'Skip', 'Stop'])(
  '%s cancels the notification',
  async name => {
    const runtime = await renderRunningTimer();
    expect(await listNotificationTimes(runtime)).toHaveLength(1);

    await pressButton(name);

    expect(await listNotificationTimes(runtime)).toEqual([]);
  },
);

test('Resume schedules the notification for the new end time', async () => {
  const runtime = await renderRunningTimer();
  await pressButton('Pause');
  setNow('2027-03-02T10:07');

  await pressButton('Resume');

  expect(await listNotificationTimes(runtime)).toEqual([
    toTimestamp('2027-03-02T10:32'),
  ]);
});

test('quiet hours do not move the notification', async () => {
  setNow('2027-03-02T00:30');

  const runtime = await renderRunningTimer({
    settings: { quietStart: '22:00', quietEnd: '07:00' },
  });

  expect(await listNotificationTimes(runtime)).toEqual([
    toTimestamp('2027-03-02T00:55'),
  ]);
});

test('Skip from a pause at minute 10 logs 10 minutes and gives a full break', async () => {
  const { stores } = await renderRunningTimer();
  setNow('2027-03-02T10:10');
  await pressButton('Pause');
  setNow('2027-03-02T10:14');

  await pressButton('Skip');
  await pressButton('Take a 5-minute break');

  expect(stores.focusSessions.getAll()).toMatchObject([
    { state: 'stopped', actualMin: 10 },
  ]);
  expect(screen.getByRole('timer')).toHaveTextContent(/^5:00/);
});

test('the end of a break offers the next session', async () => {
  await renderBreakOfferWithTask();
  await pressButton('Take a 5-minute break');
  await resumeAppAt('2027-03-02T10:30');

  await pressButton('Focus for 25 minutes');

  expect(screen.getByRole('timer')).toHaveTextContent('25:00');
});

test('Keep going starts a session on the same task', async () => {
  const { stores } = await renderBreakOfferWithTask();

  await pressButton('Keep going');

  expect(stores.focusSessions.getAll()).toMatchObject([
    { state: 'completed' },
    { state: 'running', plannedMin: 25, taskId: 'dentist' },
  ]);
});

test('Mark as done completes the linked task', async () => {
  const { stores } = await renderBreakOfferWithTask();

  await pressCheckbox('Call the dentist, Mark as done');

  expect(stores.tasks.getAll()).toMatchObject([{ status: 'done' }]);
  expect(
    screen.getByRole('checkbox', { name: 'Call the dentist, Done' }),
  ).toBeChecked();
});

test('Done for now returns to the previous screen with no offer left', async () => {
  await renderBreakOfferWithTask();

  await pressButton('Done for now');

  expect(screen.getByText('Good morning')).toBeOnTheScreen();
  expect(screen.queryByText('25 minutes of focus')).toBeNull();
});

test('a failed Stop keeps the timer on screen', async () => {
  const { services } = await renderRunningTimer();
  await advanceTime(1000);
  services.storage.failWrites();

  await pressButton('Stop');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});
