import type {LockActivity, LockSelection} from '../../src/domain/types';
import type {AppLocker, Clock, ShieldWindow} from '../../src/services/types';
import type {FakePermissions} from './createFakePermissions';

const MAX_ACTIVITIES = 20;
const MIN_ACTIVITY_MINUTES = 15;
const MAX_SHIELDED_APPS = 50;
const MONITOR_TOLERANCE_MS = 60_000;
const MINUTES_PER_DAY = 24 * 60;

type TimeOfDay = LockActivity['start'];

const ACTIVITY_EDGES = ['start', 'end'] as const;
type ActivityEdge = (typeof ACTIVITY_EDGES)[number];

export interface AppLockerCall {
  method: 'startActivity' | 'stopActivity';
  name: string;
}

export interface FakeAppLocker extends AppLocker {
  /** Every start and stop of an activity, oldest first. */
  readonly calls: AppLockerCall[];
  /** Makes `startActivity` reject. */
  failsMonitoring: boolean;
  getWindows(): ShieldWindow[];
  getSelection(): LockSelection | null;
  /** Stores the selection as the system picker does. Without one, nothing is shielded. */
  setSelection(selection: LockSelection | null): void;
  /** Opens a selected app: returns the shield's title, or null when the app opens normally. */
  getShieldTitle(): string | null;
}

function getMinutesBetween(start: TimeOfDay, end: TimeOfDay): number {
  const minutes = (end.hour - start.hour) * 60 + end.minute - start.minute;
  return (minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Returns the latest instant, up to `now`, at which the local time was `time`. */
function getLastOccurrenceMs(time: TimeOfDay, now: Date): number {
  const [year, month, day] = [now.getFullYear(), now.getMonth(), now.getDate()];
  const today = new Date(year, month, day, time.hour, time.minute);
  const yesterday = new Date(year, month, day - 1, time.hour, time.minute);
  return (today <= now ? today : yesterday).getTime();
}

function isRunning({start, end}: LockActivity, now: Date): boolean {
  return getLastOccurrenceMs(start, now) > getLastOccurrenceMs(end, now);
}

function validateActivity(activity: LockActivity, otherNames: string[]): void {
  const {name, start, end} = activity;
  if (otherNames.length >= MAX_ACTIVITIES) {
    throw new Error(`${name} exceeds ${MAX_ACTIVITIES} monitored activities.`);
  }
  if (getMinutesBetween(start, end) < MIN_ACTIVITY_MINUTES) {
    throw new Error(`${name} is under ${MIN_ACTIVITY_MINUTES} minutes long.`);
  }
  if (name.includes('_')) {
    throw new Error(`${name} contains an underscore.`);
  }
  if (
    otherNames.some(other => other.startsWith(name) || name.startsWith(other))
  ) {
    throw new Error(`${name} shares a prefix with another activity name.`);
  }
}

/** Screen Time with the app's monitor extension, which runs whether or not the app does. */
export function createFakeAppLocker(
  clock: Clock,
  permissions: FakePermissions,
): FakeAppLocker {
  const activities = new Map<string, LockActivity>();
  let windows: ShieldWindow[] = [];
  let selection: LockSelection | null = null;
  let shieldTitle: string | null = null;
  let lastUpdateMs = clock.now().getTime();

  /** A start callback locks or unlocks; an end callback only unlocks. */
  function runMonitor(edge: ActivityEdge, instantMs: number): void {
    const instant = new Date(instantMs + MONITOR_TOLERANCE_MS).toISOString();
    const window = windows.find(
      ({startAt, endAt}) => startAt <= instant && instant < endAt,
    );
    if (edge === 'start' || !window) {
      shieldTitle = window?.shieldTitle ?? null;
    }
  }

  /**
   * Runs the latest start and end callback of each activity since the previous call.
   * Callbacks are derived on demand, so they follow time zone and clock changes.
   */
  function runDueCallbacks(): void {
    const now = clock.now();
    [...activities.values()]
      .flatMap(activity =>
        ACTIVITY_EDGES.map(edge => ({
          edge,
          instantMs: getLastOccurrenceMs(activity[edge], now),
        })),
      )
      .filter(({instantMs}) => instantMs > lastUpdateMs)
      .sort((a, b) => a.instantMs - b.instantMs)
      .forEach(({edge, instantMs}) => runMonitor(edge, instantMs));
    lastUpdateMs = now.getTime();
  }

  /** Applies `change` unless the platform has no Screen Time. */
  function applyChange(change: () => void): void {
    if (permissions.getStatusSync('screenTime') !== 'unsupported') {
      runDueCallbacks();
      change();
    }
  }

  /** The system calls the monitor at once when a running activity is started or stopped. */
  function runMonitorIfRunning(
    edge: ActivityEdge,
    activity: LockActivity | undefined,
  ): void {
    if (activity && isRunning(activity, clock.now())) {
      runMonitor(edge, clock.now().getTime());
    }
  }

  function isAuthorized(): boolean {
    return permissions.getStatusSync('screenTime') === 'granted';
  }

  const appLocker: FakeAppLocker = {
    calls: [],
    failsMonitoring: false,
    storeWindows: value =>
      applyChange(() => {
        windows = value;
      }),
    getActivityNames: () => [...activities.keys()],
    startActivity: async activity =>
      applyChange(() => {
        const {name} = activity;
        appLocker.calls.push({method: 'startActivity', name});
        if (appLocker.failsMonitoring || !isAuthorized()) {
          throw new Error(`Screen Time refused to monitor ${name}.`);
        }
        const otherNames = [...activities.keys()].filter(key => key !== name);
        validateActivity(activity, otherNames);
        activities.set(name, activity);
        runMonitorIfRunning('start', activity);
      }),
    stopActivity: name =>
      applyChange(() => {
        appLocker.calls.push({method: 'stopActivity', name});
        runMonitorIfRunning('end', activities.get(name));
        activities.delete(name);
      }),
    lock: title =>
      applyChange(() => {
        shieldTitle = title;
      }),
    unlock: () =>
      applyChange(() => {
        shieldTitle = null;
      }),
    clear: () =>
      applyChange(() => {
        activities.clear();
        windows = [];
        selection = null;
        shieldTitle = null;
      }),
    getWindows: () => windows,
    getSelection: () => selection,
    setSelection(value) {
      selection = value;
    },
    getShieldTitle() {
      runDueCallbacks();
      const isShieldable =
        selection !== null && selection.appCount <= MAX_SHIELDED_APPS;
      return isAuthorized() && isShieldable ? shieldTitle : null;
    },
  };
  return appLocker;
}
