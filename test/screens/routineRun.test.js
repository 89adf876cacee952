import { screen } from '@testing-library/react-native';
import { renderApp, resumeAppAt } from '../support/app';
import { buildRoutine } from '../support/builders';
import {
  openTrackArea,
  pressButton,
  pressCheckbox,
} from '../support/interactions';
import { ALL_STEP_IDS, buildMorningRoutineData } from '../support/routines';

async function renderRunScreen(...runFields) {
  const runtime = await renderApp(buildMorningRoutineData(...runFields));
  await pressButton(/^Morning routine/);
  return runtime;
}

function getStepCheckbox(name) {
  return screen.getByRole('checkbox', { name });
}

test('Today has no Routines section on a day without one', async () => {
  await renderApp({ routines: [buildRoutine({ days: [0, 6] })] });

  expect(screen.queryByText('Routines')).toBeNull();
});

test('the first unchecked step is repeated above the list', async () => {
  await renderRunScreen({ checkedStepIds: ['water', 'bag'] });

  expect(screen.getAllByText('Open the curtains')).toHaveLength(2);
});

test('Today shows the progress and the next step after a check', async () => {
  await renderRunScreen();
  await pressCheckbox('Drink water');

  await pressButton('Back');

  expect(
    screen.getByRole('button', {
      name: 'Morning routine, Next: Open the curtains, 1/3 steps',
    }),
  ).toBeOnTheScreen();
});

test('unchecking a step leaves the done state', async () => {
  await renderRunScreen({ checkedStepIds: ALL_STEP_IDS });

  await pressCheckbox('Pack my bag');

  expect(screen.queryByText('All done')).toBeNull();
  expect(screen.getByText('Next up')).toBeOnTheScreen();
});

test('Back to Today opens Today from the routine list', async () => {
  await renderApp(buildMorningRoutineData({ checkedStepIds: ALL_STEP_IDS }));
  await openTrackArea('Routines');
  await pressButton('Morning routine, Done today');

  await pressButton('Back to Today');

  expect(screen.getByText('Good morning')).toBeOnTheScreen();
});

test('a started run keeps its date after midnight', async () => {
  const { stores } = await renderRunScreen({ checkedStepIds: ['water'] });
  await resumeAppAt('2027-03-03T00:10');

  await pressCheckbox('Pack my bag');

  expect(stores.routineRuns.getAll()).toMatchObject([
    { date: '2027-03-02', checkedStepIds: ['water', 'bag'] },
  ]);
});

test('a run with no check follows the date change', async () => {
  const { stores } = await renderRunScreen();
  await resumeAppAt('2027-03-03T00:10');

  await pressCheckbox('Pack my bag');

  expect(stores.routineRuns.getAll()).toMatchObject([{ date: '2027-03-03' }]);
});

test("Show today replaces yesterday's run", async () => {
  await renderRunScreen({ checkedStepIds: ['water'] });
  await resumeAppAt('2027-03-03T07:00');

  await pressButton('Show today');

  expect(getStepCheckbox('Drink water')).not.toBeChecked();
});

test('reopening the routine after midnight starts a new run', async () => {
  await renderRunScreen({ checkedStepIds: ['water'] });
  await resumeAppAt('2027-03-03T07:00');

  await pressButton('Back');
  await pressButton('Morning routine, 3 steps');

  expect(getStepCheckbox('Drink water')).not.toBeChecked();
});

test('a failed write leaves the step unchecked', async () => {
  const { services } = await renderRunScreen();
  services.storage.failWrites();

  await pressCheckbox('Drink water');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(getStepCheckbox('Drink water')).not.toBeChecked();
});

test('a routine without steps offers to add some', async () => {
  await renderApp({ routines: [buildRoutine()] });
  await pressButton(/^Morning routine/);

  await pressButton('Add steps');

  expect(screen.getByText('Edit routine')).toBeOnTheScreen();
});
