import { act, screen } from '@testing-library/react-native';
import { createFakeAuthenticator } from '../fakes/createFakeAuthenticator';
import {
  advanceTime,
  renderApp,
  restartApp,
  setAppState,
} from '../support/app';
import {
  buildHabit,
  buildMedication,
  buildRoutine,
  buildTask,
} from '../support/builders';
import { setNow, toTimestamp } from '../support/clock';
import { pressButton } from '../support/interactions';
import { pressDisplayedNotification } from '../support/notifications';
import { startExport } from '../support/settingsInteractions';

const PRESS_TIME = '2027-03-02T12:01';
const task = buildTask({ reminderAt: toTimestamp('2027-03-02T12:00') });

function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

async function tapNotification({ services }) {
  await act(() => pressDisplayedNotification(services.notifier, PRESS_TIME));
  await advanceTime(0);
}

function launchFromNotification(runtime) {
  const { notifier } = runtime.services;
  setNow(PRESS_TIME);
  notifier.pressBeforeLaunch(notifier.getDisplayedNotifications()[0]);
  return restartApp(runtime);
}

test.each([
  ['Edit task', { tasks: [task] }],
  ['Walk outside', { habits: [buildHabit({ reminderTime: '12:00' })] }],
  ['Morning routine', { routines: [buildRoutine({ reminderTime: '12:00' })] }],
  ['Meds', { medications: [buildMedication({ times: ['12:00'] })] }],
])('a tap opens the screen "%s"', async (heading, records) => {
  await tapNotification(await renderApp(records));

  expect(queryHeading(heading)).toBeOnTheScreen();
});

test('a tap opens the source from a cold start', async () => {
  await launchFromNotification(await renderApp({ tasks: [task] }));

  expect(queryHeading('Edit task')).toBeOnTheScreen();
});

test('the next launch does not repeat the tap', async () => {
  const runtime = await launchFromNotification(
    await renderApp({ tasks: [task] }),
  );

  await restartApp(runtime);

  expect(queryHeading('Edit task')).toBeNull();
});

test("a tap opens its task above another task's editor", async () => {
  const runtime = await renderApp({
    tasks: [task, buildTask({ title: 'Water the plants' })],
  });
  await pressButton(/^Water the plants/);

  await tapNotification(runtime);
  expect(screen.getByDisplayValue('Call the dentist')).toBeOnTheScreen();

  await pressButton('Back');
  expect(screen.getByDisplayValue('Water the plants')).toBeOnTheScreen();
});

test('a tap does not open the current screen twice', async () => {
  const runtime = await renderApp({ tasks: [task] });
  await pressButton(/^Call the dentist/);

  await tapNotification(runtime);
  await pressButton('Back');

  expect(queryHeading('Edit task')).toBeNull();
});

test('a tap closes an open sheet', async () => {
  const runtime = await renderApp({ tasks: [task] });
  await pressButton('Quick Capture');

  await tapNotification(runtime);
  await pressButton('Back');

  expect(screen.queryByLabelText('Your thought')).toBeNull();
});

test('a tap for a deleted task opens Tasks', async () => {
  const runtime = await renderApp({ tasks: [task] });
  act(() => runtime.stores.tasks.removeRecord(task));

  await tapNotification(runtime);

  expect(screen.getByRole('tab', { name: 'Tasks' })).toBeSelected();
});

test('a tap while the app is locked opens the source after the unlock', async () => {
  const authenticator = createFakeAuthenticator({ result: 'cancelled' });
  const runtime = await renderApp({
    settings: { appLock: true },
    tasks: [task],
    services: { authenticator },
  });

  await tapNotification(runtime);
  expect(
    screen.queryByText('Edit task', { includeHiddenElements: true }),
  ).toBeNull();

  authenticator.setResult('success');
  await pressButton('Unlock');
  expect(queryHeading('Edit task')).toBeOnTheScreen();
});

test('a button waits for the unlock when the app was left on a share sheet', async () => {
  const { services, stores } = await renderApp({
    settings: { appLock: true },
    tasks: [task],
  });
  jest
    .spyOn(services.fileSystem, 'shareJson')
    .mockReturnValue(new Promise(() => {}));
  await startExport();
  await setAppState('background');

  await act(() =>
    pressDisplayedNotification(services.notifier, PRESS_TIME, 'done'),
  );

  expect(stores.tasks.getAll()).toMatchObject([{ status: 'open' }]);
});
