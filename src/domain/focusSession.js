// A session passes through the phases 'focus', 'breakOffer', 'break' and 'focusOffer'.
// A transition that does not apply to the current phase returns `session` itself.
import { MS_PER_MINUTE } from '../constants/time';
import {
  createTimer,
  endTimer,
  getElapsedMs,
  hasTimerEnded,
  isTimerExpired,
  pauseTimer,
  resumeTimer,
} from './timer';

/** Returns the break timer once a break has started, otherwise the focus timer. */
export function getCurrentTimer(session) {
  return session.breakTimer ?? session;
}

/** Returns the phase of `session`, or null when it is over. */
export function getSessionPhase(session) {
  if (!hasTimerEnded(getCurrentTimer(session))) {
    return session.breakTimer ? 'break' : 'focus';
  }
  if (session.isOfferPending) {
    return session.breakTimer ? 'focusOffer' : 'breakOffer';
  }
  return null;
}

function replaceCurrentTimer(session, timer) {
  return session.breakTimer ? { ...session, breakTimer: timer } : timer;
}

export function pauseSession(session, nowMs) {
  const timer = getCurrentTimer(session);
  return timer.state === 'running'
    ? replaceCurrentTimer(session, pauseTimer(timer, nowMs))
    : session;
}

export function resumeSession(session, nowMs) {
  const timer = getCurrentTimer(session);
  return timer.state === 'paused'
    ? replaceCurrentTimer(session, resumeTimer(timer, nowMs))
    : session;
}

/** Ends the current timer and enters the offer that follows it. */
export function endCurrentTimer(session, nowMs) {
  const timer = getCurrentTimer(session);
  if (hasTimerEnded(timer)) {
    return session;
  }
  const elapsedMin = Math.floor(getElapsedMs(timer, nowMs) / MS_PER_MINUTE);
  return {
    ...replaceCurrentTimer(session, endTimer(timer, nowMs)),
    actualMin: session.breakTimer ? session.actualMin : elapsedMin,
    isOfferPending: true,
  };
}

export function endTimerIfExpired(session, nowMs) {
  return isTimerExpired(getCurrentTimer(session), nowMs)
    ? endCurrentTimer(session, nowMs)
    : session;
}

export function acceptBreakOffer(session, nowMs) {
  if (getSessionPhase(session) !== 'breakOffer') {
    return session;
  }
  return {
    ...session,
    breakTimer: createTimer(session.breakMin, nowMs),
    isOfferPending: false,
  };
}

/** Ends `session` from any phase, with no offer. */
export function closeSession(session, nowMs) {
  return { ...endCurrentTimer(session, nowMs), isOfferPending: false };
}
