import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/app';
import { toTimestamp } from '../support/clock';
import {
  openTrackArea,
  pressButton,
  pressCheckbox,
} from '../support/interactions';

test('check 7: checking all three steps completes the run and shows the done state', async () => {
  const { stores } = await renderApp();
  await openTrackArea('Routines');
  await pressButton('Add a routine');
  await pressButton('Remove step 4');
  await pressButton('Save');
  await pressButton('Morning routine, Every day · 3 steps');

  await pressCheckbox('Drink a glass of water');
  await pressCheckbox('Open the curtains');
  await pressCheckbox('Eat something');

  expect(stores.routineRuns.getAll()).toMatchObject([
    { date: '2027-03-02', completedAt: toTimestamp('2027-03-02T10:00') },
  ]);
  expect(screen.getByText('All done')).toBeOnTheScreen();
});
