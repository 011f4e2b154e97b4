import {useIsFocused} from '@react-navigation/native';
import {useAppSelector} from './store';

/** Returns true while this screen is on top and the app is in the foreground. */
export function useIsActive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(state => state.device.isForeground);
  return isFocused && isForeground;
}
