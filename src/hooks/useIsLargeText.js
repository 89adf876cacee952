import { useSelector } from './useSelector';

const LARGE_FONT_SCALE = 1.3;

function selectIsLargeText({ locale }) {
  return locale.getValue('fontScale') > LARGE_FONT_SCALE;
}

/** Returns whether the system text size is too large for side-by-side layouts. */
export function useIsLargeText() {
  return useSelector(selectIsLargeText);
}
