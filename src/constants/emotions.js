/** Entries store these labels. The five of the chosen score are offered first. */
export const EMOTIONS_BY_SCORE = {
  1: ['Overwhelmed', 'Anxious', 'Sad', 'Drained', 'Angry'],
  2: ['Tired', 'Restless', 'Stuck', 'Overwhelmed', 'Irritable'],
  3: ['Calm', 'Tired', 'Restless', 'Scattered', 'Bored'],
  4: ['Calm', 'Hopeful', 'Focused', 'Content', 'Relieved'],
  5: ['Proud', 'Happy', 'Excited', 'Grateful', 'Focused'],
};

export const EMOTIONS = [
  ...new Set(Object.values(EMOTIONS_BY_SCORE).flat()),
  'Curious',
  'Lonely',
  'Rejected',
].sort();
