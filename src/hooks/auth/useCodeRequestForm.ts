import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {codeRequestSchema} from '../../../domain/callables/auth';
import {getFailureMessage} from '../../constants/refusalMessages';
import {convertToRequestFailure} from '../../redux/api/requestFailure';

export interface CodeRequestActions {
  requestCode(email: string): Promise<unknown>;
  openCodeEntry(email: string): void;
}

/** The address step of a sign-in or an email change. */
export function useCodeRequestForm({
  requestCode,
  openCodeEntry,
}: CodeRequestActions) {
  const form = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: {email: ''},
  });
  const [mayHaveCode, setMayHaveCode] = useState(false);

  const submitEmail = form.handleSubmit(async ({email}) => {
    try {
      await requestCode(email);
      setMayHaveCode(false);
      openCodeEntry(email);
    } catch (error) {
      const failure = convertToRequestFailure(error);
      form.setError('email', {message: getFailureMessage(failure)});
      setMayHaveCode(
        ['no_reply', 'rate_limited', 'code_not_sent'].includes(failure.reason),
      );
    }
  });

  return {
    control: form.control,
    /** True after a failure that does not rule out a valid code in the inbox. */
    mayHaveCode,
    submitEmail,
    skipCodeRequest: form.handleSubmit(({email}) => openCodeEntry(email)),
  };
}
