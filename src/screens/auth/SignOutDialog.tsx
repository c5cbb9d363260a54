import LogOut from 'lucide-react-native/icons/log-out';
import {Dialog} from '../../components/feedback/Dialog';
import {useSignOut} from '../../hooks/auth/useSignOut';

interface SignOutDialogProps {
  isVisible: boolean;
  onClose(): void;
}

export function SignOutDialog({isVisible, onClose}: SignOutDialogProps) {
  const {signOut, refusalMessage, hasUnsentData} = useSignOut();

  return refusalMessage ? (
    <Dialog
      isVisible={isVisible}
      title="Finish your ride first"
      message={refusalMessage}
      confirmLabel="OK"
      cancelLabel={null}
      onConfirm={onClose}
      onCancel={onClose}
    />
  ) : (
    <Dialog
      isVisible={isVisible}
      icon={LogOut}
      title="Sign out?"
      message={
        hasUnsentData
          ? 'Feedback or photos from a ride haven’t been sent yet. If you sign out now, they’ll be lost.'
          : 'Your account stays as it is. Sign in again any time with a code from your email.'
      }
      confirmLabel="Yes, sign out"
      onConfirm={signOut}
      onCancel={onClose}
    />
  );
}
