import type {AppLifecycle, Clock, Unsubscribe} from '../../src/services/types';

/** One launch of the app's JavaScript process. */
export interface FakeProcess {
  /** Its timers do not fire in the background; overdue ones fire on return. */
  clock: Clock;
  /**
   * Returns `services` as this process sees them. After `kill`, its subscriptions
   * (`on*`) are removed, only its reads (`get*`, `is*`) reach a service, and no
   * promise settles.
   */
  bindServices<Group extends Record<string, object>>(services: Group): Group;
  kill(): void;
}

type Method = (...args: unknown[]) => unknown;

function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}

export function createFakeProcess(
  systemClock: Clock,
  lifecycle: AppLifecycle,
): FakeProcess {
  let isAlive = true;
  const subscriptions = new Set<Unsubscribe>();
  const overdueTimers = new Set<() => void>();

  function trackSubscription(unsubscribe: Unsubscribe): Unsubscribe {
    if (isAlive) {
      subscriptions.add(unsubscribe);
    } else {
      unsubscribe();
    }
    return () => {
      subscriptions.delete(unsubscribe);
      unsubscribe();
    };
  }

  function setTimer(callback: () => void, delayMs: number): Unsubscribe {
    function fireTimer(): void {
      if (lifecycle.isForeground()) {
        cancelTimer();
        callback();
      } else {
        overdueTimers.add(fireTimer);
      }
    }
    const cancelSystemTimer = systemClock.setTimer(fireTimer, delayMs);
    const cancelTimer = trackSubscription(() => {
      cancelSystemTimer();
      overdueTimers.delete(fireTimer);
    });
    return cancelTimer;
  }

  function bindMethod(name: string, method: Method): Method {
    if (/^on[A-Z]/.test(name)) {
      return (...args) => trackSubscription(method(...args) as Unsubscribe);
    }
    const isRead = /^(get|is)[A-Z]/.test(name);
    return (...args) => {
      const result =
        isAlive || isRead ? method(...args) : createPendingPromise();
      return result instanceof Promise
        ? result.finally(() => (isAlive ? undefined : createPendingPromise()))
        : result;
    };
  }

  function bindService(service: object): object {
    return new Proxy(service, {
      get(target, name) {
        const member: unknown = Reflect.get(target, name);
        return typeof member === 'function'
          ? bindMethod(String(name), member.bind(target))
          : member;
      },
    });
  }

  trackSubscription(
    lifecycle.onChange(isForeground => {
      if (isForeground) {
        overdueTimers.forEach(fireTimer => fireTimer());
      }
    }),
  );

  return {
    clock: {now: systemClock.now, setTimer},
    bindServices: services => ({
      ...services,
      ...Object.fromEntries(
        Object.entries(services).map(([name, service]) => [
          name,
          bindService(service),
        ]),
      ),
    }),
    kill() {
      isAlive = false;
      subscriptions.forEach(unsubscribe => unsubscribe());
      subscriptions.clear();
    },
  };
}
