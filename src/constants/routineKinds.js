import { faBriefcase } from '@fortawesome/free-solid-svg-icons/faBriefcase';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';

/** The kinds in display order. */
export const ROUTINE_KINDS = ['morning', 'work', 'winddown', 'custom'];

export const ROUTINE_KIND_DETAILS = {
  morning: {
    label: 'Morning',
    icon: faMugHot,
    doneMessage: "That's your morning taken care of.",
    defaultReminderTime: '07:30',
    starterName: 'Morning routine',
    starterSteps: [
      'Drink a glass of water',
      'Open the curtains',
      'Eat something',
      'Keys, wallet, phone',
    ],
  },
  work: {
    label: 'Work',
    icon: faBriefcase,
    doneMessage: "You're set. One thing at a time.",
    defaultReminderTime: '09:00',
    starterName: 'Start work',
    starterSteps: [
      'Clear a little space',
      "Look at today's calendar",
      'Pick one thing to start with',
      'Put the phone out of reach',
    ],
  },
  winddown: {
    label: 'Wind-down',
    icon: faMoon,
    doneMessage: 'The rest can wait for tomorrow.',
    defaultReminderTime: '21:30',
    starterName: 'Wind-down',
    starterSteps: [
      'Dim the lights',
      'Lay out clothes for tomorrow',
      'Brush my teeth',
      'Put the phone on its charger',
    ],
  },
  custom: {
    label: 'Custom',
    icon: faListCheck,
    doneMessage: "That's taken care of.",
    defaultReminderTime: '09:00',
    starterName: '',
    starterSteps: ['Gather what I need', 'Do the first small part'],
  },
};
