import { useSafeAreaInsets } from 'react-native-safe-area-context';

const BAR_HEIGHT = 60;
const MIN_BOTTOM_MARGIN = 12;
const CONTENT_GAP = 20;

/**
 * Returns the floating bar's `bottomMargin`, the `contentInset` that keeps scrolled
 * content clear of it, and its `keyboardOffset` for `KeyboardStickyView`.
 */
export function useBottomBarLayout() {
  const bottomMargin = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN);
  return {
    bottomMargin,
    contentInset: bottomMargin + BAR_HEIGHT + CONTENT_GAP,
    keyboardOffset: { opened: bottomMargin - MIN_BOTTOM_MARGIN },
  };
}
