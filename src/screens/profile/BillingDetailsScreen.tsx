import {
  billingFormSchema,
  createBillingDetails,
} from '../../../domain/account/billingDetails';
import {FormTextField} from '../../components/forms/FormTextField';
import {SubmitFooter} from '../../components/forms/SubmitFooter';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useSubmitForm} from '../../hooks/useSubmitForm';
import {useUser} from '../../hooks/useUser';
import {useUpdateUserMutation} from '../../redux/api/userApi';

export function BillingDetailsScreen() {
  const {id: userId, billingDetails} = useUser();
  const navigation = useAppNavigation();
  const [updateUser] = useUpdateUserMutation();
  const {control, formState, footerProps, submission, setFocus, submitForm} =
    useSubmitForm(billingFormSchema, {
      values: {
        name: billingDetails?.name ?? '',
        address: billingDetails?.address ?? '',
        taxId: billingDetails?.taxId ?? '',
      },
      resetOptions: {keepDirtyValues: true},
      guardedFields: ['name', 'address', 'taxId'],
      sendRequest: values =>
        updateUser({
          userId,
          changes: {billingDetails: createBillingDetails(values)},
        }).unwrap(),
      successMessage: 'Billing details saved.',
      onSuccess: () => navigation.goBack(),
    });

  return (
    <Screen
      title="Billing details"
      footer={
        <SubmitFooter
          {...footerProps}
          label="Save"
          isDisabled={!formState.isDirty && !submission.failure}
        />
      }>
      <Text color="textSecondary">
        These appear on all your receipts and statements, past ones too. Clear
        every field to remove them.
      </Text>
      <FormTextField
        control={control}
        name="name"
        label="Name or company"
        textContentType="organizationName"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('address')}
      />
      <FormTextField
        control={control}
        name="address"
        label="Address (optional)"
        autoComplete="street-address"
        autoCapitalize="words"
        autoCorrect={false}
        multiline
      />
      <FormTextField
        control={control}
        name="taxId"
        label="Tax or VAT ID (optional)"
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
