import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

export interface SheetState {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** Holds a sheet's visibility. The sheet closes when its screen is covered, so it never hides the alarm. */
export function useSheet(): SheetState {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => setIsOpen(true), []);
  const close = useCallback(() => setIsOpen(false), []);
  useFocusEffect(useCallback(() => close, [close]));
  return {isOpen, open, close};
}
