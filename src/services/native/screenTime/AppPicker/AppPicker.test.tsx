import {act, render} from '@testing-library/react-native';
import * as deviceActivity from 'react-native-device-activity';
import {AppPicker} from './AppPicker.ios';

jest.mock('react-native-device-activity', () => ({
  DeviceActivitySelectionSheetViewPersisted: jest.fn(() => null),
  getFamilyActivitySelectionId: jest.fn(),
}));

const library = jest.mocked(deviceActivity);

function renderPicker() {
  const callbacks = {onChange: jest.fn(), onClose: jest.fn()};
  render(<AppPicker {...callbacks} />);
  return callbacks;
}

function getSheetProps() {
  return library.DeviceActivitySelectionSheetViewPersisted.mock.lastCall[0];
}

function emitSelection(applicationCount, categoryCount) {
  getSheetProps().onSelectionChange({
    nativeEvent: {applicationCount, categoryCount, webDomainCount: 0},
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('passes both props that the library needs to load the saved selection', () => {
  renderPicker();

  expect(getSheetProps()).toMatchObject({
    familyActivitySelectionId: 'lockedApps',
    includeEntireCategory: false,
  });
});

it('reports the counts with the saved token', () => {
  library.getFamilyActivitySelectionId.mockReturnValue('b3BhcXVl');
  const {onChange} = renderPicker();

  emitSelection(6, 1);

  expect(onChange).toHaveBeenCalledWith({
    id: 'lockedApps',
    token: 'b3BhcXVl',
    appCount: 6,
    categoryCount: 1,
  });
});

it('reports null for an empty selection', () => {
  library.getFamilyActivitySelectionId.mockReturnValue(undefined);
  const {onChange} = renderPicker();

  emitSelection(0, 0);

  expect(onChange).toHaveBeenCalledWith(null);
});

it("stays open for the library's 100 ms debounce after a dismissal", () => {
  const {onClose} = renderPicker();

  act(() => getSheetProps().onDismissRequest());
  act(() => jest.advanceTimersByTime(100));

  expect(onClose).not.toHaveBeenCalled();
});

it('closes after a dismissal', () => {
  const {onClose} = renderPicker();

  act(() => getSheetProps().onDismissRequest());
  act(() => jest.runOnlyPendingTimers());

  expect(onClose).toHaveBeenCalledTimes(1);
});
