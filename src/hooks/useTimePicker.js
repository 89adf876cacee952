import { useRuntime } from '../context/RuntimeContext';
import { useSheet } from './useSheet';

/** Returns `openTimePicker({ title, value, onChange })`, with times as 'HH:mm'. */
export function useTimePicker() {
  const { TimePicker } = useRuntime().services;
  const openSheet = useSheet();
  return props => openSheet(TimePicker, props);
}
