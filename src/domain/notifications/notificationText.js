import { WEEKDAY_NAMES } from '../../constants/time';
import { formatTime } from '../../utils/dateFormat';
import { getWeekday } from '../../utils/dateKeys';

const PREFIX = "Whenever you're ready:";

const SOURCE_TITLES = {
  task: 'Task',
  habit: 'Habit',
  routine: 'Routine',
  med: 'Medication',
  refill: 'Medication',
};

export const TIMER_TEXTS = {
  focus: {
    title: 'Focus timer',
    body: 'Your focus time is up. Time for a break?',
  },
  break: {
    title: 'Focus timer',
    body: "Your break is over. Come back when you're ready.",
  },
};

export const RENEWAL_TEXT = {
  title: 'Amble',
  body: `${PREFIX} open Amble to keep your reminders coming`,
};

export const TEST_TEXT = {
  title: 'Test reminder',
  body: `${PREFIX} this is how a reminder looks`,
};

export const TIME_ZONE_TEXT = {
  title: 'Amble',
  body: 'New time zone? Open Amble to move your reminders to local time.',
};

export const UNSAVED_ANSWER_TEXT = {
  title: 'Amble',
  body: "Couldn't save your answer. Open Amble to try again.",
};

export function joinReminderNames(reminders) {
  return reminders.map(reminder => reminder.name).join(', ');
}

/** A delayed reminder does not prompt a dose, as the time to take it may have passed. */
function getDoseBody({ reminders, fireMs }, locale) {
  const { date, time, dueMs } = reminders[0];
  const timeText = formatTime(time, locale);
  const isSingle = reminders.length === 1;
  const subject = isSingle
    ? `${timeText} dose`
    : `${reminders.length} doses for ${timeText}`;
  return fireMs === dueMs
    ? `${PREFIX} ${WEEKDAY_NAMES[getWeekday(date)]}'s ${subject}`
    : `Your ${subject} ${isSingle ? "isn't" : "aren't"} logged yet`;
}

/** Returns `{ title, body }`. With `appLock`, neither contains text that the user wrote. */
export function getDeliveryText(
  delivery,
  { appLock, showMedicationNames, locale },
) {
  const { sourceType, name } = delivery.reminders[0];
  const title = SOURCE_TITLES[sourceType];
  if (sourceType !== 'med' && sourceType !== 'refill') {
    const subject = appLock ? `one of your ${sourceType}s` : name;
    return { title, body: `${PREFIX} ${subject}` };
  }
  const hasNames = showMedicationNames && !appLock;
  return {
    title: hasNames ? joinReminderNames(delivery.reminders) : title,
    body:
      sourceType === 'med'
        ? getDoseBody(delivery, locale)
        : `${PREFIX} it's a good time to arrange a refill`,
  };
}
