import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {v4 as createUuid} from 'uuid';
import {codeRequestFormSchema} from '../../../domain/callables/auth';
import type {CodePurpose} from '../../redux/features/sentCodeSlice';
import {ScreenName} from '../../routes/screenName';
import {useAppNavigation} from '../useAppNavigation';
import {useServices} from '../useServices';
import {useCallableSubmit} from '../useSubmit';

export const CODE_REQUEST_CALLABLES = {
  sign_in: 'requestSignInCode',
  email_change: 'requestEmailChange',
} as const;

/** Failures that do not rule out a valid code in the inbox. */
const MAY_HAVE_CODE_REASONS = [
  'outcome_unknown',
  'rate_limited',
  'code_not_sent',
];

/** The address step of a sign-in or an email change. */
export function useCodeRequestForm(purpose: CodePurpose) {
  const navigation = useAppNavigation();
  const {clock} = useServices();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(codeRequestFormSchema),
    defaultValues: {email: ''},
  });
  const submission = useCallableSubmit(CODE_REQUEST_CALLABLES[purpose], {
    onSuccess: (_result, draft) => openCodeEntry(draft),
  });

  function openCodeEntry({email}: {email: string}): void {
    submission.reset();
    navigation.navigate(ScreenName.CodeEntry, {
      purpose,
      email,
      sentAt: clock.getCurrentTimeMs(),
      requestId: createUuid(),
    });
  }

  return {
    control,
    submission,
    mayHaveCode: MAY_HAVE_CODE_REASONS.includes(
      submission.failure?.reason ?? '',
    ),
    submitEmail: handleSubmit(submission.submit),
    skipCodeRequest: handleSubmit(openCodeEntry),
  };
}
