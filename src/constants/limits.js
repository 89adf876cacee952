export const MAX_TITLE_LENGTH = 200;
export const MAX_TEXT_LENGTH = 50_000;
export const MAX_BACKUP_BYTES = 100_000_000;

export const FOCUS_MINUTES = { min: 5, max: 90, default: 25 };
export const BREAK_MINUTES = { min: 1, max: 30, default: 5 };
export const MAX_DAY_START_HOUR = 6;
