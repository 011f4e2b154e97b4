import {useEffect} from 'react';
import {useServices} from '../../hooks/useServices';

export function useKeepAwake(isEnabled: boolean): void {
  const {display} = useServices();
  useEffect(() => {
    if (isEnabled) {
      display.setKeepAwake(true);
      return () => display.setKeepAwake(false);
    }
  }, [display, isEnabled]);
}
