import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {z} from 'zod';
import {CURRENT_AGREEMENT_VERSION} from '../../../domain/account/user';
import {signatureSchema} from '../../../domain/callables/account';
import {useCallableSubmit} from '../useSubmit';
import {useUser} from '../useUser';

const formSchema = signatureSchema.extend({
  isAccepted: z.boolean().refine(Boolean, 'Check the box to agree.'),
});

export function useAgreementForm(onInvalid: () => void) {
  const user = useUser();
  const submission = useCallableSubmit('signAgreement');
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {signedName: '', isAccepted: false},
  });

  return {
    control,
    acceptance: useController({control, name: 'isAccepted'}),
    hasSignedEarlierVersion: user.agreementVersion !== null,
    submission,
    submitSignature: handleSubmit(
      ({signedName}) =>
        submission.submit({version: CURRENT_AGREEMENT_VERSION, signedName}),
      onInvalid,
    ),
  };
}
