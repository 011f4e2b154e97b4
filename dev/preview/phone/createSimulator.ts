import {createFormatter, type Formatter} from '../../../src/domain/formatter';
import type {Services} from '../../../src/services/types';
import type {
  FakePhone,
  LaunchOptions,
} from '../../../test/fakes/createFakePhone';
import type {FakeAudioPlayer} from '../../../test/fakes/createFakeAudioPlayer';
import {createBrowserAudioPlayer} from '../audio/createBrowserAudioPlayer';
import {createBrowserSpeech} from '../audio/createBrowserSpeech';
import type {PreviewOptions} from '../options';
import {createAppPicker} from '../views/createAppPicker';
import {createFaceCamera} from '../views/createFaceCamera';
import {TimePicker} from '../views/TimePicker';
import {type AppRunner, createAppRunner} from './createAppRunner';
import {type ChangeEmitter, createChangeEmitter} from './createChangeEmitter';
import {type Connectivity, createConnectivity} from './createConnectivity';
import {createSystemShell, type SystemShell} from './createSystemShell';
import {createTimeControls, type TimeControls} from './createTimeControls';
import {createTonePlayer} from './createTonePlayer';
import {clearSession, openSession, saveSession} from './session';

/** The fake phone with the app installed, and its controls. */
export interface Simulator extends AppRunner {
  phone: FakePhone;
  /** Emits after every action and ten times a second. */
  changes: ChangeEmitter;
  time: TimeControls;
  shell: SystemShell;
  connectivity: Connectivity;
  /** Replaces `phone.audioPlayer`, which is silent. */
  audioPlayer: FakeAudioPlayer;
  /** Applies `change` with the app in the background, as a visit to the system settings does. */
  changeSystemSetting(change: () => void): void;
  /** Makes the next page load start its scenario afresh. */
  discardSession(): void;
  getFormatter(): Formatter;
  formatTime(date: Date): string;
}

export function createSimulator(
  options: PreviewOptions,
  container: HTMLElement,
): Simulator {
  const session = openSession(options);
  const {phone} = session;
  const changes = createChangeEmitter();
  const time = createTimeControls(phone, changes.emit);
  const shell = createSystemShell(phone, changes.emit);
  const connectivity = createConnectivity(phone, session.backend);
  const audioPlayer = createBrowserAudioPlayer(phone.clock);
  const speech = createBrowserSpeech();
  let formatter = createFormatter(phone.deviceSettings.getLocaleSettings());

  function createServices(launchOptions: LaunchOptions): Services {
    const services = phone.createServices(launchOptions, {
      account: connectivity.account,
      audioPlayer,
      crashReporter: {
        captureError: error => console.warn('Crash report:', error),
      },
      permissions: shell.permissions,
      speech,
    });
    return {
      ...services,
      AppPicker: createAppPicker(phone.appLocker),
      FaceCamera: createFaceCamera({phone, changes}, services.FaceCamera),
      TimePicker,
    };
  }
  const runner = createAppRunner(phone, container, createServices);

  const save = (): void => saveSession(session, options.scenario);
  window.addEventListener('pagehide', save);
  time.setRunning(options.clock === 'running');
  changes.subscribe(createTonePlayer(phone));
  phone.lifecycle.onChange(changes.emit);

  return {
    phone,
    changes,
    time,
    shell,
    connectivity,
    audioPlayer,
    openApp: runner.openApp,
    killApp() {
      runner.killApp();
      void audioPlayer.stop();
      void speech.stop();
      shell.showScreen('home');
    },
    changeSystemSetting(change) {
      const wasForeground = phone.lifecycle.isForeground();
      phone.lifecycle.setForeground(false);
      change();
      formatter = createFormatter(phone.deviceSettings.getLocaleSettings());
      phone.lifecycle.setForeground(wasForeground);
      changes.emit();
    },
    discardSession() {
      window.removeEventListener('pagehide', save);
      clearSession();
    },
    getFormatter: () => formatter,
    formatTime: date => formatter.formatTime(date.toISOString()),
  };
}
