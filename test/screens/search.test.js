import { screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../support/app';
import {
  buildBrainDumpItem,
  buildJournalEntry,
  buildMoodEntry,
  buildTask,
} from '../support/builders';
import { toTimestamp } from '../support/clock';
import {
  enterText,
  listControlNames,
  openTab,
  openTrackArea,
  pressButton,
} from '../support/interactions';

const SEARCH_DURATION_MS = 500;

async function runSearch(query, collections) {
  const runtime = await renderApp(collections);
  await openTab('Tasks');
  await pressButton('Search');
  await enterText('Search text', query);
  await advanceTime(SEARCH_DURATION_MS);
  return runtime;
}

test('results of all four sources are listed newest first', async () => {
  await runSearch('CAFE', {
    tasks: [buildTask({ title: 'Book the café' }), buildTask()],
    brainDumpItems: [
      buildBrainDumpItem({
        text: 'Open a cafe',
        createdAt: toTimestamp('2026-06-10T12:00'),
      }),
    ],
    journalEntries: [
      buildJournalEntry({
        body: 'Café morning',
        createdAt: toTimestamp('2027-02-10T12:00'),
      }),
    ],
    moodEntries: [buildMoodEntry({ note: 'Loud café', date: '2027-02-20' })],
  });

  expect(listControlNames('button', /caf/i)).toEqual([
    'Loud café, Mood note · February 20',
    'Café morning, Journal · February 10',
    'Book the café, Task · January 4',
    'Open a cafe, Thought · June 10, 2026',
  ]);
});

test('results stay in order where the local and UTC months differ', async () => {
  setTimeZone('America/New_York');

  await runSearch('tea', {
    journalEntries: [
      buildJournalEntry({
        body: 'Early tea',
        createdAt: toTimestamp('2027-01-31T20:00'),
      }),
    ],
    moodEntries: [
      buildMoodEntry({
        note: 'Late tea',
        date: '2027-01-31',
        at: toTimestamp('2027-01-31T22:00'),
      }),
    ],
  });

  expect(listControlNames('button', /tea/)).toEqual([
    'Late tea, Mood note · January 31',
    'Early tea, Journal · January 31',
  ]);
});

test('a mood note keeps its logged date in another time zone', async () => {
  setTimeZone('Asia/Tokyo');

  await runSearch('tea', {
    moodEntries: [
      buildMoodEntry({
        note: 'Tea',
        date: '2027-02-05',
        at: '2027-02-05T20:00:00-05:00',
      }),
    ],
  });

  expect(screen.getByText('Mood note · February 5')).toBeOnTheScreen();
});

test('Undo returns a deleted task to the results', async () => {
  await runSearch('dentist', { tasks: [buildTask()] });
  await pressButton(/^Call the dentist/);
  await pressButton('Delete task');
  await advanceTime(SEARCH_DURATION_MS);

  await pressButton('Undo');
  await advanceTime(SEARCH_DURATION_MS);

  expect(screen.getByText('Call the dentist')).toBeOnTheScreen();
});

test('a query without matches shows the empty state', async () => {
  await runSearch('zebra', { tasks: [buildTask()] });

  expect(screen.getByText('Nothing matches')).toBeOnTheScreen();
});

test('a result shows an edit made from it', async () => {
  await runSearch('dentist', { tasks: [buildTask()] });
  await pressButton(/^Call the dentist/);
  await enterText('Title', 'Email the dentist');

  await pressButton('Save');
  await advanceTime(SEARCH_DURATION_MS);

  expect(screen.getByText('Email the dentist')).toBeOnTheScreen();
});

test('a thought can be triaged from its result', async () => {
  const { stores } = await runSearch('pottery', {
    brainDumpItems: [buildBrainDumpItem()],
  });
  await pressButton(/^Pottery class/);

  await pressButton('To task');

  expect(stores.tasks.getAll()).toMatchObject([{ title: 'Pottery class' }]);
});

test.each(['Brain Dump', 'Journal'])('%s opens Search', async area => {
  await renderApp();
  await openTrackArea(area);

  await pressButton('Search');

  expect(screen.getByLabelText('Search text')).toBeOnTheScreen();
});
