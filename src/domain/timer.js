// A timer is `{ plannedMin, state, startedAt, endedAt, pausedAt, pausedMs }`.
// A focus session is one, and so is its `breakTimer`.
import { MS_PER_MINUTE } from '../constants/time';
import { getTimestamp } from '../utils/dateKeys';

export function createTimer(plannedMin, nowMs) {
  return {
    plannedMin,
    state: 'running',
    startedAt: getTimestamp(nowMs),
    endedAt: null,
    pausedAt: null,
    pausedMs: 0,
  };
}

export function hasTimerEnded({ state }) {
  return state === 'completed' || state === 'stopped';
}

function getDurationMs(timer) {
  return timer.plannedMin * MS_PER_MINUTE;
}

/** Returns the epoch milliseconds at which the running `timer` reaches zero. */
export function getEndMs(timer) {
  return Date.parse(timer.startedAt) + timer.pausedMs + getDurationMs(timer);
}

/** Returns unpaused milliseconds up to `nowMs`, clamped from 0 to the planned duration. */
export function getElapsedMs(timer, nowMs) {
  const lastMs = timer.state === 'paused' ? Date.parse(timer.pausedAt) : nowMs;
  const elapsedMs = lastMs - Date.parse(timer.startedAt) - timer.pausedMs;
  return Math.min(Math.max(elapsedMs, 0), getDurationMs(timer));
}

export function getRemainingMs(timer, nowMs) {
  return getDurationMs(timer) - getElapsedMs(timer, nowMs);
}

/** Returns whether `timer` is stored as running although its end time has passed. */
export function isTimerExpired(timer, nowMs) {
  return timer.state === 'running' && getEndMs(timer) <= nowMs;
}

export function pauseTimer(timer, nowMs) {
  return { ...timer, state: 'paused', pausedAt: getTimestamp(nowMs) };
}

export function resumeTimer(timer, nowMs) {
  // The difference is negative when the device clock was set back during the pause.
  const pauseMs = Math.max(nowMs - Date.parse(timer.pausedAt), 0);
  return {
    ...timer,
    state: 'running',
    pausedAt: null,
    pausedMs: timer.pausedMs + pauseMs,
  };
}

/** Returns `timer` completed at its end time if it has expired, otherwise stopped at `nowMs`. */
export function endTimer(timer, nowMs) {
  const isExpired = isTimerExpired(timer, nowMs);
  return {
    ...timer,
    state: isExpired ? 'completed' : 'stopped',
    endedAt: getTimestamp(isExpired ? getEndMs(timer) : nowMs),
    pausedAt: null,
  };
}
