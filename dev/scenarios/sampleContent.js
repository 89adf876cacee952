// `dayOffset` counts days from today.
import { EVERY_DAY } from '../../src/constants/time';

export const OPEN_TASKS = [
  { title: 'Return library books', energy: 'low', dayOffset: -2 },
  { title: 'Call the dentist', energy: 'low', dayOffset: 0, time: '16:00' },
  {
    title: 'Take out the recycling',
    dayOffset: 0,
    recurrence: { type: 'weekly' },
  },
  {
    title: 'Outline the essay',
    notes: 'Three main points is enough for now.',
    energy: 'medium',
    dayOffset: 2,
    steps: ['Open the document', 'Write three headings', 'One line under each'],
  },
  { title: 'Sort tax papers', energy: 'high', dayOffset: 9 },
  { title: 'Clear out the hall closet', energy: 'high' },
];

export const DONE_TASK_TITLES = [
  'Reply to emails',
  'Water the plants',
  'Pay the phone bill',
  'Read the next chapter',
  'Buy groceries',
  'Fold the laundry',
  'Prepare the slides',
  'Book a haircut',
];

export const HABITS = [
  {
    name: 'Walk outside',
    icon: 'walking',
    days: EVERY_DAY,
    checkProbability: 0.88,
  },
  { name: 'Stretch', icon: 'dumbbell', days: [2, 4, 6], checkProbability: 0.9 },
  {
    name: 'Read a page',
    icon: 'book',
    days: EVERY_DAY,
    reminderTime: '21:00',
    checkProbability: 0.55,
  },
];

export const ROUTINES = [
  {
    name: 'Morning routine',
    kind: 'morning',
    endTime: '08:20',
    steps: [
      'Drink a glass of water',
      'Open the curtains',
      'Eat something',
      'Pack my bag',
      'Keys, wallet, phone',
    ],
  },
  {
    name: 'Wind-down',
    kind: 'winddown',
    reminderTime: '21:30',
    endTime: '22:30',
    steps: [
      'Dim the lights',
      'Put the phone on its charger',
      'Brush my teeth',
      'Lay out clothes for tomorrow',
    ],
  },
];

export const THOUGHTS = [
  { text: 'Ask about moving the Friday meeting', hoursAgo: 0.35 },
  { text: 'Birthday idea: pottery class for two', hoursAgo: 24 },
  { text: 'I think best right after a walk. Try planning then?', hoursAgo: 50 },
  { text: 'Call the dentist', hoursAgo: 75, state: 'converted' },
  { text: 'Look into a standing desk', hoursAgo: 200, state: 'archived' },
];

export const JOURNAL_ENTRIES = [
  {
    dayOffset: -2,
    promptId: 'reflection-1',
    body: 'In the library, with my phone in my bag. Two rounds went by and I barely noticed.',
  },
  {
    dayOffset: -4,
    promptId: 'tough-1',
    body: 'Nearly all of it. Slept badly, so soup and an early night.',
  },
  {
    dayOffset: -11,
    promptId: 'gratitude-1',
    body: 'My bag was already packed, so I caught the early bus and got a seat by the window.',
  },
  {
    dayOffset: -33,
    body: 'Trying shorter lists. Three things a day, and anything else is a bonus.',
  },
];

export const EMOTIONS_BY_SCORE = {
  1: ['Overwhelmed', 'Tired'],
  2: ['Tired', 'Restless', 'Overwhelmed'],
  3: ['Restless', 'Tired', 'Calm'],
  4: ['Calm', 'Focused', 'Hopeful'],
  5: ['Proud', 'Hopeful', 'Focused'],
};
