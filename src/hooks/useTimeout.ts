import {useEffect, useState} from 'react';
import {useServices} from './useServices';

/** Returns true once `delayMs` has passed since mounting. */
export function useTimeout(delayMs: number): boolean {
  const {clock} = useServices();
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(
    () => clock.setTimer(() => setHasElapsed(true), delayMs),
    [clock, delayMs],
  );
  return hasElapsed;
}
