import { z } from 'zod/v3';
import {
  BREAK_MINUTES,
  FOCUS_MINUTES,
  MAX_DAY_START_HOUR,
} from '../../constants/limits';
import {
  createMinutesSchema,
  dateSchema,
  defaultToNull,
  energySchema,
  timeSchema,
  timestampSchema,
} from './fieldSchemas';

export const settingsSchema = z.object({
  currentEnergy: defaultToNull(energySchema),
  energyDate: defaultToNull(dateSchema),
  focusMin: createMinutesSchema(FOCUS_MINUTES).default(FOCUS_MINUTES.default),
  breakMin: createMinutesSchema(BREAK_MINUTES).default(BREAK_MINUTES.default),
  // Equal values disable quiet hours.
  quietStart: timeSchema.default('00:00'),
  quietEnd: timeSchema.default('00:00'),
  appLock: z.boolean().default(false),
  onboarded: z.boolean().default(false),
  dayStartHour: z.number().int().min(0).max(MAX_DAY_START_HOUR).default(0),
  colorScheme: z.enum(['system', 'light', 'dark']).default('system'),
  showMedicationNames: z.boolean().default(false),
  firstOpenedAt: defaultToNull(timestampSchema),
  lastOpenedAt: defaultToNull(timestampSchema),
  lastExportedAt: defaultToNull(timestampSchema),
  // For "Welcome back": from the date of the last launch through the day before the return.
  absence: defaultToNull(
    z.object({ startDate: dateSchema, endDate: dateSchema }),
  ),
  setupHintsDismissed: z.boolean().default(false),
  backupHintDismissed: z.boolean().default(false),
  acknowledgedQuarantineCount: z.number().int().min(0).default(0),
});
