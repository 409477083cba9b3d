import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Announces each new `message` on iOS, where `aria-live` has no effect. */
export const useVoiceOverAnnouncement = message => {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message]);
};
