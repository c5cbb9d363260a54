import {fireEvent, render, screen} from '@testing-library/react-native';
import {Stepper} from './Stepper';

function renderStepper(value: number) {
  const onChange = jest.fn();
  render(
    <Stepper label="Bikes" value={value} min={1} max={8} onChange={onChange} />,
  );
  return {onChange};
}

describe('Stepper', () => {
  it.each([
    ['Increase Bikes', 3, 4],
    ['Decrease Bikes', 3, 2],
  ])('"%s" changes %i to %i', (name, value, expectedValue) => {
    const {onChange} = renderStepper(value);

    fireEvent.press(screen.getByRole('button', {name}));

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });

  it.each([
    ['Decrease Bikes', 1],
    ['Increase Bikes', 8],
  ])('disables "%s" at the limit %i', (name, value) => {
    renderStepper(value);

    expect(screen.getByRole('button', {name})).toBeDisabled();
  });
});
