import {AppState} from 'react-native';
import type {AppLifecycle} from '../types';

/**
 * iOS is `inactive` under a system prompt or the app switcher. That counts as
 * background, so answering a prompt is a return to the foreground.
 */
export function createLifecycle(): AppLifecycle {
  return {
    isForeground: () => AppState.currentState === 'active',

    onChange(listener) {
      const subscription = AppState.addEventListener('change', state =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
