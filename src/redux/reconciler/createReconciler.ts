import {createTaskQueue} from '../../domain/createTaskQueue';
import {SECOND_MS} from '../../domain/instant';
import {ALARM_PERMISSIONS} from '../../domain/types';
import type {Services, Unsubscribe} from '../../services/types';
import type {Persistence} from '../persistence/createPersistence';
import {PERSISTED_KEYS} from '../persistence/rowFormat';
import {selectNextDeadline} from '../selectors/deadline';
import {schedulingSettled} from '../slices/device';
import type {AppStore, RootState} from '../types';
import {advanceState} from './advanceState';
import {applyLockPlan} from './applyLockPlan';
import {applyNotificationPlan} from './applyNotificationPlan';

const RETRY_DELAY_MS = 30 * SECOND_MS;

export interface Reconciler {
  /** Reconciles now, and from then on whenever an input changes. Requires a rehydrated store. */
  start(): Promise<void>;
  /** Advances the state, stores it and applies both plans. Never rejects. */
  reconcileDevice(): Promise<void>;
  /** Removes every notification, shield and app selection from the system. */
  clearDevice(): Promise<void>;
}

function getInputs(state: RootState): unknown[] {
  return [
    ...PERSISTED_KEYS.map(key => state[key]),
    state.alarm.silencedUntil,
    state.device.permissions,
    state.playback.session?.nightId,
  ];
}

/** Returns the only code that schedules or cancels notifications and locks. */
export function createReconciler(
  {clock, notifier, appLocker, crashReporter}: Services,
  persistence: Persistence,
  getStore: () => AppStore,
): Reconciler {
  const enqueueTask = createTaskQueue();
  const cancelledIds = new Set<string>();
  let reconciledInputs: unknown[] = [];
  let waitingRun: Promise<void> | null = null;
  let cancelTimer: Unsubscribe | undefined;

  // Null on a cold start. Triggers armed under other permissions may be inexact or absent.
  let armedStatuses: string | null = null;

  function setDeadlineTimer(): void {
    const state = getStore().getState();
    const {hasSchedulingFailure, hasWriteFailure} = state.device;
    const delayMs = Math.min(
      Date.parse(selectNextDeadline(state)) - clock.now().getTime(),
      hasSchedulingFailure || hasWriteFailure ? RETRY_DELAY_MS : Infinity,
    );
    cancelTimer?.();
    cancelTimer = clock.setTimer(
      () => void reconcileDevice(),
      Math.max(0, delayMs),
    );
  }

  async function applyNotifications(): Promise<void> {
    const {dispatch, getState} = getStore();
    const {permissions} = getState().device;
    const statuses = ALARM_PERMISSIONS.map(kind => permissions[kind]).join();
    const overwritesPending = statuses !== armedStatuses;
    await dispatch(applyNotificationPlan({overwritesPending, cancelledIds}));
    armedStatuses = statuses;
  }

  async function applyPlans(): Promise<void> {
    const {dispatch} = getStore();
    waitingRun = null;
    const results = await Promise.allSettled([
      applyNotifications(),
      dispatch(applyLockPlan()),
    ]);
    const failures = results.filter(result => result.status === 'rejected');
    failures.forEach(failure => crashReporter.captureError(failure.reason));
    dispatch(schedulingSettled({hasFailed: failures.length > 0}));
  }

  async function reconcileDevice(): Promise<void> {
    const {dispatch, getState} = getStore();
    dispatch(advanceState());
    reconciledInputs = getInputs(getState());
    setDeadlineTimer();
    // A run that has not started yet will read the latest state, so requests share it.
    waitingRun ??= enqueueTask(applyPlans);
    await Promise.all([waitingRun, persistence.flush()]);
    // A failure brings the next run forward.
    setDeadlineTimer();
  }

  async function reconcileChangedInputs(): Promise<void> {
    // Deferred, so that a thunk's consecutive actions are seen together.
    await Promise.resolve();
    const inputs = getInputs(getStore().getState());
    if (inputs.some((input, index) => input !== reconciledInputs[index])) {
      await reconcileDevice();
    }
  }

  return {
    start() {
      getStore().subscribe(() => void reconcileChangedInputs());
      return reconcileDevice();
    },
    reconcileDevice,
    clearDevice: () =>
      enqueueTask(async () => {
        appLocker.clear();
        await notifier.cancelAll();
      }),
  };
}
