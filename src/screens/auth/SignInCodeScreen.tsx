import {useRouteParams} from '../../hooks/useAppNavigation';
import {
  useRequestSignInCodeMutation,
  useSignInMutation,
} from '../../redux/api/authApi';
import type {ScreenName} from '../../routes/screenName';
import {CodeEntryScreen} from './CodeEntryScreen';

export function SignInCodeScreen() {
  const {email} = useRouteParams<ScreenName.SignInCode>();
  const [requestSignInCode] = useRequestSignInCodeMutation();
  const [signIn] = useSignInMutation();

  return (
    <CodeEntryScreen
      email={email}
      submitLabel="Sign in"
      requestCode={() => requestSignInCode({email}).unwrap()}
      verifyCode={submission => signIn(submission).unwrap()}
    />
  );
}
