import {
  billingFormSchema,
  createBillingDetails,
} from '../../../domain/account/billingDetails';
import {FormTextField} from '../../components/forms/FormTextField';
import {SubmitFooter} from '../../components/forms/SubmitFooter';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useServices} from '../../hooks/useServices';
import {useSubmitForm} from '../../hooks/useSubmitForm';
import {useUser} from '../../hooks/useUser';
import {updateUser} from '../../redux/api/userApi';

export function BillingDetailsScreen() {
  const {t} = useLocale();
  const {id, billingDetails} = useUser();
  const navigation = useAppNavigation();
  const {firebase} = useServices();
  const {control, ...form} = useSubmitForm(billingFormSchema, {
    values: {
      name: billingDetails?.name ?? '',
      address: billingDetails?.address ?? '',
      taxId: billingDetails?.taxId ?? '',
    },
    resetOptions: {keepDirtyValues: true},
    guardedFields: ['name', 'address', 'taxId'],
    sendRequest: values =>
      updateUser(firebase, id, {billingDetails: createBillingDetails(values)}),
    successMessage: t('account.billingDetails.saved'),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen
      title={t('account.billingDetails.title')}
      footer={
        <SubmitFooter
          {...form.footerProps}
          label={t('common.action.save')}
          isDisabled={!form.formState.isDirty && !form.submission.failure}
        />
      }>
      <Text color="textSecondary">
        {t('account.billingDetails.introduction')}
      </Text>
      <FormTextField
        control={control}
        name="name"
        label={t('account.billingDetails.nameLabel')}
        textContentType="organizationName"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('address')}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('account.billingDetails.addressLabel')}
        autoComplete="street-address"
        autoCapitalize="words"
        autoCorrect={false}
        multiline
      />
      <FormTextField
        control={control}
        name="taxId"
        label={t('account.billingDetails.taxIdLabel')}
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </Screen>
  );
}
