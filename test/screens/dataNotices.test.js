import { screen } from '@testing-library/react-native';
import { renderApp, renderRuntime, restartApp } from '../support/app';
import { createFixtureRuntime } from '../support/backups';
import { buildSleepLog, buildTask } from '../support/builders';
import { toTimestamp } from '../support/clock';
import { pressButton } from '../support/interactions';

describe('the unreadable-data notice', () => {
  const TITLE = "Some data couldn't be read";

  function renderWithUnreadableMoods() {
    return renderRuntime(
      createFixtureRuntime({ 'g1/moodEntries/2027-03': '[{"id":' }),
    );
  }

  test('appears beside the readable data', async () => {
    await renderWithUnreadableMoods();

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
    expect(screen.getByText('Morning routine')).toBeOnTheScreen();
  });

  test('stays dismissed after a restart', async () => {
    const runtime = await renderWithUnreadableMoods();

    await pressButton('Got it');
    await restartApp(runtime);

    expect(screen.queryByText(TITLE)).toBeNull();
  });

  test('returns for another unreadable value', async () => {
    const runtime = await renderWithUnreadableMoods();
    await pressButton('Got it');

    runtime.services.storage.set('g1/tasks/open', '[');
    await restartApp(runtime);

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  test('remains in Settings after it is dismissed', async () => {
    await renderWithUnreadableMoods();
    await pressButton('Got it');

    await pressButton('Settings');

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });
});

describe('the backup hint', () => {
  const TITLE = 'Keep a spare copy?';

  function renderWithHistory(firstOpenedDate, lastExportedDate) {
    return renderApp({
      tasks: [buildTask()],
      settings: {
        firstOpenedAt: toTimestamp(`${firstOpenedDate}T12:00`),
        lastExportedAt:
          lastExportedDate && toTimestamp(`${lastExportedDate}T12:00`),
      },
    });
  }

  test.each([
    ['2027-02-01', null, 0],
    ['2027-01-31', null, 1],
    ['2026-06-01', '2027-02-01', 0],
    ['2026-06-01', '2027-01-31', 1],
  ])(
    'first use on %s and last export on %s show %i',
    async (firstOpenedDate, lastExportedDate, expectedCount) => {
      await renderWithHistory(firstOpenedDate, lastExportedDate);

      expect(screen.queryAllByText(TITLE)).toHaveLength(expectedCount);
    },
  );

  test('stays dismissed', async () => {
    const runtime = await renderWithHistory('2027-01-01');

    await pressButton('No thanks');
    await restartApp(runtime, '2027-06-01T10:00');

    expect(screen.queryByText(TITLE)).toBeNull();
  });

  test('disappears after a confirmed export', async () => {
    await renderWithHistory('2027-01-01');

    await pressButton('Export all data');
    await pressButton('Export');
    await pressButton("Yes, it's saved");

    expect(screen.queryByText(TITLE)).toBeNull();
  });
});

describe('the restore offer', () => {
  test('opens Restore from an empty Today', async () => {
    await renderApp();

    await pressButton('Restore from a file');

    expect(
      screen.getByRole('button', { name: 'Choose a file' }),
    ).toBeOnTheScreen();
  });

  test('is absent once any record exists', async () => {
    await renderApp({ sleepLogs: [buildSleepLog()] });

    expect(screen.queryByText('Restore from a file')).toBeNull();
  });
});
