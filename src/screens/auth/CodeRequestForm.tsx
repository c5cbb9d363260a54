import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {usePendingPress} from '../../components/controls/usePendingPress';
import {FormTextField} from '../../components/forms/FormTextField';
import {spacing} from '../../constants/theme';
import {
  type CodeRequestActions,
  useCodeRequestForm,
} from '../../hooks/auth/useCodeRequestForm';

interface CodeRequestFormProps extends CodeRequestActions {
  label: string;
  hint: string;
}

export function CodeRequestForm({
  label,
  hint,
  ...actions
}: CodeRequestFormProps) {
  const form = useCodeRequestForm(actions);
  // One guard for the return key and the button.
  const {isPending, handlePress} = usePendingPress(form.submitEmail);

  return (
    <View style={styles.form}>
      <FormTextField
        control={form.control}
        name="email"
        label={label}
        hint={hint}
        placeholder="name@example.com"
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={handlePress}
      />
      <Button label="Send code" isLoading={isPending} onPress={handlePress} />
      {form.mayHaveCode && (
        <Button
          variant="link"
          label="I already have a code"
          onPress={form.skipCodeRequest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: {gap: spacing.md},
});
