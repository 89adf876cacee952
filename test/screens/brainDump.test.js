import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/app';
import { buildBrainDumpItem } from '../support/builders';
import {
  enterText,
  openTrackArea,
  pressButton,
  pressRadio,
} from '../support/interactions';

async function openBrainDump(brainDumpItems = [buildBrainDumpItem()]) {
  const runtime = await renderApp({ brainDumpItems });
  await openTrackArea('Brain Dump');
  return runtime;
}

test('consecutive thoughts are saved as separate items', async () => {
  const { stores } = await openBrainDump([]);

  for (const text of ['First', 'Second']) {
    await enterText('New thought', text);
    await pressButton('Save');
  }

  expect(stores.brainDumpItems.getAll()).toMatchObject([
    { text: 'First' },
    { text: 'Second' },
  ]);
});

test('an archived thought is labelled under Sorted', async () => {
  await openBrainDump();

  await pressButton('Archive');
  await pressRadio('Sorted');

  expect(screen.getByText('Archived')).toBeOnTheScreen();
});

test('Restore returns an archived thought to the inbox', async () => {
  await openBrainDump([buildBrainDumpItem({ state: 'archived' })]);
  await pressRadio('Sorted');

  await pressButton('Restore');
  await pressRadio('Inbox');

  expect(screen.getByText('Pottery class')).toBeOnTheScreen();
});

test('To journal creates an entry with the text', async () => {
  const { stores } = await openBrainDump();

  await pressButton('To journal');

  expect(stores.journalEntries.getAll()).toMatchObject([
    { body: 'Pottery class' },
  ]);
});

test('Delete removes the thought', async () => {
  const { stores } = await openBrainDump();

  await pressButton('Delete');

  expect(stores.brainDumpItems.getAll()).toEqual([]);
});

test('Undo restores a deleted thought', async () => {
  await openBrainDump();
  await pressButton('Delete');

  await pressButton('Undo');

  expect(screen.getByText('Pottery class')).toBeOnTheScreen();
});

test.each(['Delete', 'Archive', 'To task', 'To journal'])(
  'a double tap on %s removes one thought from the inbox',
  async name => {
    await openBrainDump([buildBrainDumpItem(), buildBrainDumpItem()]);
    fireEvent.press(screen.getAllByRole('button', { name })[0]);

    await pressButton(name);

    expect(screen.queryAllByText('Pottery class')).toHaveLength(1);
  },
);
