import {AccessibilityInfo} from 'react-native';
import type {ScreenReader} from '../types';

export function createScreenReader(): ScreenReader {
  return {
    isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    announce: message => AccessibilityInfo.announceForAccessibility(message),
    focus: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}
