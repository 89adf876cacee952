import { useState } from 'react';
import { selectRoutineProgress } from '../selectors/routineSelectors';
import { useToday } from './useClock';
import { useSelector } from './useSelector';

function selectIsRunStarted(stores, routineId, date) {
  return selectRoutineProgress(stores, routineId, date).checkedCount > 0;
}

/**
 * Returns the `date` of the run on screen. It follows a date change only while that
 * run has no check; otherwise it stays until `showToday` is called.
 */
export function useRoutineRunDate(routineId) {
  const today = useToday();
  const [date, setDate] = useState(today);
  const isStarted = useSelector(selectIsRunStarted, routineId, date);

  if (date !== today && !isStarted) {
    setDate(today);
  }
  return { date, isToday: date === today, showToday: () => setDate(today) };
}
