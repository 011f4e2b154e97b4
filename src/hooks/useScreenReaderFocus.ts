import {type RefObject, useEffect} from 'react';
import type {View} from 'react-native';
import {useIsActive} from './useIsActive';
import {useServices} from './useServices';

/** The system moves the cursor to the first element during a screen transition. */
const TRANSITION_MS = 600;

/** Moves the screen reader's cursor to `viewRef` whenever the screen becomes active. */
export function useScreenReaderFocus(viewRef: RefObject<View | null>): void {
  const {clock, screenReader} = useServices();
  const isActive = useIsActive();
  useEffect(() => {
    if (isActive) {
      return clock.setTimer(() => {
        if (viewRef.current) {
          screenReader.focus(viewRef.current);
        }
      }, TRANSITION_MS);
    }
  }, [clock, isActive, screenReader, viewRef]);
}
