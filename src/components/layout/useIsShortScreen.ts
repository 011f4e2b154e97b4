import {useWindowDimensions} from 'react-native';

const SHORT_SCREEN_HEIGHT = 700;

/** Returns true where artwork must shrink to leave room for text. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
