import { buildMoodEntry } from '../support/builders';
import { createTestRuntime } from '../support/runtime';

function createMarchScoreSelector() {
  const { stores, memoizeSelector } = createTestRuntime({
    moodEntries: [buildMoodEntry({ id: 'mood', score: 4 })],
  });
  const selectScores = jest.fn(() =>
    stores.moodEntries.getPartition('2027-03').map(entry => entry.score),
  );
  return { stores, selectScores, getScores: memoizeSelector(selectScores) };
}

test('a selector reruns when a partition that it read changes', () => {
  const { stores, getScores } = createMarchScoreSelector();
  getScores();

  stores.moodEntries.saveRecord(buildMoodEntry({ score: 2 }));

  expect(getScores()).toEqual([4, 2]);
});

test('a selector does not rerun when another partition changes', () => {
  const { stores, selectScores, getScores } = createMarchScoreSelector();
  getScores();

  stores.moodEntries.saveRecord(buildMoodEntry({ date: '2027-02-01' }));
  getScores();

  expect(selectScores).toHaveBeenCalledTimes(1);
});

test('a shallowly equal result keeps its identity', () => {
  const { stores, getScores } = createMarchScoreSelector();
  const firstResult = getScores();

  stores.moodEntries.saveRecord(buildMoodEntry({ id: 'mood', note: 'Edited' }));

  expect(getScores()).toBe(firstResult);
});

test('a selector that found no loaded record reruns when it is saved', () => {
  const { stores, memoizeSelector } = createTestRuntime();
  const getScore = memoizeSelector(
    () => stores.moodEntries.findLoadedById('mood')?.score,
  );
  getScore();

  stores.moodEntries.saveRecord(buildMoodEntry({ id: 'mood', score: 2 }));

  expect(getScore()).toBe(2);
});
