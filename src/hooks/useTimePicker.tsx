import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TimePickerProps} from '../services/types';
import {useAppSelector} from './store';
import {useServices} from './useServices';
import {useSheet} from './useSheet';

type PickerOptions = Pick<
  TimePickerProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'onConfirm'
>;

/** Returns the system picker, in the phone's locale, and a function that opens it. */
export function useTimePicker({onConfirm, ...options}: PickerOptions): {
  picker: ReactElement | null;
  openPicker: () => void;
} {
  const {t} = useTranslation();
  const {TimePicker} = useServices();
  const locale = useAppSelector(state => state.device.locale);
  const {isOpen, open, close} = useSheet();

  const picker = isOpen ? (
    <TimePicker
      {...options}
      languageTag={locale.languageTag}
      uses24HourClock={locale.uses24HourClock}
      confirmLabel={t('common.done')}
      cancelLabel={t('ui.cancel')}
      onConfirm={value => {
        close();
        onConfirm(value);
      }}
      onCancel={close}
    />
  ) : null;
  return {picker, openPicker: open};
}
