import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { parseBackup } from '../../src/actions/backupFileActions';
import backupV1Minimal from '../fixtures/backup-v1-minimal.json';
import { renderApp } from '../support/app';
import { applyMutation, mutationArbitrary } from '../support/backupMutations';
import { buildBackupText } from '../support/backups';
import { openTab, openTrackArea, pressButton } from '../support/interactions';
import { chooseBackupFile } from '../support/settingsInteractions';

const TRACK_AREAS = [
  'Habits',
  'Routines',
  'Mood',
  'Meds',
  'Brain Dump',
  'Journal',
  'Sleep',
];
const RECORD_FIELD_DEPTH = 3;

/** Returns the version 1 backup with every sampled field mutation that restore accepts. */
async function buildMutatedText(seed) {
  const mutations = fc
    .sample(mutationArbitrary, { seed, numRuns: 500 })
    .filter(({ path }) => path.length >= RECORD_FIELD_DEPTH);
  let text = buildBackupText();
  for (const mutation of mutations) {
    const mutatedText = applyMutation(text, mutation);
    const [{ status }] = await Promise.allSettled([parseBackup(mutatedText)]);
    text = status === 'fulfilled' ? mutatedText : text;
  }
  return text;
}

async function restoreAndVisitScreens(text) {
  await chooseBackupFile(await renderApp(), text);
  await pressButton('Replace my data');
  for (const tabName of ['Tasks', 'Focus', 'Insights']) {
    await openTab(tabName);
  }
  for (const title of TRACK_AREAS) {
    await openTrackArea(title);
    await pressButton('Back');
  }
}

beforeEach(() => {
  jest.spyOn(console, 'error');
});
afterEach(() => console.error.mockRestore());

test('every area renders a backup without any added field', async () => {
  await restoreAndVisitScreens(JSON.stringify(backupV1Minimal));

  expect(screen.getByRole('tab', { name: 'Track' })).toBeSelected();
  expect(console.error).not.toHaveBeenCalled();
});

test.each([1, 2, 3, 4])(
  'every area renders the mutated backup of seed %i',
  async seed => {
    await restoreAndVisitScreens(await buildMutatedText(seed));

    expect(screen.getByRole('tab', { name: 'Track' })).toBeSelected();
    expect(console.error).not.toHaveBeenCalled();
  },
);
