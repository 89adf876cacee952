import { screen } from '@testing-library/react-native';
import { advanceTime, renderApp, renderRuntime } from '../support/app';
import {
  buildBackupText,
  buildMoodBatch,
  createFixtureRuntime,
} from '../support/backups';
import { buildTask } from '../support/builders';
import { toTimestamp } from '../support/clock';
import { listControlNames, pressButton } from '../support/interactions';
import { createTestRuntime } from '../support/runtime';
import { chooseBackupFile } from '../support/settingsInteractions';

async function previewFile(text = buildBackupText(), fileOverrides) {
  const runtime = await renderApp({
    tasks: [buildTask({ title: 'Buy stamps' })],
  });
  await chooseBackupFile(runtime, text, fileOverrides);
  return runtime;
}

function buildLongBackupText() {
  return buildBackupText({
    moodEntries: ['2026-01-10', '2026-02-10', '2026-03-10'].flatMap(
      buildMoodBatch,
    ),
  });
}

test('the preview shows the date of the file and its counts', async () => {
  await previewFile(
    JSON.stringify({
      app: 'amble',
      schemaVersion: 1,
      exportedAt: toTimestamp('2027-02-14T20:00'),
      tasks: [buildTask(), buildTask()],
    }),
  );

  expect(screen.getByText('February 14, 2027')).toBeOnTheScreen();
  expect(screen.getByText('Tasks')).toBeOnTheScreen();
  expect(screen.getByText('2')).toBeOnTheScreen();
});

test('leaving the preview changes nothing', async () => {
  const { stores } = await previewFile();

  await pressButton('Back');

  expect(stores.tasks.getAll()).toMatchObject([{ title: 'Buy stamps' }]);
});

test('the preview exports the current data', async () => {
  const { services } = await previewFile();

  await pressButton('Export current data first');
  await pressButton('Export');

  expect(services.fileSystem.getSharedFiles()[0].text).toContain('Buy stamps');
});

test('the preview offers an export when only unreadable data would be replaced', async () => {
  const runtime = createTestRuntime();
  runtime.stores.quarantine.addValue({ key: 'tasks/open', text: '[{' });

  await chooseBackupFile(await renderRuntime(runtime), buildBackupText());

  expect(screen.getByText('Export current data first')).toBeOnTheScreen();
});

test('cancelling the picker keeps the preview', async () => {
  const { services } = await previewFile();
  jest.spyOn(services.fileSystem, 'pickFile').mockResolvedValue(null);

  await pressButton('Change file');

  expect(screen.getByText('In this file')).toBeOnTheScreen();
});

test('Replace my data ends on Today with the restored records', async () => {
  await previewFile();

  await pressButton('Replace my data');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  expect(screen.getByText('Morning routine')).toBeOnTheScreen();
  expect(screen.queryByText('Buy stamps')).toBeNull();
});

test('a failed write says that nothing was replaced', async () => {
  const { services } = await previewFile();
  services.storage.failWrites();

  await pressButton('Replace my data');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByText(/^Nothing was replaced/)).toBeOnTheScreen();
});

test('a failed write can be tried again', async () => {
  const { services } = await previewFile();
  services.storage.failWrites();
  await pressButton('Replace my data');
  services.storage.allowWrites();

  await pressButton('Replace my data');

  expect(screen.getByText('Morning routine')).toBeOnTheScreen();
});

test('a refused file shows its cause', async () => {
  await previewFile('');

  expect(screen.getByText('This file is empty.')).toBeOnTheScreen();
  expect(screen.queryByText('Replace my data')).toBeNull();
});

test('a file that cannot be read is reported', async () => {
  await previewFile('', { readText: () => Promise.reject(new Error('EIO')) });

  expect(screen.getByText(/^This file couldn't be opened/)).toBeOnTheScreen();
});

test('a long validation shows its progress', async () => {
  await previewFile(buildLongBackupText());

  expect(
    screen.getByRole('progressbar', { name: 'Checking the file' }),
  ).toBeOnTheScreen();
});

test('a long write shows its progress and no control', async () => {
  await previewFile(buildLongBackupText());
  await advanceTime(100);

  await pressButton('Replace my data');

  expect(
    screen.getByRole('progressbar', { name: 'Restoring your data' }),
  ).toBeOnTheScreen();
  expect(listControlNames('button')).toEqual([]);
});

test('a launch removes the generation of an interrupted restore', async () => {
  const { services } = await renderRuntime(
    createFixtureRuntime({ 'g2/tasks/open': '[]' }),
  );

  expect(services.storage.get('g2/tasks/open')).toBeUndefined();
});
