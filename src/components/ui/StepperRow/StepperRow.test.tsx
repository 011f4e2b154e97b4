import {render, screen, userEvent} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {createI18n} from '../../../i18n/createI18n';
import {StepperRow} from './StepperRow';

function renderStepper(value) {
  const onChange = jest.fn();
  render(
    <I18nextProvider i18n={createI18n()}>
      <StepperRow
        title="Lock"
        value={value}
        valueText={`${value} min`}
        min={30}
        max={600}
        step={30}
        onChange={onChange}
      />
    </I18nextProvider>,
  );
  return onChange;
}

describe('StepperRow', () => {
  it.each([
    ['Increase Lock', 60, 90],
    ['Decrease Lock', 60, 30],
    ['Increase Lock', 590, 600],
    ['Decrease Lock', 45, 30],
  ])('%s changes %i to %i', async (name, value, expected) => {
    const onChange = renderStepper(value);

    await userEvent.press(screen.getByRole('button', {name}));

    expect(onChange).toHaveBeenCalledWith(expected);
  });

  it.each([
    ['Decrease Lock', 30],
    ['Increase Lock', 600],
  ])('disables %s at %i', (name, value) => {
    renderStepper(value);

    expect(screen.getByRole('button', {name})).toBeDisabled();
  });

  it('gives screen readers the value on its buttons', () => {
    renderStepper(60);

    expect(
      screen.getByRole('button', {name: 'Increase Lock'}),
    ).toHaveAccessibilityValue({text: '60 min'});
  });
});
