import { screen } from '@testing-library/react-native';
import { renderApp, resumeAppAt } from '../support/app';
import { buildJournalEntry } from '../support/builders';
import { toTimestamp } from '../support/clock';
import { enterText, openTab, pressButton } from '../support/interactions';

test('the Brain Dump tile counts a thought captured over it', async () => {
  await renderApp();
  await openTab('Track');
  await pressButton('Quick Capture');
  await enterText('Your thought', 'call dentist');

  await pressButton('Save');

  expect(screen.getByText('1 thought parked')).toBeOnTheScreen();
});

test('the Journal tile follows a date change', async () => {
  const createdAt = toTimestamp('2027-03-02T09:00');
  await renderApp({ journalEntries: [buildJournalEntry({ createdAt })] });
  await openTab('Track');

  await resumeAppAt('2027-03-03T08:00');

  expect(screen.getByText('Last entry yesterday')).toBeOnTheScreen();
});
