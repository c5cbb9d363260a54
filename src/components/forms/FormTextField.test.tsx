import {zodResolver} from '@hookform/resolvers/zod';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {Button} from '../controls/Button';
import {FormTextField} from './FormTextField';

const formSchema = z.object({email: z.email('Enter a valid email.')});

function EmailForm({onSubmit}: {onSubmit(email: string): void}) {
  const {control, handleSubmit} = useForm({resolver: zodResolver(formSchema)});
  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="Email"
        hint="For receipts"
      />
      <Button
        label="Save"
        onPress={handleSubmit(({email}) => onSubmit(email))}
      />
    </>
  );
}

async function submitEmail(text: string) {
  const onSubmit = jest.fn();
  render(<EmailForm onSubmit={onSubmit} />);
  fireEvent.changeText(screen.getByLabelText('Email'), text);
  await act(async () =>
    fireEvent.press(screen.getByRole('button', {name: 'Save'})),
  );
  return onSubmit;
}

describe('FormTextField', () => {
  it('submits the typed text', async () => {
    const onSubmit = await submitEmail('rider@example.com');

    expect(onSubmit).toHaveBeenCalledWith('rider@example.com');
  });

  it('replaces the hint with the validation error', async () => {
    await submitEmail('rider@');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a valid email.');
    expect(screen.queryByText('For receipts')).not.toBeOnTheScreen();
  });

  it('keeps the text after a failed submit', async () => {
    await submitEmail('rider@');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('rider@');
  });
});
