export const PROMPT_CATEGORIES = [
  { value: 'reflection', label: 'Reflection', tone: 'brown' },
  { value: 'gratitude', label: 'Gratitude', tone: 'accent' },
  { value: 'tough', label: 'Tough day', tone: 'violet' },
];

// Entries store `<category>-<position>`, so a list may grow only at its end.
const PROMPT_TEXTS = {
  reflection: [
    'When did you lose track of time in a good way?',
    'What helped you get started on something today?',
    'Where did your attention keep going?',
    'What gave you energy, and what used it up?',
    'What turned out smaller than it looked?',
    'Which part of today would you like more of?',
    'What did you do today that no list would show?',
    'What could you set out now to make the morning easier?',
    'Which rule of yours could be a little looser?',
    'What have you learned lately about how you work best?',
  ],
  gratitude: [
    'What went more smoothly than you expected?',
    'Who was easy to be around this week?',
    'What did an earlier you do that helped today?',
    'What did you see, hear or taste that you enjoyed?',
    'Which everyday object earns its place in your life?',
    'What made you laugh, or nearly?',
    'What do you like about the way your mind works?',
    'Where do you feel most at ease, and why there?',
    'Who gave you some slack when you needed it?',
    'What small thing are you looking forward to?',
  ],
  tough: [
    'What can you put down for tonight?',
    'What was the heaviest part of today?',
    'What would you tell a friend who had this day?',
    'What does your body need in the next ten minutes?',
    'What did you get through anyway?',
    'If this feeling could speak, what would it ask for?',
    'What would good enough look like right now?',
    'Which parts of today were not up to you?',
    'Who could carry a little of this with you?',
    'What helped, even slightly, the last time you felt like this?',
  ],
};

export const JOURNAL_PROMPTS = Object.entries(PROMPT_TEXTS).flatMap(
  ([category, texts]) =>
    texts.map((text, index) => ({
      id: `${category}-${index + 1}`,
      category,
      text,
    })),
);
