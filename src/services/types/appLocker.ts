import type {LockActivity, LockWindow} from '../../domain/types';

export interface ShieldWindow extends LockWindow {
  shieldTitle: string;
}

/** Screen Time access. On a platform without it, every method does nothing. */
export interface AppLocker {
  /** Stores the windows that the monitor extension evaluates on every activity callback. */
  storeWindows(windows: ShieldWindow[]): void;
  getActivityNames(): string[];
  startActivity(activity: LockActivity): Promise<void>;
  stopActivity(name: string): void;
  /** Shields the selected apps now. */
  lock(shieldTitle: string): void;
  unlock(): void;
  /** Removes the windows, activities, shield and app selection. */
  clear(): void;
}
