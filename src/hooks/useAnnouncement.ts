import {useEffect} from 'react';
import {useServices} from './useServices';

/** Makes the screen reader speak `message` on mounting and whenever it changes. */
export function useAnnouncement(message: string): void {
  const {screenReader} = useServices();
  useEffect(() => screenReader.announce(message), [message, screenReader]);
}
