import type {Unsubscribe} from '../../../src/services/types';

export interface ChangeEmitter {
  emit(): void;
  subscribe(listener: () => void): Unsubscribe;
  /** Increases with every `emit`. */
  getVersion(): number;
}

export function createChangeEmitter(): ChangeEmitter {
  const listeners = new Set<() => void>();
  let version = 0;
  return {
    emit() {
      version += 1;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getVersion: () => version,
  };
}
