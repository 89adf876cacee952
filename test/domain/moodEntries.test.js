import { formatRating } from '../../src/domain/dailyValues';
import {
  getCheckInTimestamp,
  listFrequentEmotions,
} from '../../src/domain/moodEntries';
import { buildMoodEntry } from '../support/builders';
import { toTimestamp } from '../support/clock';

test('frequent emotions are ordered by count, then by label', () => {
  const entries = [['Tired', 'Proud'], ['Tired'], ['Calm']].map(emotions =>
    buildMoodEntry({ emotions }),
  );

  expect(listFrequentEmotions(entries)).toEqual([
    { emotion: 'Tired', count: 2 },
    { emotion: 'Calm', count: 1 },
    { emotion: 'Proud', count: 1 },
  ]);
});

test('at most five frequent emotions are listed', () => {
  const emotions = ['Bored', 'Calm', 'Happy', 'Proud', 'Sad', 'Tired'];

  expect(listFrequentEmotions([buildMoodEntry({ emotions })])).toHaveLength(5);
});

test('the schema keeps a repeated emotion once', () => {
  const entry = buildMoodEntry({ emotions: ['Calm', 'Tired', 'Calm'] });

  expect(entry.emotions).toEqual(['Calm', 'Tired']);
});

test.each([
  { time: '00:30', dayStartHour: 0, expected: '2027-03-01T00:30' },
  { time: '03:59', dayStartHour: 4, expected: '2027-03-02T03:59' },
  { time: '04:00', dayStartHour: 4, expected: '2027-03-01T04:00' },
])(
  '$time on 1 March is $expected when dayStartHour is $dayStartHour',
  ({ time, dayStartHour, expected }) => {
    expect(getCheckInTimestamp('2027-03-01', time, dayStartHour)).toBe(
      toTimestamp(expected),
    );
  },
);

test('formatRating rounds a half up', () => {
  expect(formatRating(4.35)).toBe('4.4');
});
