export const MOOD_SCORES = [1, 2, 3, 4, 5];

export const MOOD_LABELS = {
  1: 'Rough',
  2: 'Low',
  3: 'Okay',
  4: 'Good',
  5: 'Great',
};
