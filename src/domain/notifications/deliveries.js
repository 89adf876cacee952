// A delivery is the reminders that one notification covers: `{ id, fireMs, reminders }`.
import { MAX_PENDING_NOTIFICATIONS } from '../../constants/notifications';
import { MS_PER_DAY } from '../../constants/time';
import { applyQuietHours } from './quietHours';
import { getGroupKey, getReminderId } from './reminders';

const NEAR_TERM_MS = 3 * MS_PER_DAY;
export const DOSE_PRIORITY_DAY_COUNT = 14;

function compareFireTimes(left, right) {
  return left.fireMs - right.fireMs;
}

/**
 * Returns the deliveries of `reminders`, soonest first. A snooze is a time that the user
 * has just asked for, so quiet hours do not move it.
 */
export function listDeliveries({ reminders, snoozes, quietHours }) {
  const snoozeTimesById = new Map(
    snoozes.map(snooze => [snooze.id, Date.parse(snooze.snoozedUntil)]),
  );
  const deliveriesById = new Map();
  for (const reminder of reminders) {
    const { dueMs, ignoresQuietHours } = reminder;
    const fireMs =
      snoozeTimesById.get(getReminderId(reminder)) ??
      (ignoresQuietHours ? dueMs : applyQuietHours(dueMs, quietHours));
    const id = `${getGroupKey(reminder)}@${fireMs}`;
    const delivery = deliveriesById.get(id);
    if (delivery) {
      delivery.reminders.push(reminder);
    } else {
      deliveriesById.set(id, { id, fireMs, reminders: [reminder] });
    }
  }
  return [...deliveriesById.values()].sort(compareFireTimes);
}

/** Returns `deliveries`, which are soonest first, in the order in which they get a slot. */
function prioritizeDeliveries(deliveries, nowMs) {
  const doseLimitMs = nowMs + DOSE_PRIORITY_DAY_COUNT * MS_PER_DAY;
  const tiers = { nearTerm: [], nextOfSource: [], doses: [], remainder: [] };
  const seenSources = new Set();
  for (const delivery of deliveries) {
    const { fireMs, reminders } = delivery;
    const previousSourceCount = seenSources.size;
    for (const { sourceType, sourceId } of reminders) {
      seenSources.add(`${sourceType}/${sourceId}`);
    }
    if (fireMs <= nowMs + NEAR_TERM_MS) {
      tiers.nearTerm.push(delivery);
    } else if (seenSources.size > previousSourceCount) {
      tiers.nextOfSource.push(delivery);
    } else if (reminders[0].sourceType === 'med' && fireMs <= doseLimitMs) {
      tiers.doses.push(delivery);
    } else {
      tiers.remainder.push(delivery);
    }
  }
  return Object.values(tiers).flat();
}

/**
 * Chooses which future `deliveries` are scheduled beside `reservedCount` other notifications.
 * `firstOmittedMs` is the fire time of the soonest that did not fit, or null when all fit.
 * Unless it is null, one slot stays free for the renewal notification.
 */
export function fitToBudget(deliveries, reservedCount, nowMs) {
  const slotCount = MAX_PENDING_NOTIFICATIONS - reservedCount;
  const futureDeliveries = deliveries.filter(({ fireMs }) => fireMs > nowMs);
  if (futureDeliveries.length <= slotCount) {
    return { fittingDeliveries: futureDeliveries, firstOmittedMs: null };
  }
  const fittingSet = new Set(
    prioritizeDeliveries(futureDeliveries, nowMs).slice(0, slotCount - 1),
  );
  const isFitting = delivery => fittingSet.has(delivery);
  return {
    fittingDeliveries: futureDeliveries.filter(isFitting),
    firstOmittedMs: futureDeliveries.find(delivery => !isFitting(delivery))
      .fireMs,
  };
}
