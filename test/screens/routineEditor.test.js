import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/app';
import {
  enterText,
  listControlNames,
  openTrackArea,
  performAccessibilityAction,
  pickTime,
  pressButton,
  pressRadio,
  pressSwitch,
} from '../support/interactions';
import { buildMorningRoutineData } from '../support/routines';

async function renderEditor() {
  const runtime = await renderApp(buildMorningRoutineData());
  await pressButton(/^Morning routine/);
  await pressButton('Edit routine');
  return runtime;
}

/** Saves and returns the steps that the run screen then lists. */
async function saveAndListSteps() {
  await pressButton('Save');
  return listControlNames('checkbox');
}

function getHandle(stepNumber) {
  return screen.getByRole('button', { name: `Reorder step ${stepNumber}` });
}

test('a starter routine is saved as it is and listed under its kind', async () => {
  await renderApp();
  await openTrackArea('Routines');
  await pressButton(/^Start work/);

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Work' })).toBeOnTheScreen();
  expect(listControlNames('button', /^Start work/)).toEqual([
    'Start work, Every day · 4 steps',
  ]);
});

test('choosing a kind for a new routine shows its starter steps', async () => {
  await renderApp();
  await pressButton(/^Set up a routine/);

  await pressRadio('Wind-down');

  expect(screen.getByLabelText('Step 1')).toHaveDisplayValue('Dim the lights');
});

test('the name, kind, days and reminder are saved', async () => {
  const { stores } = await renderEditor();
  await enterText('Name', 'School run');
  await pressRadio('Custom');
  await pressRadio('Weekdays');
  await pressSwitch(/^Reminder/);
  await pickTime(/^Reminder time/, '07:45');

  await pressButton('Save');

  expect(stores.routines.getAll()).toEqual([
    {
      id: 'morning',
      name: 'School run',
      kind: 'custom',
      days: [1, 2, 3, 4, 5],
      reminderTime: '07:45',
    },
  ]);
});

test('steps are renamed, removed and added', async () => {
  await renderEditor();

  await enterText('Step 1', 'Make tea');
  await pressButton('Remove step 2');
  await pressButton('Add a step');
  await enterText('Step 3', 'Find my keys');

  expect(await saveAndListSteps()).toEqual([
    'Make tea',
    'Pack my bag',
    'Find my keys',
  ]);
});

test('a blank step is dropped', async () => {
  await renderEditor();

  await enterText('Step 2', '  ');

  expect(await saveAndListSteps()).toEqual(['Drink water', 'Pack my bag']);
});

test('a screen-reader action moves a step', async () => {
  await renderEditor();

  await performAccessibilityAction(getHandle(3), 'moveUp');

  expect(await saveAndListSteps()).toEqual([
    'Drink water',
    'Pack my bag',
    'Open the curtains',
  ]);
});

test('the first step cannot move up', async () => {
  await renderEditor();

  expect(getHandle(1)).toHaveProp('accessibilityActions', [
    { name: 'moveDown', label: 'Move down' },
  ]);
});

test('a tap on a handle moves a step without a drag', async () => {
  await renderEditor();

  await pressButton('Reorder step 1');
  await pressButton('Move down');

  expect(await saveAndListSteps()).toEqual([
    'Open the curtains',
    'Drink water',
    'Pack my bag',
  ]);
});

test.each([
  ['Name', 'Give it a name to save it.', ' '],
  ['Step 2', 'Keep it to 200 characters or fewer.', 'a'.repeat(201)],
])('an invalid %s shows "%s"', async (label, message, text) => {
  await renderEditor();
  await enterText(label, text);

  await pressButton('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a routine needs a step', async () => {
  await renderEditor();
  for (const stepNumber of [3, 2, 1]) {
    await pressButton(`Remove step ${stepNumber}`);
  }

  await pressButton('Save');

  expect(screen.getByText('Add at least one step.')).toBeOnTheScreen();
});

test('a failed write keeps the editor open with its text', async () => {
  const { services } = await renderEditor();
  await enterText('Step 1', 'Make tea');
  services.storage.failWrites();

  await pressButton('Save');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Step 1')).toHaveDisplayValue('Make tea');
});

test('declining the delete question keeps the routine', async () => {
  const { stores } = await renderEditor();
  await pressButton('Delete routine');

  await pressButton('Cancel');

  expect(stores.routines.getAll()).toHaveLength(1);
});

test('a confirmed delete closes the editor and the run screen', async () => {
  const { stores } = await renderEditor();
  await enterText('Name', 'Unsaved name');
  await pressButton('Delete routine');

  await pressButton('Delete');

  expect(stores.routines.getAll()).toEqual([]);
  expect(screen.getByText('Good morning')).toBeOnTheScreen();
});
