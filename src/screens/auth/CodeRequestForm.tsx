import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {FormTextField} from '../../components/forms/FormTextField';
import {SubmitFooter} from '../../components/forms/SubmitFooter';
import {spacing} from '../../constants/theme';
import {useCodeRequestForm} from '../../hooks/auth/useCodeRequestForm';
import type {CodePurpose} from '../../redux/features/sentCodeSlice';

interface CodeRequestFormProps {
  purpose: CodePurpose;
  label: string;
  hint: string;
}

export function CodeRequestForm({purpose, label, hint}: CodeRequestFormProps) {
  const form = useCodeRequestForm(purpose);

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
        onSubmitEditing={() => form.submitEmail()}
      />
      <SubmitFooter
        submission={form.submission}
        label="Send code"
        onPress={form.submitEmail}
      />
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
