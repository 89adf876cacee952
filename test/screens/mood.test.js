import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { listDatesEndingOn } from '../../src/utils/dateKeys';
import { renderApp, restartApp, resumeAppAt } from '../support/app';
import { buildMoodEntry } from '../support/builders';
import { countChartMarks } from '../support/charts';
import {
  enterText,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '../support/interactions';

async function openMoodScreen(options) {
  const runtime = await renderApp(options);
  await pressButton('Mood history');
  return runtime;
}

async function startCheckIn() {
  const runtime = await openMoodScreen();
  await pressRadio('Good');
  return runtime;
}

async function enterUnsavedNote(note) {
  const runtime = await startCheckIn();
  runtime.services.storage.failWrites();
  await enterText('Note', note);
  return runtime;
}

describe('Today', () => {
  test('one press on a face shows it as the latest mood', async () => {
    await renderApp();

    await pressButton('Great');

    expect(screen.getByText('Latest: Great at 10:00 AM')).toBeOnTheScreen();
  });

  test('a double tap saves one check-in', async () => {
    const { stores } = await renderApp();

    await pressButton('Great');
    await pressButton('Great');

    expect(stores.moodEntries.getAll()).toHaveLength(1);
  });

  test('the same score a minute later is another check-in', async () => {
    const { stores } = await renderApp();
    await pressButton('Great');
    await resumeAppAt('2027-03-02T10:01');

    await pressButton('Great');

    expect(stores.moodEntries.getAll()).toHaveLength(2);
  });

  test('an unused section is gone with the first-run hints', async () => {
    await renderApp({ settings: { setupHintsDismissed: true } });

    expect(screen.queryByRole('heading', { name: 'Mood' })).toBeNull();
  });

  test('a used section outlasts the first-run hints', async () => {
    await renderApp({
      settings: { setupHintsDismissed: true },
      moodEntries: [buildMoodEntry({ date: '2027-01-09' })],
    });

    expect(screen.getByText('Latest: Good on Jan 9')).toBeOnTheScreen();
  });
});

describe('check-in', () => {
  test('a second face corrects the open check-in', async () => {
    const { stores } = await startCheckIn();

    await pressRadio('Low');

    expect(stores.moodEntries.getAll()).toMatchObject([{ score: 2 }]);
  });

  test.each([
    ['Done', () => pressButton('Done')],
    ['10 minutes', () => resumeAppAt('2027-03-02T10:10')],
  ])('after %s a face starts a new check-in', async (_, endCheckIn) => {
    const { stores } = await startCheckIn();
    await endCheckIn();

    await pressRadio('Low');

    expect(stores.moodEntries.getAll()).toMatchObject([
      { score: 4 },
      { score: 2 },
    ]);
  });

  test('emotions are saved as they are pressed', async () => {
    const { stores } = await startCheckIn();

    await pressCheckbox('Calm');
    await pressButton('More emotions');
    await pressCheckbox('Lonely');

    expect(stores.moodEntries.getAll()).toMatchObject([
      { emotions: ['Calm', 'Lonely'] },
    ]);
  });

  test('a note survives a process kill right after typing', async () => {
    const runtime = await startCheckIn();
    await enterText('Note', 'Sun on the way to wo');

    await restartApp(runtime);
    await pressButton('Mood history');

    expect(screen.getByText(/Sun on the way to wo$/)).toBeOnTheScreen();
  });

  test('a note whose write failed stays open after Done', async () => {
    await enterUnsavedNote('Long day');

    await pressButton('Done');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Long day');
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  });

  test('Done retries a note whose write failed', async () => {
    const { stores, services } = await enterUnsavedNote('Long day');
    services.storage.allowWrites();

    await pressButton('Done');

    expect(stores.moodEntries.getAll()).toMatchObject([{ note: 'Long day' }]);
  });

  test('Back asks before an unsaved note is discarded', async () => {
    await enterUnsavedNote('Long day');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a note over the limit is refused and stays whole', async () => {
    await startCheckIn();

    await enterText('Note', 'a'.repeat(50_001));

    expect(
      screen.getByText('Keep it to 50,000 characters or fewer.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Note').props.value).toHaveLength(50_001);
  });

  test('deleting the open check-in closes its details', async () => {
    await startCheckIn();
    await pressButton(/^Good, Today/);

    await pressButton('Delete check-in');

    expect(screen.getByRole('radio', { name: 'Good' })).not.toBeChecked();
    expect(screen.queryByLabelText('Note')).toBeNull();
  });
});

describe('history', () => {
  test.each([
    { period: '7 days', entryCount: 2 },
    { period: '30 days', entryCount: 3 },
  ])('$period covers $entryCount check-ins', async ({ period, entryCount }) => {
    await openMoodScreen({
      moodEntries: ['2027-01-31', '2027-02-01', '2027-02-24', '2027-03-02'].map(
        date => buildMoodEntry({ date, emotions: ['Calm'] }),
      ),
    });

    await pressRadio(period);

    expect(countChartMarks('Mood')).toBe(entryCount);
    expect(screen.getByText(`${entryCount} times`)).toBeOnTheScreen();
  });

  test('a week without check-ins has an empty chart', async () => {
    await openMoodScreen({
      moodEntries: [buildMoodEntry({ date: '2027-01-09' })],
    });

    expect(countChartMarks('Mood')).toBe(0);
    expect(screen.getByText('No check-ins')).toBeOnTheScreen();
  });

  test('a row gives screen readers only an excerpt of a long note', async () => {
    await openMoodScreen({
      moodEntries: [buildMoodEntry({ note: 'a'.repeat(50_000) })],
    });

    expect(
      screen.getByRole('button', { name: /\sa{240}…$/ }),
    ).toBeOnTheScreen();
  });

  test('older months load at the end of the list', async () => {
    await openMoodScreen({
      moodEntries: listDatesEndingOn('2027-03-02', 31).map(date =>
        buildMoodEntry({ date }),
      ),
    });
    const list = screen.UNSAFE_getByType(FlatList);
    expect(list.props.data.at(-1).record.date).toBe('2027-02-01');

    fireEvent(list, 'endReached');

    expect(list.props.data.at(-1).record.date).toBe('2027-01-31');
  });
});
