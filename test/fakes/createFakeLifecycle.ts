import type {AppLifecycle} from '../../src/services/types';

export interface FakeLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  let isForeground = false;
  const listeners = new Set<(isForeground: boolean) => void>();

  return {
    isForeground: () => isForeground,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground(value) {
      if (value !== isForeground) {
        isForeground = value;
        [...listeners].forEach(listener => listener(value));
      }
    },
  };
}
