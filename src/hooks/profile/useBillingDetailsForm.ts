import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {
  billingFormSchema,
  createBillingDetails,
} from '../../../domain/account/billingDetails';
import {useUpdateUserMutation, type UserChanges} from '../../redux/api/userApi';
import {useAppNavigation} from '../useAppNavigation';
import {useSubmit} from '../useSubmit';
import {useUser} from '../useUser';

export function useBillingDetailsForm() {
  const {id: userId, billingDetails} = useUser();
  const navigation = useAppNavigation();
  const [updateUser] = useUpdateUserMutation();
  const {control, formState, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(billingFormSchema),
    values: {
      name: billingDetails?.name ?? '',
      address: billingDetails?.address ?? '',
      taxId: billingDetails?.taxId ?? '',
    },
    resetOptions: {keepDirtyValues: true},
  });
  // `keepDirtyValues` needs a subscription to `dirtyFields`.
  const isDirty = Object.keys(formState.dirtyFields).length > 0;
  const submission = useSubmit(
    (changes: UserChanges) => updateUser({userId, changes}).unwrap(),
    {
      hasUnsavedInput: isDirty,
      successMessage: 'Billing details saved.',
      onSuccess: () => navigation.goBack(),
    },
  );

  return {
    control,
    submission,
    isDirty,
    focusAddress: () => setFocus('address'),
    saveBillingDetails: handleSubmit(values =>
      submission.submit({billingDetails: createBillingDetails(values)}),
    ),
  };
}
