import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {
  DeviceActivitySelectionSheetViewPersisted,
  getFamilyActivitySelectionId,
  type ActivitySelectionMetadata,
} from 'react-native-device-activity';
import type {LockSelection} from '../../../../domain/types';
import type {AppPickerProps} from '../../../types';
import {SELECTION_ID} from '../appGroup';
import {styles} from './styles';

/**
 * The library debounces selection events by 100 ms, so the last one can follow
 * the dismissal. It would be lost if the view were already unmounted.
 */
const CLOSE_DELAY_MS = 400;

/** The event holds only counts; the library deletes the token of an empty selection. */
function readSelection(
  counts: ActivitySelectionMetadata,
): LockSelection | null {
  const token = getFamilyActivitySelectionId(SELECTION_ID);
  if (!token) {
    return null;
  }
  return {
    id: SELECTION_ID,
    token,
    appCount: counts.applicationCount,
    categoryCount: counts.categoryCount,
  };
}

export function AppPicker({onChange, onClose}: AppPickerProps): ReactElement {
  const [isDismissed, setIsDismissed] = useState(false);
  const closePicker = useEffectEvent(onClose);

  useEffect(() => {
    if (isDismissed) {
      const timer = setTimeout(() => closePicker(), CLOSE_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [isDismissed]);

  return (
    <DeviceActivitySelectionSheetViewPersisted
      style={styles.anchor}
      familyActivitySelectionId={SELECTION_ID}
      // The saved selection loads only when this is set. With `true`, a
      // category's apps would count towards the limit of 50.
      includeEntireCategory={false}
      onSelectionChange={event => onChange(readSelection(event.nativeEvent))}
      onDismissRequest={() => setIsDismissed(true)}
    />
  );
}
