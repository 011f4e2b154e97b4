import {Platform, ReactNativeVersion} from 'react-native';
import {setUpTests} from 'react-native-reanimated';
import {DEFAULT_TIME_ZONE, setTimeZone} from './timeZone';

setUpTests();

// The preset's mock reports version 1000.0.0, for which the stack navigator uses a deprecated API.
Object.assign(Platform.constants.reactNativeVersion, {
  major: ReactNativeVersion.major,
  minor: ReactNativeVersion.minor,
});

afterEach(() => setTimeZone(DEFAULT_TIME_ZONE));
