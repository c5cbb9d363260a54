import type {CodeSubmission} from '../../../domain/callables/auth';
import {showToast} from '../../config/toast';
import {useAppNavigation, useRouteParams} from '../../hooks/useAppNavigation';
import {
  useConfirmEmailChangeMutation,
  useRequestEmailChangeMutation,
} from '../../redux/api/authApi';
import {ScreenName} from '../../routes/screenName';
import {CodeEntryScreen} from '../auth/CodeEntryScreen';

export function ChangeEmailCodeScreen() {
  const {email} = useRouteParams<ScreenName.ChangeEmailCode>();
  const navigation = useAppNavigation();
  const [requestEmailChange] = useRequestEmailChangeMutation();
  const [confirmEmailChange] = useConfirmEmailChangeMutation();

  async function verifyCode(submission: CodeSubmission) {
    await confirmEmailChange(submission).unwrap();
    showToast({tone: 'success', message: 'Email address changed.'});
    navigation.popTo(ScreenName.EditProfile);
  }

  return (
    <CodeEntryScreen
      email={email}
      submitLabel="Confirm"
      requestCode={() => requestEmailChange({email}).unwrap()}
      verifyCode={verifyCode}
    />
  );
}
