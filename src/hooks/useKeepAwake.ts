import {useEffect} from 'react';
import {useServices} from './useServices';

// Two screens overlap during a transition, and the first to leave must not release the display.
let holderCount = 0;

export function useKeepAwake(isEnabled = true): void {
  const {display} = useServices();
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    holderCount += 1;
    display.setKeepAwake(true);
    return () => {
      holderCount -= 1;
      display.setKeepAwake(holderCount > 0);
    };
  }, [display, isEnabled]);
}
