import LogOut from 'lucide-react-native/icons/log-out';
import {Dialog} from '../../components/feedback/Dialog';
import {useLocale} from '../../components/useLocale';
import {useSignOut} from '../../hooks/auth/useSignOut';

interface SignOutDialogProps {
  isVisible: boolean;
  onClose(): void;
}

export function SignOutDialog({isVisible, onClose}: SignOutDialogProps) {
  const {t} = useLocale();
  const {signOut, refusalMessage, hasUnsentData} = useSignOut();

  return refusalMessage ? (
    <Dialog
      isVisible={isVisible}
      title={t('account.signOut.unfinishedRide.title')}
      message={refusalMessage}
      confirmLabel={t('account.signOut.unfinishedRide.confirm')}
      cancelLabel={null}
      onConfirm={onClose}
      onCancel={onClose}
    />
  ) : (
    <Dialog
      isVisible={isVisible}
      icon={LogOut}
      title={t('account.signOut.title')}
      message={
        hasUnsentData
          ? t('account.signOut.unsentDataMessage')
          : t('account.signOut.message')
      }
      confirmLabel={t('account.signOut.confirm')}
      onConfirm={signOut}
      onCancel={onClose}
    />
  );
}
