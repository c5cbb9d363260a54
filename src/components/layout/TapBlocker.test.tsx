import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Button} from '../controls/Button';
import {Chip} from '../controls/Chip';
import {Checkbox} from '../forms/Checkbox';
import {Stepper} from '../forms/Stepper';
import {Sheet} from './Sheet';
import {TapBlockerProvider} from './TapBlocker';

const wrapper = TapBlockerProvider;

function countBlockers() {
  return screen.queryAllByTestId('tap-blocker', {includeHiddenElements: true})
    .length;
}

beforeEach(() => jest.useFakeTimers());

it.each([
  [349, 1],
  [350, 0],
])('%d ms after a button press, renders %d blockers', (elapsedMs, count) => {
  render(<Button label="End ride" onPress={jest.fn()} />, {wrapper});

  fireEvent.press(screen.getByRole('button'));
  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(countBlockers()).toBe(count);
});

it('blocks only 40 points around the position of a button press', () => {
  render(<Button label="End ride" onPress={jest.fn()} />, {wrapper});

  fireEvent.press(screen.getByRole('button'), {
    nativeEvent: {pageX: 200, pageY: 700},
  });

  expect(screen.getByTestId('tap-blocker')).toHaveStyle({
    left: 160,
    top: 660,
    width: 80,
    height: 80,
  });
});

it('blocks taps on the screen beneath and on a sheet that opens', () => {
  render(<Sheet isVisible title="E-bike" onClose={jest.fn()} />, {wrapper});

  expect(countBlockers()).toBe(2);
});

it.each([
  ['Brakes', <Chip label="Brakes" onPress={jest.fn()} />],
  ['Agree', <Checkbox label="Agree" isChecked onChange={jest.fn()} />],
  [
    'Increase Bikes',
    <Stepper label="Bikes" value={1} min={1} max={9} onChange={jest.fn()} />,
  ],
])(
  'renders no blocker after a press on the repeatable control %s',
  (label, control) => {
    render(control, {wrapper});

    fireEvent.press(screen.getByLabelText(label));

    expect(countBlockers()).toBe(0);
  },
);
