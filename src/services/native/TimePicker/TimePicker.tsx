import {useState, type ReactElement} from 'react';
import {Platform} from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import {colors} from '../../../theme/colors';
import type {TimePickerProps} from '../../types';
import {styles} from './styles';

/** `languageTag` is not passed on: an explicit locale makes iOS ignore the 24-hour setting. */
export function TimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  uses24HourClock,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  // iOS reports this value only once the picker is dismissed. `onConfirm` may close a parent
  // modal, and a modal that is still presenting another stays on screen and blocks all touches.
  const [confirmedValue, setConfirmedValue] = useState<Date>();

  function handleCancel(): void {
    // The backdrop still takes presses while a confirmed picker slides out.
    if (!confirmedValue) {
      onCancel();
    }
  }

  function handleDismiss(): void {
    if (confirmedValue) {
      onConfirm(confirmedValue);
    }
  }

  return (
    <DateTimePickerModal
      isVisible={!confirmedValue}
      mode={mode}
      date={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onConfirm={Platform.OS === 'ios' ? setConfirmedValue : onConfirm}
      onCancel={handleCancel}
      // Android. The dialog takes its colours from AppTheme in styles.xml.
      is24Hour={uses24HourClock}
      positiveButton={{label: confirmLabel}}
      negativeButton={{label: cancelLabel}}
      // iOS
      modalPropsIOS={{onDismiss: handleDismiss}}
      isDarkModeEnabled
      themeVariant="dark"
      buttonTextColorIOS={colors.accent}
      pickerStyleIOS={styles.picker}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
    />
  );
}
