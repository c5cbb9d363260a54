import {FormTextField} from '../../components/forms/FormTextField';
import {SubmitFooter} from '../../components/forms/SubmitFooter';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useBillingDetailsForm} from '../../hooks/profile/useBillingDetailsForm';

export function BillingDetailsScreen() {
  const {control, submission, isDirty, focusAddress, saveBillingDetails} =
    useBillingDetailsForm();

  return (
    <Screen
      title="Billing details"
      footer={
        <SubmitFooter
          submission={submission}
          label="Save"
          isDisabled={!isDirty && !submission.failure}
          onPress={saveBillingDetails}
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
        onSubmitEditing={focusAddress}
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
        onSubmitEditing={() => saveBillingDetails()}
      />
    </Screen>
  );
}
