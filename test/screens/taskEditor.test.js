import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../support/app';
import { buildTask } from '../support/builders';
import { toTimestamp } from '../support/clock';
import {
  enterText,
  openTab,
  pickTime,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressSwitch,
} from '../support/interactions';

async function startNewTask(title = 'Water the plants') {
  const runtime = await renderApp();
  await pressButton('Add your first task');
  await enterText('Title', title);
  return runtime;
}

test.each([
  ['   ', 'Give it a title to save it.'],
  ['a'.repeat(201), 'Keep it to 200 characters or fewer.'],
])('invalid title %# shows its message', async (title, expected) => {
  await startNewTask(title);

  await pressButton('Save');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('two quick presses on Save create one task', async () => {
  const { stores } = await startNewTask();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  act(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(stores.tasks.getAll()).toHaveLength(1);
});

test('a failed write keeps the form open with its text', async () => {
  const { services } = await startNewTask();
  services.storage.failWrites();

  await pressButton('Save');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Water the plants');
});

test('a due date is stable across saves west of UTC', async () => {
  setTimeZone('America/Los_Angeles');
  const { stores } = await startNewTask();
  await pressRadio('Date');
  await pressRadio('Wednesday, March 10');
  await pressButton('Save');

  for (let saveCount = 0; saveCount < 3; saveCount += 1) {
    await pressButton(/^Water the plants/);
    await pressButton('Save');
  }

  expect(stores.tasks.getAll()).toMatchObject([{ dueDate: '2027-03-10' }]);
});

test('Keep editing returns to the unsaved form', async () => {
  await startNewTask();
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Water the plants');
});

test('Discard leaves without saving', async () => {
  await startNewTask();
  await pressButton('Back');

  await pressButton('Discard');

  expect(screen.getByText('Add your first task')).toBeOnTheScreen();
});

test('a reminder is scheduled at the chosen time', async () => {
  const { services } = await startNewTask();
  await pressSwitch(/^Reminder/);
  await pickTime(/^Reminder time/, '15:30');

  await pressButton('Save');
  await advanceTime(1000);

  expect(services.notifier.getPendingNotifications()).toMatchObject([
    { fireAt: toTimestamp('2027-03-02T15:30') },
  ]);
});

test('a reminder in the past is pointed out', async () => {
  await startNewTask();
  await pressSwitch(/^Reminder/);

  await pickTime(/^Reminder time/, '08:00');

  expect(screen.getByText(/That time has passed/)).toBeOnTheScreen();
});

test('the row shows step progress without blank steps', async () => {
  await startNewTask();
  for (const [index, text] of ['Fill the can', 'Pour', ' '].entries()) {
    await pressButton('Add a step');
    await enterText(`Step ${index + 1}`, text);
  }
  await pressCheckbox('Fill the can');

  await pressButton('Save');
  await openTab('Tasks');

  expect(screen.getByText('1 of 2 steps')).toBeOnTheScreen();
});

test('completing a weekly task lists the next one', async () => {
  await startNewTask();
  await pressButton('Repeat, Never');
  await pressRadio('Weekly');
  await pressButton('Save');
  await openTab('Tasks');

  await pressCheckbox('Water the plants');

  expect(screen.getByText('March 9 · Repeats weekly')).toBeOnTheScreen();
});

test('a repeating task without a date is refused', async () => {
  await startNewTask();
  await pressButton('Repeat, Never');
  await pressRadio('Daily');
  await pressRadio('None');

  await pressButton('Save');

  expect(screen.getByText('A repeating task needs a date.')).toBeOnTheScreen();
});

test('Delete task removes it without asking about unsaved changes', async () => {
  await renderApp({ tasks: [buildTask()] });
  await pressButton('Call the dentist');
  await enterText('Notes', 'Edited');

  await pressButton('Delete task');

  expect(screen.getByText('Add your first task')).toBeOnTheScreen();
});

test('Focus saves the changes and opens the timer', async () => {
  const { stores } = await renderApp({ tasks: [buildTask()] });
  await pressButton('Call the dentist');
  await enterText('Notes', 'Edited');

  await pressButton('Focus');

  expect(stores.tasks.getAll()).toMatchObject([{ notes: 'Edited' }]);
  expect(screen.getByText('25:00')).toBeOnTheScreen();
});

test('Mark as done saves the changes and completes the task', async () => {
  const { stores } = await renderApp({ tasks: [buildTask()] });
  await pressButton('Call the dentist');
  await enterText('Notes', 'Edited');

  await pressButton('Mark as done');

  expect(stores.tasks.getAll()).toMatchObject([
    { notes: 'Edited', status: 'done' },
  ]);
});

test('a reminder that has already fired is not pointed out', async () => {
  const reminderAt = toTimestamp('2027-03-02T09:59');
  await renderApp({ tasks: [buildTask({ reminderAt })] });

  await pressButton('Call the dentist');

  expect(screen.queryByText(/That time has passed/)).toBeNull();
});
