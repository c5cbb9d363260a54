import {Keyboard} from 'react-native';
import {couponFormSchema} from '../../../domain/callables/payments';
import {Button} from '../../components/controls/Button';
import {FormTextField} from '../../components/forms/FormTextField';
import {useLocale} from '../../components/useLocale';
import {showToast} from '../../config/toast';
import {getFailureMessage} from '../../hooks/failureMessages';
import {useSubmitForm} from '../../hooks/useSubmitForm';

export function CouponForm() {
  const locale = useLocale();
  const {t} = locale;
  const form = useSubmitForm(couponFormSchema, {
    defaultValues: {code: ''},
    sendRequest: (draft, callServer) => callServer('saveCoupon', draft),
    onSuccess(_result, {code}) {
      form.reset();
      Keyboard.dismiss();
      showToast({
        tone: 'success',
        message: t('wallet.promotions.saved', {code}),
      });
    },
    onFailure(failure) {
      form.setError('code', {message: getFailureMessage(locale, failure)});
    },
  });

  return (
    <FormTextField
      control={form.control}
      name="code"
      label={t('wallet.promotions.codeLabel')}
      placeholder={t('wallet.promotions.codePlaceholder')}
      hint={t('wallet.promotions.codeHint')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={form.submitForm}
      trailing={
        <Button
          label={t('common.action.save')}
          accessibilityLabel={t('wallet.promotions.saveLabel')}
          isLoading={form.submission.isPending}
          onPress={form.submitForm}
        />
      }
    />
  );
}
