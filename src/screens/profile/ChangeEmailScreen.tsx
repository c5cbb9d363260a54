import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useUser} from '../../hooks/useUser';
import {CodeRequestForm} from '../auth/CodeRequestForm';

export function ChangeEmailScreen() {
  const user = useUser();

  return (
    <Screen title="Change email">
      <Text color="textSecondary">
        You sign in with <Text variant="bodyStrong">{user.email}</Text>. Your
        rides, cards and wallet stay with your account when you change it.
      </Text>
      <CodeRequestForm
        purpose="email_change"
        label="New email"
        hint="We’ll send a code there to confirm that it’s yours."
      />
    </Screen>
  );
}
