import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {createI18n} from '../../../i18n/createI18n';
import {BottomSheet} from './BottomSheet';

jest.useFakeTimers();

function renderSheet() {
  const onClose = jest.fn();
  render(
    <I18nextProvider i18n={createI18n()}>
      <SafeAreaInsetsContext value={{top: 0, right: 0, bottom: 0, left: 0}}>
        <BottomSheet isOpen title="Tonight" onClose={onClose} />
      </SafeAreaInsetsContext>
    </I18nextProvider>,
  );
  return onClose;
}

async function dragSheet(endEvent) {
  fireGestureHandler(getByGestureTestId('sheet-drag'), [
    {state: State.END, ...endEvent},
  ]);
  await act(() => jest.advanceTimersByTimeAsync(500));
}

describe('BottomSheet', () => {
  it('closes on a press of the backdrop', async () => {
    const onClose = renderSheet();

    await userEvent.press(screen.getByRole('button', {name: 'Close'}));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes on the Android back button', () => {
    const onClose = renderSheet();

    fireEvent(screen.getByRole('heading', {name: 'Tonight'}), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['long', {translationY: 150, velocityY: 0}],
    ['fast', {translationY: 20, velocityY: 1500}],
  ])('closes after a %s downward drag', async (_name, endEvent) => {
    const onClose = renderSheet();

    await dragSheet(endEvent);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('stays open after a short, slow drag', async () => {
    const onClose = renderSheet();

    await dragSheet({translationY: 20, velocityY: 0});

    expect(onClose).not.toHaveBeenCalled();
  });
});
