import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/app';
import { buildTask } from '../support/builders';
import { toTimestamp } from '../support/clock';
import { openTab, pressButton, pressRadio } from '../support/interactions';

async function openDoneTask({ doneAt = null } = {}) {
  await renderApp({ tasks: [buildTask({ status: 'done', doneAt })] });
  await openTab('Tasks');
  await pressRadio('Done');
  await pressButton('Call the dentist');
}

test('a done task offers neither a reminder nor a repeat', async () => {
  await openDoneTask();

  expect(screen.queryAllByText(/^(Reminder|Repeat)$/)).toHaveLength(0);
});

test('a done task shows its completion date', async () => {
  await openDoneTask({ doneAt: toTimestamp('2027-03-01T18:00') });

  expect(screen.getByText('Done yesterday')).toBeOnTheScreen();
});

test('a done task without doneAt shows its status alone', async () => {
  await openDoneTask({ doneAt: null });

  expect(screen.getByText('Done')).toBeOnTheScreen();
});
