import { listComparisons } from '../../src/domain/comparisons';

function buildDays(dayCount, values) {
  return Array.from({ length: dayCount }, () => ({
    mood: null,
    sleepMinutes: null,
    focusMinutes: null,
    habitShare: null,
    hasMorningRoutine: false,
    isOver: true,
    ...values,
  }));
}

function listSentences(...dayGroups) {
  return listComparisons(dayGroups.flat()).map(({ sentence }) => sentence);
}

const RESTED = { sleepMinutes: 420, mood: 4 };
const UNRESTED = { sleepMinutes: 419, mood: 2 };

test('three days on each side of 7 hours are compared with each other', () => {
  const days = [...buildDays(3, RESTED), ...buildDays(3, UNRESTED)];

  expect(listComparisons(days)).toEqual([
    {
      sentence: 'Days with 7h+ sleep: mood avg 4.0 vs 2.0',
      groups: [
        { label: '7h+', dayCount: 3, mean: 4, text: '4.0' },
        { label: 'Under 7h', dayCount: 3, mean: 2, text: '2.0' },
      ],
      scale: 5,
    },
  ]);
});

test('with two days that lack the factor, the baseline is all days', () => {
  expect(listSentences(buildDays(3, RESTED), buildDays(2, UNRESTED))).toEqual([
    'Days with 7h+ sleep: mood avg 4.0 vs 3.2 across all 5 days',
  ]);
});

test('two days with the factor give no comparison', () => {
  expect(listSentences(buildDays(2, RESTED), buildDays(5, UNRESTED))).toEqual(
    [],
  );
});

test('there is no comparison when every day has the factor', () => {
  expect(listSentences(buildDays(7, RESTED))).toEqual([]);
});

test('a day without a sleep log is not a short night', () => {
  expect(
    listSentences(buildDays(3, RESTED), buildDays(3, { mood: 2 })),
  ).toEqual(['Days with 7h+ sleep: mood avg 4.0 vs 3.0 across all 6 days']);
});

test('a day without the outcome does not count towards the threshold', () => {
  const sentences = listSentences(
    buildDays(2, RESTED),
    buildDays(1, { sleepMinutes: 480 }),
    buildDays(3, UNRESTED),
  );

  expect(sentences).toEqual([]);
});

test('a day in progress is not known to lack a focus session', () => {
  const sentences = listSentences(
    buildDays(3, { focusMinutes: 25, mood: 4 }),
    buildDays(2, { mood: 2 }),
    buildDays(1, { mood: 2, isOver: false }),
  );

  expect(sentences).toEqual([
    'Days with a focus session: mood avg 4.0 vs 3.0 across all 6 days',
  ]);
});

test('the five comparisons are listed with sleep against mood first', () => {
  const sentences = listSentences(
    buildDays(3, {
      ...RESTED,
      focusMinutes: 75,
      habitShare: 0.5,
      hasMorningRoutine: true,
    }),
    buildDays(3, { ...UNRESTED, focusMinutes: 20, habitShare: 0.4 }),
    buildDays(3, { mood: 1 }),
  );

  expect(sentences).toEqual([
    'Days with 7h+ sleep: mood avg 4.0 vs 2.0',
    'Days with 7h+ sleep: focus avg 1 h 15 min vs 20 min',
    'Days with a focus session: mood avg 3.0 vs 1.0',
    'Days with at least half your habits: mood avg 4.0 vs 2.0',
    'Days with a finished morning routine: focus avg 1 h 15 min vs 20 min',
  ]);
});

test.each([
  { focusMinutes: 0, expected: 60 },
  { focusMinutes: 90, expected: 90 },
])(
  'means of $focusMinutes minutes give a scale of $expected',
  ({ focusMinutes, expected }) => {
    const [comparison] = listComparisons([
      ...buildDays(3, { sleepMinutes: 480, focusMinutes }),
      ...buildDays(3, { sleepMinutes: 300, focusMinutes }),
    ]);

    expect(comparison.scale).toBe(expected);
  },
);
