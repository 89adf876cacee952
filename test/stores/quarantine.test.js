import { createFixtureRuntime, exportBackup } from '../support/backups';
import { buildMoodEntry } from '../support/builders';
import { restartRuntime } from '../support/runtime';

const MOOD_KEY = 'g1/moodEntries/2027-03';

test.each(['[{"id":"a","sco', '', 'null', '{}', '[null]', '[{"id":"a"}]'])(
  'the unreadable month %j is still exported after a new mood overwrites it',
  async text => {
    const runtime = createFixtureRuntime({ [MOOD_KEY]: text });
    const entry = runtime.stores.moodEntries.saveRecord(buildMoodEntry());

    const backup = await exportBackup(restartRuntime(runtime));

    expect(backup.quarantinedValues).toContainEqual({
      key: 'moodEntries/2027-03',
      text,
    });
    expect(backup.moodEntries).toContainEqual(entry);
  },
);

test('unreadable text is not overwritten when its copy fails', () => {
  const { stores, services } = createFixtureRuntime({ [MOOD_KEY]: '[{' });
  services.storage.failWrites((_, key) => key.startsWith('g1/quarantine/'));

  expect(() => stores.moodEntries.saveRecord(buildMoodEntry())).toThrow(
    'Storage write failed',
  );
  expect(services.storage.get(MOOD_KEY)).toBe('[{');
});

test('unreadable text that two launches read is quarantined once', async () => {
  const runtime = createFixtureRuntime({ [MOOD_KEY]: '[{' });
  runtime.stores.moodEntries.getAll();
  runtime.stores.settings.saveValues({ focusMin: 40 });

  const { quarantinedValues } = await exportBackup(restartRuntime(runtime));

  expect(quarantinedValues.filter(({ text }) => text === '[{')).toHaveLength(1);
});

test('unreadable settings give the defaults with the lock on', () => {
  const { stores } = createFixtureRuntime({ 'g1/settings': '{"focus' });

  expect(stores.settings.getState()).toMatchObject({
    focusMin: 25,
    onboarded: true,
    appLock: true,
  });
});

test('an unreadable generation pointer selects the oldest generation', () => {
  const { stores } = createFixtureRuntime({
    activeGeneration: '?',
    'g2/tasks/open': '[]',
  });

  expect(stores.tasks.getAll()).toHaveLength(3);
});

test('an invalid record does not hide the valid ones in its partition', () => {
  const entry = buildMoodEntry();
  const { stores } = createFixtureRuntime({
    [MOOD_KEY]: JSON.stringify([{ id: 'invalid' }, entry]),
  });

  expect(stores.moodEntries.getPartition('2027-03')).toEqual([entry]);
});

test('a stored record without an optional field is read with its default', () => {
  const entry = buildMoodEntry();
  const { stores } = createFixtureRuntime({
    [MOOD_KEY]: JSON.stringify([{ ...entry, emotions: undefined }]),
  });

  expect(stores.moodEntries.getPartition('2027-03')).toEqual([entry]);
});
