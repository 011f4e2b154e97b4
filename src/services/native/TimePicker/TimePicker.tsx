import type {ReactElement} from 'react';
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
  return (
    <DateTimePickerModal
      isVisible
      mode={mode}
      date={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onConfirm={onConfirm}
      onCancel={onCancel}
      // Android. The dialog takes its colours from AppTheme in styles.xml.
      is24Hour={uses24HourClock}
      positiveButton={{label: confirmLabel}}
      negativeButton={{label: cancelLabel}}
      // iOS
      isDarkModeEnabled
      themeVariant="dark"
      buttonTextColorIOS={colors.accent}
      pickerStyleIOS={styles.picker}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
    />
  );
}
