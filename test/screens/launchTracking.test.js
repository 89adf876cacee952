import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createRuntime } from '../../src/createRuntime';
import {
  renderApp,
  renderRuntime,
  resumeAppAt,
  setAppState,
} from '../support/app';
import { setNow, toTimestamp } from '../support/clock';
import { buildHabitRecords } from '../support/habitRecords';
import { createSeededServices } from '../support/runtime';

/** Moves the running app's clock through each day from 3 to 9 March. */
function advanceOneWeek({ stores }) {
  for (let dayOfMonth = 3; dayOfMonth <= 9; dayOfMonth += 1) {
    setNow(`2027-03-0${dayOfMonth}T10:00`);
    act(stores.clock.refreshTime);
  }
}

test('records the first and the latest launch', async () => {
  const { stores } = await renderApp();

  await resumeAppAt('2027-03-02T18:00');

  expect(stores.settings.getState()).toMatchObject({
    firstOpenedAt: toTimestamp('2027-03-02T10:00'),
    lastOpenedAt: toTimestamp('2027-03-02T18:00'),
  });
});

test('a week in the foreground is not an absence', async () => {
  advanceOneWeek(await renderApp(buildHabitRecords('xxx')));

  await resumeAppAt('2027-03-09T11:00');

  expect(screen.queryByText('Welcome back')).toBeNull();
});

test('a week running in the background is an absence', async () => {
  const runtime = await renderApp(buildHabitRecords('xxx'));
  await setAppState('background');
  advanceOneWeek(runtime);

  await setAppState('active');

  expect(screen.getByText('Welcome back')).toBeOnTheScreen();
});

test('a launch in the background is not recorded', async () => {
  AppState.currentState = 'background';

  const { stores } = await renderApp();

  expect(stores.settings.getValue('lastOpenedAt')).toBeNull();
});

test('a failed write shows Today without an error', async () => {
  const services = createSeededServices();
  services.storage.failWrites();

  await renderRuntime(createRuntime(services));

  expect(screen.getByText('Good morning')).toBeOnTheScreen();
  expect(screen.queryByText("Couldn't save, try again")).toBeNull();
});
