// Each function returns one area's records for the dates of `context`.
import { MS_PER_MINUTE } from '../../src/constants/time';
import {
  getInstantMs,
  getTimestamp,
  getWeekday,
} from '../../src/utils/dateKeys';
import { createId } from '../../src/utils/ids';
import { EMOTIONS_BY_SCORE, HABITS, ROUTINES } from './sampleContent';

export function createTimestamp(date, time, offsetMinutes = 0) {
  return getTimestamp(getInstantMs(date, time) + offsetMinutes * MS_PER_MINUTE);
}

export function createHabitRecords({ dates, today, createdAt, random }) {
  const habits = HABITS.map(habit => ({ ...habit, id: createId(), createdAt }));
  const habitChecks = habits.flatMap((habit, index) =>
    dates
      .filter(date => habit.days.includes(getWeekday(date)))
      .filter(date =>
        date === today
          ? index === 0
          : random.nextBoolean(habit.checkProbability),
      )
      .map(date => ({ id: createId(), habitId: habit.id, date, done: true })),
  );
  return { habits, habitChecks };
}

export function createRoutineRecords({ dates, today, random }) {
  const records = { routines: [], routineSteps: [], routineRuns: [] };
  for (const { steps, endTime, ...routine } of ROUTINES) {
    const routineId = createId();
    const stepIds = steps.map(createId);
    records.routines.push({ ...routine, id: routineId });
    steps.forEach((text, order) =>
      records.routineSteps.push({ id: stepIds[order], routineId, text, order }),
    );
    for (const date of dates) {
      const run = { id: createId(), routineId, date, checkedStepIds: stepIds };
      if (date < today && random.nextBoolean(0.6)) {
        const completedAt = createTimestamp(date, endTime);
        records.routineRuns.push({ ...run, completedAt });
      } else if (routine.kind === 'morning') {
        records.routineRuns.push({
          ...run,
          checkedStepIds: stepIds.slice(0, 3),
        });
      }
    }
  }
  return records;
}

export function createMedicationRecords({ dates, now, createdAt, random }) {
  const times = ['08:00', '13:00'];
  const lastLowDosageDate = dates[20];
  const scheduledMedication = {
    id: createId(),
    name: 'Methylphenidate',
    dosage: '10 mg',
    times,
    createdAt,
    inventory: { count: 60, countedAt: createTimestamp(dates[21], '07:00') },
    scheduleHistory: [{ lastDate: lastLowDosageDate, dosage: '5 mg', times }],
  };
  const asNeededMedication = {
    id: createId(),
    name: 'Melatonin',
    dosage: '1 mg',
    createdAt,
  };

  function createLog(medication, date, scheduledTime, status, dosage) {
    const delayMinutes = random.nextInteger(0, 25);
    const loggedAt = createTimestamp(
      date,
      scheduledTime ?? '22:00',
      delayMinutes,
    );
    return {
      id: createId(),
      medicationId: medication.id,
      date,
      scheduledTime,
      status,
      dosage,
      loggedAt,
      takenAt: status === 'taken' ? loggedAt : null,
    };
  }

  const doseLogs = dates.flatMap((date, index) => {
    const dosage = date <= lastLowDosageDate ? '5 mg' : '10 mg';
    const status = index % 19 === 0 ? 'skipped' : 'taken';
    const logs = times
      .filter(time => time === '08:00' || random.nextBoolean(0.8))
      .map(time => createLog(scheduledMedication, date, time, status, dosage));
    return index % 13 === 0
      ? [...logs, createLog(asNeededMedication, date, null, 'taken', '1 mg')]
      : logs;
  });
  return {
    medications: [scheduledMedication, asNeededMedication],
    doseLogs: doseLogs.filter(log => log.loggedAt <= now),
  };
}

/** Mood and focus follow the night's sleep, so that Insights has patterns to show. */
export function createWellbeingRecords({ dates, now, random }, doneTasks) {
  const records = { sleepLogs: [], moodEntries: [], focusSessions: [] };
  dates.forEach((date, index) => {
    const isRested = [0, 1, 3, 6].includes(index % 7);
    const wakeOffsetMinutes = random.nextInteger(-3, 3) * 5;
    const sleepMinutes = (isRested ? 425 : 320) + random.nextInteger(0, 14) * 5;
    records.sleepLogs.push({
      id: createId(),
      date,
      bedAt: createTimestamp(date, '07:00', wakeOffsetMinutes - sleepMinutes),
      wakeAt: createTimestamp(date, '07:00', wakeOffsetMinutes),
      quality: random.nextInteger(2, 3) + (isRested ? 2 : 0),
    });
    for (const time of ['09:00', '18:15']) {
      const score = random.nextInteger(2, 4) + (isRested ? 1 : 0);
      records.moodEntries.push({
        id: createId(),
        date,
        score,
        emotions: [random.pickItem(EMOTIONS_BY_SCORE[score])],
        at: createTimestamp(date, time, random.nextInteger(0, 30)),
      });
    }
    const sessionCount = random.nextInteger(0, 2) + (isRested ? 1 : 0);
    for (const time of ['08:40', '11:10', '15:00'].slice(0, sessionCount)) {
      const actualMin = random.nextBoolean(0.8)
        ? 25
        : random.nextInteger(8, 20);
      records.focusSessions.push({
        id: createId(),
        date,
        taskId: doneTasks[index]?.id,
        plannedMin: 25,
        actualMin,
        breakMin: 5,
        startedAt: createTimestamp(date, time),
        endedAt: createTimestamp(date, time, actualMin),
        state: actualMin === 25 ? 'completed' : 'stopped',
      });
    }
  });
  return {
    sleepLogs: records.sleepLogs.filter(log => log.wakeAt <= now),
    moodEntries: records.moodEntries.filter(entry => entry.at <= now),
    focusSessions: records.focusSessions.filter(
      ({ endedAt }) => endedAt <= now,
    ),
  };
}
