import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {createApp} from '../src/createApp';
import {createTestPhone, type TestPhoneOptions} from './createTestPhone';
import type {FakePhone} from './fakes/createFakePhone';

const SAFE_AREA = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};
const TRANSITION_MS = 100;

// The app's own timers use the fake clock. These belong to animations and lists.
beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});

/**
 * Runs `task` with React rendering as it does on a phone, then ends screen transitions.
 * `act` would hold back every render and effect until the clock had stopped moving.
 */
async function runAndSettle(phone: FakePhone, task: () => unknown) {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  try {
    await task();
    await phone.clock.advanceBy(0);
  } finally {
    globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  }
  for (let round = 0; round < 2; round += 1) {
    await act(async () => {
      await phone.clock.advanceBy(0);
      jest.advanceTimersByTime(TRANSITION_MS);
    });
  }
}

/** Returns the controls of an app that is installed on `phone` and not running. */
export function installApp(phone: FakePhone) {
  let unmount: (() => void) | null = null;

  const app = {
    phone,
    /** The number of React commits so far. */
    commitCount: 0,
    /** Runs a change outside the app, such as one on a fake, and lets the app react. */
    run: (task: () => unknown) => runAndSettle(phone, task),
    advanceBy: (durationMs: number) =>
      app.run(() => phone.clock.advanceBy(durationMs)),
    /** A string without a zone is local time. */
    advanceTo: (date: Date | string) =>
      app.run(() => phone.clock.advanceTo(date)),
    /** Presses the control with this accessible name. A string must match whole. */
    press: (name: string | RegExp, role = 'button') =>
      app.pressElement(screen.getByRole(role, {name})),
    async pressElement(element: Parameters<typeof fireEvent.press>[0]) {
      fireEvent.press(element);
      await app.run(() => {});
    },
    moveToBackground: () => app.run(() => phone.lifecycle.setForeground(false)),
    moveToForeground: () => app.run(() => phone.lifecycle.setForeground(true)),
    /** Ends the process without letting it clean up. */
    kill() {
      phone.killApp();
      unmount?.();
      unmount = null;
    },
    stayClosedUntil(date: Date | string) {
      app.kill();
      return app.advanceTo(date);
    },
    /** Starts a new process, after killing the running one. */
    async launch() {
      app.kill();
      const App = createApp(phone.createServices());
      unmount = render(
        <SafeAreaProvider initialMetrics={SAFE_AREA}>
          <Profiler id="app" onRender={() => (app.commitCount += 1)}>
            <App />
          </Profiler>
        </SafeAreaProvider>,
      ).unmount;
      await app.run(() => {});
    },
    /** Lies down in front of the open Bed Check until it passes. */
    async passBedCheck() {
      phone.camera.posture = 'lying';
      await app.advanceBy(3500);
    },
  };
  return app;
}

export type TestApp = ReturnType<typeof installApp>;

/** Launches the whole app on a fake phone. */
export async function renderApp(options: TestPhoneOptions = {}) {
  const app = installApp(createTestPhone(options));
  await app.launch();
  return app;
}
