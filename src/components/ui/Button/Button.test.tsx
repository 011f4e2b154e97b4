import {render, screen, userEvent} from '@testing-library/react-native';
import {Button} from './Button';

describe('Button', () => {
  it.each(['disabled', 'loading'])('ignores a press while %s', async prop => {
    const onPress = jest.fn();
    render(<Button label="Save" onPress={onPress} {...{[prop]: true}} />);

    await userEvent.press(screen.getByRole('button', {name: 'Save'}));

    expect(onPress).not.toHaveBeenCalled();
  });

  it('is busy for screen readers while loading', () => {
    render(<Button label="Save" loading onPress={jest.fn()} />);

    expect(screen.getByRole('button', {name: 'Save'})).toBeBusy();
  });
});
