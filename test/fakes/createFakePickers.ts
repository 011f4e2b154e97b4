import {type ComponentType, useEffect} from 'react';
import type {AppPickerProps, TimePickerProps} from '../../src/services/types';
import {buildLockSelection} from '../builders';
import type {FakeAppLocker} from './createFakeAppLocker';

interface FakePicker<Props> {
  /** Draws nothing: a test answers it through the picker's methods. */
  View: ComponentType<Props>;
  isOpen(): boolean;
  /** Returns the props of the mounted view. Throws when the picker is closed. */
  getProps(): Props;
}

function createFakePicker<Props>(name: string): FakePicker<Props> {
  let mountedProps: Props | null = null;
  return {
    View(props) {
      useEffect(() => {
        mountedProps = props;
        return () => {
          mountedProps = null;
        };
      }, [props]);
      return null;
    },
    isOpen: () => mountedProps !== null,
    getProps() {
      if (mountedProps === null) {
        throw new Error(`${name} is not mounted.`);
      }
      return mountedProps;
    },
  };
}

export interface FakeTimePicker extends FakePicker<TimePickerProps> {
  /** Confirms a local time, `HH:MM`, on the date of the picker's value. */
  confirmTime(time: string): void;
  /** Confirms a local date, `YYYY-MM-DD`, at the time of the picker's value. */
  confirmDate(date: string): void;
  cancel(): void;
}

export function createFakeTimePicker(): FakeTimePicker {
  const picker = createFakePicker<TimePickerProps>('TimePicker');
  return {
    ...picker,
    confirmTime(time) {
      const {value, onConfirm} = picker.getProps();
      const [hour = NaN, minute = NaN] = time.split(':').map(Number);
      const result = new Date(value);
      result.setHours(hour, minute);
      onConfirm(result);
    },
    confirmDate(date) {
      const {value, onConfirm} = picker.getProps();
      const [year = NaN, month = NaN, day = NaN] = date.split('-').map(Number);
      const result = new Date(value);
      result.setFullYear(year, month - 1, day);
      onConfirm(result);
    },
    cancel: () => picker.getProps().onCancel(),
  };
}

export interface FakeAppPicker extends FakePicker<AppPickerProps> {
  /** Stores the selection in the app locker, reports it and closes the picker. */
  select(appCount: number, categoryCount?: number): void;
  close(): void;
}

export function createFakeAppPicker(appLocker: FakeAppLocker): FakeAppPicker {
  const picker = createFakePicker<AppPickerProps>('AppPicker');
  return {
    ...picker,
    select(appCount, categoryCount = 0) {
      const {onChange, onClose} = picker.getProps();
      const selection =
        appCount + categoryCount > 0
          ? buildLockSelection({appCount, categoryCount})
          : null;
      appLocker.setSelection(selection);
      onChange(selection);
      onClose();
    },
    close: () => picker.getProps().onClose(),
  };
}
