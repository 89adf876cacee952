import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/app';
import { buildMoodEntry } from '../support/builders';
import { setNow, toTimestamp } from '../support/clock';
import {
  enterText,
  pickTime,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '../support/interactions';

async function openEntry(overrides) {
  const runtime = await renderApp({ moodEntries: [buildMoodEntry(overrides)] });
  await pressButton(/^Latest: /);
  return runtime;
}

async function openNewEntry() {
  const runtime = await renderApp();
  await pressButton('Mood history');
  await pressButton('New check-in');
  return runtime;
}

test('"Add details" edits the check-in that was just saved', async () => {
  const { stores } = await renderApp();
  setNow('2027-03-02T10:00:45');
  await pressButton('Low');
  await pressButton('Add details');
  await pressCheckbox('Tired');
  await enterText('Note', 'Short night');

  await pressButton('Save');

  expect(stores.moodEntries.getAll()).toMatchObject([
    { score: 2, emotions: ['Tired'], note: 'Short night' },
  ]);
});

test('an emotion outside the built-in list survives an edit', async () => {
  const { stores } = await openEntry({ emotions: ['Wistful'] });
  await pressCheckbox('Calm');

  await pressButton('Save');

  expect(stores.moodEntries.getAll()).toMatchObject([
    { emotions: ['Wistful', 'Calm'] },
  ]);
});

test('an emotion outside the built-in list keeps its chip when deselected', async () => {
  await openEntry({ emotions: ['Wistful'] });

  await pressCheckbox('Wistful');

  expect(screen.getByRole('checkbox', { name: 'Wistful' })).not.toBeChecked();
});

test('a check-in moves to a day in another month', async () => {
  const { stores } = await openEntry();
  await pressButton(/^Day,/);
  await pressButton('Previous month');
  await pressRadio('Sunday, February 28');

  await pressButton('Save');

  expect(stores.moodEntries.getAll()).toMatchObject([
    { date: '2027-02-28', at: toTimestamp('2027-02-28T09:00') },
  ]);
});

test('a check-in is added for an earlier day and time', async () => {
  const { stores } = await openNewEntry();
  await pressRadio('Okay');
  await pressButton(/^Day,/);
  await pressRadio('Monday, March 1');
  await pickTime(/^Time,/, '21:15');

  await pressButton('Save');

  expect(stores.moodEntries.getAll()).toMatchObject([
    { score: 3, date: '2027-03-01', at: toTimestamp('2027-03-01T21:15') },
  ]);
});

test('a new check-in needs a score', async () => {
  await openNewEntry();

  await pressButton('Save');

  expect(screen.getByText('Pick a face to save it.')).toBeOnTheScreen();
});

test('a future time is refused', async () => {
  await openEntry();
  await pickTime(/^Time,/, '10:01');

  await pressButton('Save');

  expect(
    screen.getByText('That time is still ahead. Pick an earlier one.'),
  ).toBeOnTheScreen();
});

test('a failed write keeps the editor open with its note', async () => {
  const { services } = await openEntry();
  await enterText('Note', 'Short night');
  services.storage.failWrites();

  await pressButton('Save');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Short night');
});

test('Undo restores a deleted check-in', async () => {
  const { stores } = await openEntry({ note: 'Short night' });
  await pressButton('Delete check-in');
  expect(stores.moodEntries.getAll()).toEqual([]);

  await pressButton('Undo');

  expect(stores.moodEntries.getAll()).toMatchObject([{ note: 'Short night' }]);
});
