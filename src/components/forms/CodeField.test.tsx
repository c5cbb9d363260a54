import {fireEvent, render, screen} from '@testing-library/react-native';
import {CodeField} from './CodeField';

function renderCodeField(value = '') {
  const handlers = {onChangeText: jest.fn(), onComplete: jest.fn()};
  render(<CodeField label="Code" value={value} {...handlers} />);
  return {input: screen.getByLabelText('Code'), ...handlers};
}

describe('CodeField', () => {
  it.each(['123456', '123 456', ' 123-456\n', 'Your code is 123456.'])(
    'completes with the digits of %j',
    text => {
      const {input, onComplete} = renderCodeField();

      fireEvent.changeText(input, text);

      expect(onComplete).toHaveBeenCalledWith('123456');
    },
  );

  it('sets no maxLength, which would truncate pasted text', () => {
    const {input} = renderCodeField();

    expect(input.props.maxLength).toBeUndefined();
  });

  it('reports a partial code without completing', () => {
    const {input, onChangeText, onComplete} = renderCodeField();

    fireEvent.changeText(input, '12345');

    expect(onChangeText).toHaveBeenCalledWith('12345');
    expect(onComplete).not.toHaveBeenCalled();
  });

  it('does not complete again on a seventh digit', () => {
    const {input, onComplete} = renderCodeField('123456');

    fireEvent.changeText(input, '1234567');

    expect(onComplete).not.toHaveBeenCalled();
  });
});
