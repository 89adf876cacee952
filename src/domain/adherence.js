import { calculatePercentage } from '../utils/statistics';
import { getInstantSlotKey, getSlotKey, isTaken } from './doseSlots';

/** Returns the key of the earlier of `createdAt` and the first logged slot, if either exists. */
function findStartKey({ createdAt }, logs) {
  let startKey = createdAt ? getInstantSlotKey(createdAt) : undefined;
  for (const { date, scheduledTime: time } of logs) {
    const key = time && getSlotKey({ date, time });
    if (key && (!startKey || key < startKey)) {
      startKey = key;
    }
  }
  return startKey;
}

/** Returns the `slots` of `medication` that are logged, or that passed since its start. */
export function filterCountedSlots(slots, medication, logs, nowMs) {
  const startKey = findStartKey(medication, logs);
  if (!startKey) {
    return [];
  }
  const nowKey = getInstantSlotKey(nowMs);
  return slots.filter(slot => {
    const key = getSlotKey(slot);
    return slot.log !== null || (key >= startKey && key <= nowKey);
  });
}

/** `percentage` is null when `countedSlots` is empty. */
export function calculateAdherence(countedSlots) {
  const slotCount = countedSlots.length;
  const takenCount = countedSlots.filter(slot => isTaken(slot.log)).length;
  const unloggedCount = countedSlots.filter(slot => !slot.log).length;
  return {
    slotCount,
    takenCount,
    skippedCount: slotCount - takenCount - unloggedCount,
    unloggedCount,
    percentage: calculatePercentage(takenCount, slotCount),
  };
}
