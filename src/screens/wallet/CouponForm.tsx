import {Button} from '../../components/controls/Button';
import {FormTextField} from '../../components/forms/FormTextField';
import {useCouponForm} from '../../hooks/wallet/useCouponForm';

export function CouponForm() {
  const {control, isSaving, saveCode} = useCouponForm();

  return (
    <FormTextField
      control={control}
      name="code"
      label="Promo code"
      placeholder="Enter a code"
      hint="Your best code applies automatically when you pay. Some operators let codes combine."
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={() => saveCode()}
      trailing={
        <Button
          label="Save"
          accessibilityLabel="Save code"
          isLoading={isSaving}
          onPress={saveCode}
        />
      }
    />
  );
}
