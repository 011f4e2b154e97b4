import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useRef} from 'react';
import {type SheetState, useSheet} from '../../hooks/useSheet';

interface DiscardGuard {
  /** Opens when the user tries to leave with unsaved changes. */
  sheet: SheetState;
  discardChanges: () => void;
  /** Lets the next navigation through, after a save or a deletion. */
  allowLeaving: () => void;
}

export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const sheet = useSheet();
  const blockedAction = useRef<NavigationAction>(null);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, ({data: {action}}) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(action);
    } else {
      blockedAction.current = action;
      sheet.open();
    }
  });

  return {
    sheet,
    discardChanges() {
      sheet.close();
      if (blockedAction.current) {
        navigation.dispatch(blockedAction.current);
      }
    },
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
