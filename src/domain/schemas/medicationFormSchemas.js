// Messages in these schemas are shown to the user under form fields.
import { z } from 'zod/v3';
import { MAX_SUPPLY_AMOUNT } from '../../constants/medications';
import { countDaysBetween, getCalendarDate } from '../../utils/dateKeys';
import { formatInteger } from '../../utils/textFormat';
import { shortTextSchema, timestampSchema } from './fieldSchemas';
import { medicationSchema } from './medicationSchemas';

const MAX_AMOUNT_TEXT = formatInteger(MAX_SUPPLY_AMOUNT);
const MIN_POSITIVE_AMOUNT = 0.01;
// Three decimals are refused, because "1,000" could be a thousands separator.
const AMOUNT_PATTERN = /^(\d+|\d*[.,]\d{1,2})$/;

/** Parses a decimal `text` with a point or a comma. Returns NaN for any other text. */
export function parseAmount(text) {
  return AMOUNT_PATTERN.test(text.trim())
    ? Number(text.replace(',', '.'))
    : NaN;
}

function isAmountInRange(text, min) {
  const amount = parseAmount(text);
  return amount >= min && amount <= MAX_SUPPLY_AMOUNT;
}

export const medicationFormSchema = medicationSchema
  .pick({ name: true, dosage: true, days: true })
  .passthrough()
  .refine(
    ({ timeRows }) =>
      new Set(timeRows.map(row => row.time)).size === timeRows.length,
    { path: ['timeRows'], message: 'Give each dose its own time.' },
  )
  .refine(
    values => !values.isSupplyTracked || isAmountInRange(values.countText, 0),
    {
      path: ['countText'],
      message: `Enter a number from 0 to ${MAX_AMOUNT_TEXT}, like 30 or 12.5.`,
    },
  )
  .refine(
    values =>
      !values.isSupplyTracked ||
      isAmountInRange(values.amountPerDoseText, MIN_POSITIVE_AMOUNT),
    {
      path: ['amountPerDoseText'],
      message: `Enter a number from ${MIN_POSITIVE_AMOUNT} to ${MAX_AMOUNT_TEXT}, like 1 or 0.5.`,
    },
  );

export function createRefillSchema(remainingAmount) {
  return z.object({
    amountText: z
      .string()
      .refine(text => parseAmount(text) > 0, 'Enter a number, like 30.')
      .refine(
        text => remainingAmount + parseAmount(text) <= MAX_SUPPLY_AMOUNT,
        `The total can be ${MAX_AMOUNT_TEXT} at most.`,
      ),
  });
}

export function createDoseCorrectionSchema(log, nowMs) {
  const isTimeUnedited = ({ status, takenAt }) =>
    status === 'skipped' || takenAt === log.takenAt;
  return z
    .object({ dosage: shortTextSchema, takenAt: timestampSchema })
    .passthrough()
    .refine(
      values => isTimeUnedited(values) || Date.parse(values.takenAt) <= nowMs,
      {
        path: ['takenAt'],
        message: 'That time is still ahead. Check the day and time.',
      },
    )
    .refine(
      values =>
        isTimeUnedited(values) ||
        log.scheduledTime === null ||
        Math.abs(countDaysBetween(log.date, getCalendarDate(values.takenAt))) <=
          1,
      {
        path: ['takenAt'],
        message: "Choose the dose's own day, or the day before or after.",
      },
    );
}
