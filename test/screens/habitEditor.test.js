import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/app';
import { buildHabitRecords } from '../support/habitRecords';
import {
  enterText,
  openTrackArea,
  pickTime,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressSwitch,
} from '../support/interactions';

async function startNewHabit(name) {
  const runtime = await renderApp();
  await pressButton(/^Start a habit/);
  await enterText('Name', name);
  return runtime;
}

async function openEditor(records) {
  await renderApp(records);
  await openTrackArea('Habits');
  await pressButton(/^Walk outside,/);
  await pressButton('Edit habit');
}

test('a habit is saved with its name, icon, days and reminder', async () => {
  const { stores } = await startNewHabit(' Read a page ');
  await pressRadio('Book');
  await pressRadio('Weekends');
  await pressCheckbox('Tuesday');
  await pressSwitch(/^Reminder/);
  await pickTime(/^Reminder time/, '21:30');

  await pressButton('Save');

  expect(stores.habits.getAll()).toMatchObject([
    {
      name: 'Read a page',
      icon: 'book',
      days: [0, 2, 6],
      reminderTime: '21:30',
    },
  ]);
});

test.each([
  ['a blank name', ' ', 'Give it a name to save it.'],
  ['201 characters', 'a'.repeat(201), 'Keep it to 200 characters or fewer.'],
])('saving %s shows an error', async (_, name, expected) => {
  await startNewHabit(name);

  await pressButton('Save');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a habit needs at least one day', async () => {
  await startNewHabit('Stretch');
  await pressRadio('Weekends');
  await pressCheckbox('Saturday');
  await pressCheckbox('Sunday');

  await pressButton('Save');

  expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
});

test('a retry after a failed write saves the kept input once', async () => {
  const { stores, services } = await startNewHabit('Stretch');
  services.storage.failWrites();
  await pressButton('Save');
  services.storage.allowWrites();

  await pressButton('Save');

  expect(stores.habits.getAll()).toMatchObject([{ name: 'Stretch' }]);
});

test('changing a Monday, Wednesday and Friday habit to daily keeps its streak', async () => {
  await openEditor(buildHabitRecords('x.x.x..x.x.x..x.', { days: [1, 3, 5] }));
  await pressRadio('Every day');

  await pressButton('Save');

  expect(screen.getByText('Every day')).toBeOnTheScreen();
  expect(screen.getByText('7 days')).toBeOnTheScreen();
});

test('an unknown icon key shows the default icon', async () => {
  await openEditor(buildHabitRecords('x', { icon: 'constructor' }));

  expect(screen.getByRole('radio', { name: 'Seedling' })).toBeChecked();
});
