import {fireEvent, render, screen} from '@testing-library/react-native';
import {SwitchRow} from './SwitchRow';

describe('SwitchRow', () => {
  it('exposes one switch that inverts the value on press', () => {
    const onChange = jest.fn();
    render(<SwitchRow label="Ride alerts" value onChange={onChange} />);

    fireEvent.press(screen.getByRole('switch', {checked: true}));

    expect(onChange).toHaveBeenCalledWith(false);
  });
});
