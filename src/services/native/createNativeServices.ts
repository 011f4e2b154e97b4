import releaseConfig from '../../../release.config.json';
import {createUnavailableBilling} from '../billing/createUnavailableBilling';
import {createFirebaseAccount} from '../firebase/createFirebaseAccount';
import type {Services} from '../types';
import {createCrashReporter} from './crashReporter/createCrashReporter';
import {createAudioPlayer} from './createAudioPlayer';
import {createClock} from './createClock';
import {createDeviceSettings} from './createDeviceSettings';
import {createDisplay} from './createDisplay';
import {createHaptics} from './createHaptics';
import {createLifecycle} from './createLifecycle';
import {createNotifier} from './createNotifier';
import {createScreenReader} from './createScreenReader';
import {createSpeech} from './createSpeech';
import {createStorage} from './createStorage';
import {FaceCamera} from './FaceCamera/FaceCamera';
import {loadAuthPersistence} from './loadAuthPersistence';
import {createPermissions} from './permissions/createPermissions';
import {createAppLocker} from './screenTime/appLocker';
import {AppPicker} from './screenTime/AppPicker/AppPicker';
import {TimePicker} from './TimePicker/TimePicker';

/** Returns the services of a release build. Call it once: it starts Sentry and registers the background handler. */
export function createNativeServices(): Services {
  const {firebase, sentryDsn} = releaseConfig;
  return {
    // First, so that it reports a failure of any other adapter.
    crashReporter: createCrashReporter(sentryDsn),
    account: createFirebaseAccount({
      firebaseOptions: firebase.projectId ? firebase : null,
      getPersistence: loadAuthPersistence,
    }),
    appLocker: createAppLocker(),
    audioPlayer: createAudioPlayer(),
    billing: createUnavailableBilling(),
    clock: createClock(),
    deviceSettings: createDeviceSettings(),
    display: createDisplay(),
    haptics: createHaptics(),
    lifecycle: createLifecycle(),
    notifier: createNotifier(),
    permissions: createPermissions(),
    screenReader: createScreenReader(),
    speech: createSpeech(),
    storage: createStorage(),
    AppPicker,
    FaceCamera,
    TimePicker,
  };
}
