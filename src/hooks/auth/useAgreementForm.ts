import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {z} from 'zod';
import {CURRENT_AGREEMENT_VERSION} from '../../../domain/account/user';
import {signatureSchema} from '../../../domain/callables/account';
import {getFailureMessage} from '../../constants/refusalMessages';
import {useSignAgreementMutation} from '../../redux/api/accountApi';
import {useUser} from '../useUser';

const formSchema = signatureSchema.extend({
  isAccepted: z.boolean().refine(Boolean, 'Check the box to agree.'),
});

export function useAgreementForm(onInvalid: () => void) {
  const user = useUser();
  const [signAgreement, {error}] = useSignAgreementMutation();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {signedName: '', isAccepted: false},
  });

  return {
    control,
    acceptance: useController({control, name: 'isAccepted'}),
    hasSignedEarlierVersion: user.agreementVersion !== null,
    errorMessage: error && getFailureMessage(error),
    submitSignature: handleSubmit(
      ({signedName}) =>
        signAgreement({version: CURRENT_AGREEMENT_VERSION, signedName}),
      onInvalid,
    ),
  };
}
