import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  renderApp,
  renderRuntime,
  resumeAppAt,
} from '../support/app';
import { buildMoodBatch, createFixtureRuntime } from '../support/backups';
import { buildTask } from '../support/builders';
import { pressButton } from '../support/interactions';
import { startExport } from '../support/settingsInteractions';

function renderWithLongHistory() {
  const dates = ['2026-01-10', '2026-02-10', '2026-03-10', '2026-04-10'];
  return renderApp({ moodEntries: dates.flatMap(buildMoodBatch) });
}

afterEach(() => console.error.mockRestore?.());

test('Export shares a file with the records', async () => {
  const { services } = await renderApp({
    tasks: [buildTask({ title: 'Buy stamps' })],
  });

  await startExport();

  const [{ text }] = services.fileSystem.getSharedFiles();
  expect(JSON.parse(text)).toMatchObject({
    app: 'amble',
    tasks: [{ title: 'Buy stamps' }],
  });
});

test.each([
  ["Yes, it's saved", 'Last exported today'],
  ['Not this time', 'Not exported yet'],
])('after "%s", Settings says "%s"', async (answer, expectedText) => {
  await renderApp();
  await startExport();

  await pressButton(answer);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a failed export can be tried again', async () => {
  const { services } = await renderApp();
  jest
    .spyOn(services.fileSystem, 'shareJson')
    .mockRejectedValueOnce(new Error('ENOSPC'));
  await startExport();

  await pressButton('Try again');

  expect(services.fileSystem.getSharedFiles()).toHaveLength(1);
});

test('a long export shows its progress', async () => {
  await renderWithLongHistory();

  await startExport();

  expect(
    screen.getByRole('progressbar', { name: 'Gathering your data' }),
  ).toBeOnTheScreen();
});

test('cancelling a long export shares nothing', async () => {
  const { services } = await renderWithLongHistory();
  await startExport();

  await pressButton('Cancel');
  await advanceTime(100);

  expect(services.fileSystem.getSharedFiles()).toEqual([]);
});

test.each([
  ['2027-03-02T10:59', ['amble-backup-2027-03-02.json']],
  ['2027-03-02T11:00', []],
])(
  'at %s the cache of an export at 10:00 holds %j',
  async (resumeTime, expectedNames) => {
    const { services } = await renderApp();
    await startExport();

    await resumeAppAt(resumeTime);

    expect(services.fileSystem.getCachedFileNames()).toEqual(expectedNames);
  },
);

test('the recovery screen exports the record that cannot be rendered', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const text = JSON.stringify({ ...buildTask(), title: {} });
  const { services } = await renderRuntime(
    createFixtureRuntime({ 'g1/tasks/open': `[${text}]` }),
  );
  expect(screen.getByText(/couldn't show that screen/)).toBeOnTheScreen();

  await pressButton('Export all data');

  const [file] = services.fileSystem.getSharedFiles();
  expect(JSON.parse(file.text).quarantinedValues).toContainEqual({
    key: 'tasks/open',
    text,
  });
});
