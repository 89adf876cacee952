import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  renderApp,
  restartApp,
  setAppState,
} from '../support/app';
import { buildJournalEntry } from '../support/builders';
import { toTimestamp } from '../support/clock';
import {
  enterText,
  openTrackArea,
  pressButton,
  pressRadio,
} from '../support/interactions';

async function openJournal(journalEntries = []) {
  const runtime = await renderApp({ journalEntries });
  await openTrackArea('Journal');
  return runtime;
}

async function writeEntry(buttonName, text) {
  await pressButton(buttonName);
  await enterText('Your entry', text);
}

test('an entry keeps a prompt of the chosen category', async () => {
  const { stores } = await openJournal();
  await pressRadio('Gratitude');
  await writeEntry('Write about this', 'The early bus.');

  await pressButton('Save');

  expect(stores.journalEntries.getAll()).toMatchObject([
    { body: 'The early bus.', promptId: expect.stringMatching(/^gratitude-/) },
  ]);
});

test('New saves an entry without a prompt', async () => {
  const { stores } = await openJournal();
  await writeEntry('New entry', 'Just a line.');

  await pressButton('Save');

  expect(stores.journalEntries.getAll()).toMatchObject([{ promptId: null }]);
});

test('text over the limit is refused with the limit', async () => {
  await openJournal();
  await writeEntry('New entry', 'a'.repeat(50_001));

  await pressButton('Save');

  expect(
    screen.getByText('Keep it to 50,000 characters or fewer.'),
  ).toBeOnTheScreen();
});

test('an edit changes only body and updatedAt', async () => {
  const entry = buildJournalEntry({ promptId: 'tough-1' });
  const { stores } = await openJournal([entry]);
  await writeEntry(/A slow morning/, 'Edited');

  await pressButton('Save');

  expect(stores.journalEntries.getAll()).toEqual([
    { ...entry, body: 'Edited', updatedAt: toTimestamp('2027-03-02T10:00') },
  ]);
});

test('Delete entry removes it from the list', async () => {
  await openJournal([buildJournalEntry()]);
  await pressButton(/A slow morning/);

  await pressButton('Delete entry');

  expect(screen.getByText('A blank page')).toBeOnTheScreen();
});

test('a draft survives a kill right after backgrounding', async () => {
  const runtime = await openJournal();
  await writeEntry('Write about this', 'Half a thought');
  await setAppState('background');

  await restartApp(runtime);
  await openTrackArea('Journal');
  await pressButton(/Continue your draft/);

  expect(screen.getByLabelText('Your entry')).toHaveDisplayValue(
    'Half a thought',
  );
});

test('saving another entry keeps an earlier draft', async () => {
  await openJournal();
  await writeEntry('Write about this', 'Half a thought');
  await pressButton('Back');
  await writeEntry('New entry', 'Something else');

  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: /Continue your draft/ }),
  ).toHaveAccessibleName('Half a thought, Continue your draft');
});

test('Discard draft removes the draft', async () => {
  await openJournal();
  await writeEntry('New entry', 'Half a thought');

  await pressButton('Discard draft');

  expect(screen.queryByText('Half a thought')).toBeNull();
});

test('Undo restores a discarded draft', async () => {
  await openJournal();
  await writeEntry('New entry', 'Half a thought');
  await pressButton('Discard draft');

  await pressButton('Undo');

  expect(screen.getByText('Half a thought')).toBeOnTheScreen();
});

test('an edit that is typed back to the saved text leaves no draft', async () => {
  await openJournal([buildJournalEntry({ body: 'Saved text' })]);
  await writeEntry(/Saved text/, 'Saved text!');
  await advanceTime(400);
  await enterText('Your entry', 'Saved text');

  await pressButton('Back');

  expect(screen.queryByText('Continue your edit')).toBeNull();
});

test('Undo restores a deleted entry with its unsaved edit', async () => {
  await openJournal([buildJournalEntry({ body: 'Saved text' })]);
  await writeEntry(/Saved text/, 'Unsaved edit');
  await pressButton('Delete entry');

  await pressButton('Undo');

  expect(screen.getByText('Saved text')).toBeOnTheScreen();
  expect(screen.getByText('Unsaved edit')).toBeOnTheScreen();
});

test('Undo restores a discarded draft into the reopened editor', async () => {
  await openJournal();
  await writeEntry('New entry', 'Half a thought');
  await pressButton('Discard draft');
  await pressButton('New entry');

  await pressButton('Undo');

  expect(screen.getByLabelText('Your entry')).toHaveDisplayValue(
    'Half a thought',
  );
});
