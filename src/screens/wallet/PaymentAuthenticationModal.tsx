import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {Modal} from 'react-native';
import type {PaymentAuthentication} from '../../../domain/callables/payments';
import {IconButton} from '../../components/controls/IconButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {useLocale} from '../../components/useLocale';
import {useServices} from '../../hooks/useServices';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {
  authenticationPageClosed,
  selectAuthenticationPage,
} from '../../redux/features/paymentAuthenticationSlice';

/** Covers whichever screen's request needs 3-D Secure. That request continues when this closes. */
export function PaymentAuthenticationModal() {
  const {t} = useLocale();
  const dispatch = useAppDispatch();
  const page = useAppSelector(selectAuthenticationPage);

  function closePage() {
    dispatch(authenticationPageClosed());
  }

  if (!page) {
    return null;
  }
  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={closePage}>
      <Screen
        title={t('wallet.authentication.title')}
        isScrollable={false}
        headerRight={
          <IconButton
            icon={X}
            label={t('wallet.authentication.cancel')}
            onPress={closePage}
          />
        }>
        <AuthenticationPage page={page} onReturn={closePage} />
      </Screen>
    </Modal>
  );
}

interface AuthenticationPageProps {
  page: PaymentAuthentication;
  onReturn(): void;
}

function AuthenticationPage({page, onReturn}: AuthenticationPageProps) {
  const {t} = useLocale();
  const {CardEntryPage} = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  return hasFailed ? (
    <EmptyState
      illustration="error"
      title={t('wallet.authentication.loadError.title')}
      message={t('wallet.authentication.loadError.message')}
      action={{
        label: t('common.action.tryAgain'),
        onPress: () => setHasFailed(false),
      }}
    />
  ) : (
    <CardEntryPage
      url={page.url}
      returnUrl={page.returnUrl}
      onReturn={onReturn}
      onLoadError={() => setHasFailed(true)}
    />
  );
}
