import {fireEvent, render, screen} from '@testing-library/react-native';
import {Stepper} from './Stepper';

function renderStepper(value: number) {
  const onChange = jest.fn();
  render(
    <Stepper
      label="Hours"
      value={value}
      min={1}
      max={8}
      step={2}
      onChange={onChange}
    />,
  );
  return {onChange};
}

describe('Stepper', () => {
  it.each([
    ['Increase Hours', 3, 5],
    ['Decrease Hours', 5, 3],
    ['Increase Hours', 7, 8],
    ['Decrease Hours', 2, 1],
  ])('"%s" changes %i to %i', (name, value, expectedValue) => {
    const {onChange} = renderStepper(value);

    fireEvent.press(screen.getByRole('button', {name}));

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });

  it.each([
    ['Decrease Hours', 1],
    ['Increase Hours', 8],
  ])('disables "%s" at the limit %i', (name, value) => {
    renderStepper(value);

    expect(screen.getByRole('button', {name})).toBeDisabled();
  });
});
