import { screen } from '@testing-library/react-native';
import { createRuntime } from '../../src/createRuntime';
import { createFakeServices } from '../fakes/createFakeServices';
import { renderApp, renderRuntime } from '../support/app';
import {
  enterText,
  listControlNames,
  openTab,
  openTrackArea,
  pressButton,
  pressRadio,
} from '../support/interactions';

test('check 1: a fresh install opens on an empty Today with hints', async () => {
  await renderRuntime(createRuntime(createFakeServices()));
  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();

  await pressButton('Continue');
  await pressButton('Not now');

  expect(screen.getByText('Add your first task')).toBeOnTheScreen();
  expect(screen.getByText('Start a habit')).toBeOnTheScreen();
  expect(listControlNames('checkbox')).toEqual([]);
});

test('check 2: a captured thought is triaged to an open task', async () => {
  await renderApp();
  await openTab('Tasks');
  await pressButton('Quick Capture');
  await enterText('Your thought', 'call dentist');
  await pressButton('Save');

  await openTrackArea('Brain Dump');
  expect(screen.getByText('call dentist')).toBeOnTheScreen();

  await pressButton('To task');
  await pressRadio('Sorted');
  expect(screen.getByText('Converted')).toBeOnTheScreen();

  await pressButton('Back');
  await openTab('Tasks');
  expect(
    screen.getByRole('checkbox', { name: 'call dentist' }),
  ).not.toBeChecked();
});

test('check 3: medium energy suggests only low and medium tasks', async () => {
  await renderApp();
  for (const energy of ['Low', 'Medium', 'High']) {
    await pressButton('Quick Capture');
    await pressRadio('Task');
    await enterText('Task title', `${energy} task`);
    await pressRadio(energy);
    await pressButton('Save');
  }

  await pressRadio('Medium');

  expect(listControlNames('checkbox')).toEqual(['Low task', 'Medium task']);
});
