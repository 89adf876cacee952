import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { advanceTime, renderApp, restartApp } from '../support/app';
import { enterText, pressButton, pressRadio } from '../support/interactions';

async function enterThought(text) {
  await pressButton('Quick Capture');
  await enterText('Your thought', text);
}

test('saving a thought closes the sheet and shows a toast', async () => {
  await renderApp();
  await enterThought('call dentist');

  await pressButton('Save');

  expect(screen.queryByLabelText('Your thought')).toBeNull();
  expect(screen.getByText('Saved to Brain Dump')).toBeOnTheScreen();
});

test('a task is saved with its energy', async () => {
  const { stores } = await renderApp();
  await pressButton('Quick Capture');
  await pressRadio('Task');
  await enterText('Task title', 'Renew prescription');
  await pressRadio('Low');

  await pressButton('Save');

  expect(stores.tasks.getAll()).toMatchObject([
    { title: 'Renew prescription', energy: 'low', status: 'open' },
  ]);
});

test('one press on a face saves a mood', async () => {
  const { stores } = await renderApp();
  await pressButton('Quick Capture');
  await pressRadio('Mood');

  await pressButton('Good');

  expect(stores.moodEntries.getAll()).toMatchObject([
    { score: 4, date: '2027-03-02' },
  ]);
});

test('whitespace is not saved', async () => {
  const { stores } = await renderApp();
  await enterThought(' \n ');

  await pressButton('Save');

  expect(screen.getByText('Write something to save it.')).toBeOnTheScreen();
  expect(stores.brainDumpItems.getAll()).toEqual([]);
});

test('text carries over from Thought to Task', async () => {
  await renderApp();
  await enterThought('call dentist');

  await pressRadio('Task');

  expect(screen.getByLabelText('Task title')).toHaveDisplayValue(
    'call dentist',
  );
});

test('the sheet reopens on the last segment', async () => {
  await renderApp();
  await pressButton('Quick Capture');
  await pressRadio('Task');
  await pressButton('Close');

  await pressButton('Quick Capture');

  expect(screen.getByRole('radio', { name: 'Task' })).toBeChecked();
});

test('a draft survives dismissal', async () => {
  await renderApp();
  await enterThought('half a tho');
  await pressButton('Close');

  await pressButton('Quick Capture');

  expect(screen.getByLabelText('Your thought')).toHaveDisplayValue(
    'half a tho',
  );
});

test('a draft survives a process kill', async () => {
  const runtime = await renderApp();
  await enterThought('half a tho');
  await advanceTime(400);

  await restartApp(runtime);
  await pressButton('Quick Capture');

  expect(screen.getByLabelText('Your thought')).toHaveDisplayValue(
    'half a tho',
  );
});

test('saving clears the draft', async () => {
  const runtime = await renderApp();
  await enterThought('call dentist');
  await advanceTime(400);
  await pressButton('Save');

  await restartApp(runtime);
  await pressButton('Quick Capture');

  expect(screen.getByLabelText('Your thought')).toHaveDisplayValue('');
});

test('a failed write keeps the sheet open with its text', async () => {
  const { services } = await renderApp();
  await enterThought('call dentist');
  services.storage.failWrites();

  await pressButton('Save');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Your thought')).toHaveDisplayValue(
    'call dentist',
  );
});

test('an invalid field takes the focus', async () => {
  await renderApp();
  await pressButton('Quick Capture');
  TextInput.prototype.focus.mockClear();

  await pressButton('Save');

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});
