const INPUT_STORE_NAMES = [
  'tasks',
  'focusSessions',
  'habits',
  'habitChecks',
  'routines',
  'routineRuns',
  'medications',
  'doseLogs',
  'snoozes',
];

// For the stores that also hold values that the plan does not read.
const INPUT_KEYS_BY_STORE_NAME = {
  settings: [
    'quietStart',
    'quietEnd',
    'dayStartHour',
    'appLock',
    'showMedicationNames',
  ],
  clock: ['calendarDate'],
  locale: ['uses24HourClock'],
  notificationStatus: ['message'],
};

/** Calls `onChange` after each store change that can change the notification plan. */
export function subscribeToPlanInputs(stores, onChange) {
  for (const name of INPUT_STORE_NAMES) {
    stores[name].subscribe(onChange);
  }
  for (const [name, keys] of Object.entries(INPUT_KEYS_BY_STORE_NAME)) {
    stores[name].subscribe((current, previous) => {
      if (keys.some(key => current[key] !== previous[key])) {
        onChange();
      }
    });
  }
}
