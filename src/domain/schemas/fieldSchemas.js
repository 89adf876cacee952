// Messages in these schemas are shown to the user under form fields.
import { z } from 'zod/v3';
import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../constants/limits';
import { formatInteger } from '../../utils/textFormat';

// The range bounds per-day loops and keeps every key four-digit and comparable.
const SUPPORTED_YEAR_PATTERN = /^2[01]\d\d-/;
const SUPPORTED_YEAR_MESSAGE = 'Choose a year from 2000 to 2199.';

// `z.string().datetime()` would compile this pattern again for every value.
const TIMESTAMP_PATTERN = z.datetimeRegex({ offset: true });

function convertToUtc(text, context) {
  // `toJSON` returns null for an offset that is out of range.
  const timestamp = new Date(text).toJSON();
  if (!SUPPORTED_YEAR_PATTERN.test(timestamp)) {
    context.addIssue({
      code: 'custom',
      message: SUPPORTED_YEAR_MESSAGE,
      fatal: true,
    });
  }
  return timestamp;
}

function getLengthMessage(maxLength) {
  return `Keep it to ${formatInteger(maxLength)} characters or fewer.`;
}

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

export const dateSchema = z
  .string()
  .date()
  .regex(SUPPORTED_YEAR_PATTERN, SUPPORTED_YEAR_MESSAGE);

export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** Accepts any UTC offset and outputs UTC, so stored timestamps compare with `<`. */
export const timestampSchema = z
  .string()
  .regex(TIMESTAMP_PATTERN)
  .transform(convertToUtc);

export const energySchema = z.enum(['low', 'medium', 'high']);

export const ratingSchema = z.number().int().min(1).max(5);

/** Outputs distinct weekday indexes in ascending order. */
export const weekdaysSchema = z
  .array(z.number().int().min(0).max(6))
  .transform(days => [...new Set(days)].sort());

export const requiredWeekdaysSchema = weekdaysSchema.refine(
  days => days.length > 0,
  'Choose at least one day.',
);

export const shortTextSchema = z
  .string()
  .trim()
  .max(MAX_TITLE_LENGTH, getLengthMessage(MAX_TITLE_LENGTH));

export const nameSchema = shortTextSchema.min(1, 'Give it a name to save it.');

export const longTextSchema = z
  .string()
  .max(MAX_TEXT_LENGTH, getLengthMessage(MAX_TEXT_LENGTH));

export const requiredLongTextSchema = longTextSchema.regex(
  /\S/,
  'Write something to save it.',
);

/** Returns `schema` extended to accept null and to default to null. */
export function defaultToNull(schema) {
  return schema.nullable().default(null);
}

export function createMinutesSchema({ min, max }) {
  const message = `Choose ${min} to ${max} minutes.`;
  return z.number().int(message).min(min, message).max(max, message);
}
