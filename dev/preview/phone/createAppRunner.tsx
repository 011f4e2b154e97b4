import {createRoot, type Root} from 'react-dom/client';
import {createApp} from '../../../src/createApp';
import type {Services} from '../../../src/services/types';
import type {
  FakePhone,
  LaunchOptions,
} from '../../../test/fakes/createFakePhone';

/** Starts and ends the app's process. */
export interface AppRunner {
  /** Launches the app, or returns it to the foreground. */
  openApp(): void;
  killApp(): void;
}

export function createAppRunner(
  phone: FakePhone,
  container: HTMLElement,
  createServices: (options: LaunchOptions) => Services,
): AppRunner {
  let root: Root | null = null;

  /** A headless process draws nothing until it first comes to the foreground. */
  function launchApp(options: LaunchOptions): void {
    const services = createServices(options);
    const App = createApp(services);
    function mountApp(isForeground: boolean): void {
      if (isForeground && !root) {
        root = createRoot(container);
        root.render(<App />);
      }
    }
    mountApp(options.isForeground);
    services.lifecycle.onChange(mountApp);
  }

  phone.onLaunchRequest(launchApp);

  return {
    openApp() {
      if (phone.getProcess()) {
        phone.lifecycle.setForeground(true);
      } else {
        launchApp({isForeground: true});
      }
    },
    killApp() {
      // The process ends first, so that no effect cleanup reaches the phone.
      phone.killApp();
      root?.unmount();
      root = null;
    },
  };
}
