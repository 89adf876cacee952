import { getCurrentTimer } from '../focusSession';
import { hasTimerEnded } from '../timer';

// At most one record of a collection may have a given non-null key.
const UNIQUE_KEY_GETTERS = {
  focusSessions: session =>
    hasTimerEnded(getCurrentTimer(session)) ? null : 'active',
  habitChecks: ({ habitId, date }) => `${habitId}/${date}`,
  routineRuns: ({ routineId, date }) => `${routineId}/${date}`,
  doseLogs: ({ medicationId, date, scheduledTime }) =>
    scheduledTime && `${medicationId}/${date}/${scheduledTime}`,
  sleepLogs: ({ date }) => date,
};

/**
 * Returns `validateRecord(value)`, which checks one value of the collection `name`
 * against `schema` and against the records that it has accepted. The result is
 * `{ record }` or `{ errorCode, details }`. Export and restore both use it, so
 * that every exported record can be restored.
 */
export function createRecordValidator(name, schema) {
  const ids = new Set();
  const uniqueKeys = new Set();

  return value => {
    const { data: record, error } = schema.safeParse(value);
    if (error) {
      return {
        errorCode: 'invalidRecord',
        details: { issue: error.issues[0] },
      };
    }
    if (ids.has(record.id)) {
      return { errorCode: 'duplicateId', details: { id: record.id } };
    }
    const uniqueKey = UNIQUE_KEY_GETTERS[name]?.(record);
    if (uniqueKey && uniqueKeys.has(uniqueKey)) {
      return { errorCode: 'conflict', details: { date: record.date } };
    }
    ids.add(record.id);
    uniqueKeys.add(uniqueKey);
    return { record };
  };
}
