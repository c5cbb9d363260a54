import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useUser} from '../../hooks/useUser';
import {useRequestEmailChangeMutation} from '../../redux/api/authApi';
import {ScreenName} from '../../routes/screenName';
import {CodeRequestForm} from '../auth/CodeRequestForm';

export function ChangeEmailScreen() {
  const user = useUser();
  const navigation = useAppNavigation();
  const [requestEmailChange] = useRequestEmailChangeMutation();

  return (
    <Screen title="Change email">
      <Text color="textSecondary">
        You sign in with <Text variant="bodyStrong">{user.email}</Text>. Your
        rides, cards and wallet stay with your account when you change it.
      </Text>
      <CodeRequestForm
        label="New email"
        hint="We’ll send a code there to confirm that it’s yours."
        requestCode={email => requestEmailChange({email}).unwrap()}
        openCodeEntry={email =>
          navigation.navigate(ScreenName.ChangeEmailCode, {email})
        }
      />
    </Screen>
  );
}
