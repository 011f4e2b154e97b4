import {AppRegistry} from 'react-native';
import {createApp} from '../../src/createApp';
import {createNativeServices} from '../../src/services/native/createNativeServices';
import {loadAuthPersistence} from '../../src/services/native/loadAuthPersistence';
import {createFakeBilling} from '../../test/fakes/createFakeBilling';
import {LOOPBACK_HOST} from '../backend/addresses';
import {createEmulatorAccount} from '../backend/createEmulatorAccount';
import {InstrumentedCamera} from './InstrumentedCamera/InstrumentedCamera';

/**
 * The iOS simulator shares the computer's loopback, and `npm run android` forwards it.
 * For an iPhone, use the computer's LAN address and bind the emulators to 0.0.0.0 in firebase.json.
 */
const EMULATOR_HOST = LOOPBACK_HOST;

const nativeServices = createNativeServices();

const App = createApp({
  ...nativeServices,
  account: createEmulatorAccount({
    getPersistence: loadAuthPersistence,
    host: EMULATOR_HOST,
  }),
  billing: createFakeBilling(nativeServices.clock),
  FaceCamera: InstrumentedCamera,
});

AppRegistry.registerComponent('main', () => App);
