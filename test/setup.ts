import {setUpTests} from 'react-native-reanimated';
import {DEFAULT_TIME_ZONE, setTimeZone} from './timeZone';

setUpTests();

afterEach(() => setTimeZone(DEFAULT_TIME_ZONE));
