import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Modal, Platform} from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import {TimePicker} from './TimePicker';

// The modal library runs for real, in its iOS variant, around a mock of the system picker.
jest.mock('@react-native-community/datetimepicker', () => 'SystemPicker');

const VALUE = new Date('2027-01-15T22:30:00Z');

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function renderPicker(changes = {}) {
  const props = {
    mode: 'time',
    value: VALUE,
    languageTag: 'en-GB',
    uses24HourClock: true,
    confirmLabel: 'Done',
    cancelLabel: 'Not now',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...changes,
  };
  render(<TimePicker {...props} />);
  return {...props, systemPicker: screen.UNSAFE_getByType('SystemPicker')};
}

it('opens a dark time picker at the value', () => {
  const {systemPicker} = renderPicker();

  expect(systemPicker.props).toMatchObject({
    mode: 'time',
    value: VALUE,
    themeVariant: 'dark',
  });
});

it('limits a date picker to the range', () => {
  const range = {minimumDate: VALUE, maximumDate: new Date('2027-04-15')};

  const {systemPicker} = renderPicker({mode: 'date', ...range});

  expect(systemPicker.props).toMatchObject({mode: 'date', ...range});
});

it('confirms the picked value when iOS has dismissed the picker', () => {
  const {systemPicker, onConfirm} = renderPicker();
  const pickedValue = new Date('2027-01-15T23:15:00Z');

  fireEvent(systemPicker, 'change', {type: 'set'}, pickedValue);
  fireEvent.press(screen.getByRole('button', {name: 'Done'}));
  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');

  expect(onConfirm).toHaveBeenCalledWith(pickedValue);
});

it('hides the picker on iOS before it confirms', () => {
  const {onConfirm} = renderPicker();

  fireEvent.press(screen.getByRole('button', {name: 'Done'}));
  act(() => jest.runAllTimers());

  expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
  expect(onConfirm).not.toHaveBeenCalled();
});

it('ignores a cancellation while a confirmed picker slides out', () => {
  const {onCancel} = renderPicker();

  fireEvent.press(screen.getByRole('button', {name: 'Done'}));
  fireEvent.press(screen.getByRole('button', {name: 'Not now'}));

  expect(onCancel).not.toHaveBeenCalled();
});

it('confirms at once on Android, which has no dismissal event', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const {onConfirm} = renderPicker();

  fireEvent.press(screen.getByRole('button', {name: 'Done'}));

  expect(onConfirm).toHaveBeenCalledWith(VALUE);
});

it('reports a cancellation', () => {
  const {onCancel} = renderPicker();

  fireEvent.press(screen.getByRole('button', {name: 'Not now'}));

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it("passes the clock format and the labels for Android's dialog", () => {
  renderPicker({uses24HourClock: false});

  expect(screen.UNSAFE_getByType(DateTimePickerModal).props).toMatchObject({
    is24Hour: false,
    positiveButton: {label: 'Done'},
    negativeButton: {label: 'Not now'},
  });
});
