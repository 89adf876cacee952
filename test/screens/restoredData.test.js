import { act, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { parseBackup } from '../../src/actions/backupFileActions';
import { ROUTES, TABS } from '../../src/constants/routes';
import backupV1Minimal from '../fixtures/backup-v1-minimal.json';
import { advanceTime, renderApp } from '../support/app';
import { applyMutation, mutationArbitrary } from '../support/backupMutations';
import { buildBackupText } from '../support/backups';
import { openTab, pressButton } from '../support/interactions';
import { chooseBackupFile } from '../support/settingsInteractions';

const LIST_ROUTES = [
  ROUTES.habits,
  ROUTES.routines,
  ROUTES.mood,
  ROUTES.medications,
  ROUTES.doseHistory,
  ROUTES.brainDump,
  ROUTES.journal,
  ROUTES.sleep,
  ROUTES.focusHistory,
  ROUTES.timer,
  ROUTES.appointmentSummary,
  ROUTES.search,
  ROUTES.settings,
  ROUTES.reminders,
  ROUTES.quietHours,
];
// [route name, id parameter, collection name]
const RECORD_ROUTES = [
  [ROUTES.taskEditor, 'taskId', 'tasks'],
  [ROUTES.habitDetail, 'habitId', 'habits'],
  [ROUTES.habitEditor, 'habitId', 'habits'],
  [ROUTES.routineRun, 'routineId', 'routines'],
  [ROUTES.routineEditor, 'routineId', 'routines'],
  [ROUTES.moodEditor, 'entryId', 'moodEntries'],
  [ROUTES.medicationEditor, 'medicationId', 'medications'],
  [ROUTES.journalEditor, 'entryId', 'journalEntries'],
  [ROUTES.sleepEditor, 'entryId', 'sleepLogs'],
];
const SETTING_DEPTH = 2;
const RECORD_FIELD_DEPTH = 3;

/** Other mutations remove whole records or collections, which leaves less to render. */
function isFieldMutation({ path }) {
  return (
    path.length >= (path[0] === 'settings' ? SETTING_DEPTH : RECORD_FIELD_DEPTH)
  );
}

/** Returns the version 1 backup with every sampled field mutation that restore accepts. */
async function buildMutatedText(seed) {
  const mutations = fc
    .sample(mutationArbitrary, { seed, numRuns: 500 })
    .filter(isFieldMutation);
  let text = buildBackupText();
  for (const mutation of mutations) {
    const mutatedText = applyMutation(text, mutation);
    const [{ status }] = await Promise.allSettled([parseBackup(mutatedText)]);
    text = status === 'fulfilled' ? mutatedText : text;
  }
  return text;
}

/** Opens a route as a notification press does, then returns to Today. */
async function visitRoute({ notificationStatus }, route) {
  const todayRoute = { name: ROUTES.tabs, params: { screen: TABS.today } };
  for (const pendingRoute of [route, todayRoute]) {
    act(() => notificationStatus.setState({ pendingRoute }));
    await advanceTime(0);
  }
}

async function restoreAndVisitScreens(text) {
  const runtime = await renderApp();
  const { stores } = runtime;
  await chooseBackupFile(runtime, text);
  await pressButton('Replace my data');
  for (const tabName of Object.values(TABS)) {
    await openTab(tabName);
  }
  for (const name of LIST_ROUTES) {
    await visitRoute(stores, { name });
  }
  for (const [name, idParameter, collectionName] of RECORD_ROUTES) {
    for (const { id } of stores[collectionName].getAll()) {
      await visitRoute(stores, { name, params: { [idParameter]: id } });
    }
  }
}

beforeEach(() => {
  jest.spyOn(console, 'error');
});
afterEach(() => console.error.mockRestore());

test('every screen renders a backup without any added field', async () => {
  await restoreAndVisitScreens(JSON.stringify(backupV1Minimal));

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  expect(console.error).not.toHaveBeenCalled();
});

test.each([1, 2, 3])(
  'every screen renders the mutated backup of seed %i',
  async seed => {
    await restoreAndVisitScreens(await buildMutatedText(seed));

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
    expect(console.error).not.toHaveBeenCalled();
  },
);
