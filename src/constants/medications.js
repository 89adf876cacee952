export const ADHERENCE_DAY_COUNT = 7;
export const LAST_TAKEN_DAY_COUNT = 90;
export const DEFAULT_DOSE_TIME = '08:00';
export const DELETED_MEDICATION_NAME = 'removed med';

// A night runs from `EVENING_START_TIME` to `NIGHT_END_TIME` on the next date.
export const EVENING_START_TIME = '17:00';
export const NIGHT_END_TIME = '04:00';

export const REFILL_REMINDER_TIME = '09:00';
export const REFILL_LEAD_DAYS = { min: 1, max: 30, default: 7 };
export const MAX_SUPPLY_AMOUNT = 9999;
