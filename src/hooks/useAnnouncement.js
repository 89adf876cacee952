import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Makes the screen reader speak each new truthy `text`. VoiceOver ignores
 * `aria-live`, and neither platform announces `role="alert"` or `role="status"`.
 */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
