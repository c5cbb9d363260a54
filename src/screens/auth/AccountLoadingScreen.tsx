import {useEffect} from 'react';
import type {User} from '../../../domain/schemas/user';
import {AsyncContent} from '../../components/feedback/AsyncContent';
import {Spinner} from '../../components/feedback/Spinner';
import {Screen} from '../../components/layout/Screen';
import {useLocale} from '../../components/useLocale';
import {showToast} from '../../config/toast';
import type {Listener} from '../../hooks/useListener';
import {useAppDispatch} from '../../hooks/useStore';
import {endSession} from '../../redux/api/authApi';
import {SignOutButton} from './SignOutButton';

interface AccountLoadingScreenProps {
  userListener: Listener<User | null>;
}

export function AccountLoadingScreen({
  userListener,
}: AccountLoadingScreenProps) {
  useDeletedAccountSignOut(userListener.value === null);

  return (
    <Screen title="" headerRight={<SignOutButton />}>
      <AsyncContent
        status={userListener.status}
        hasContent={false}
        onRetry={userListener.retry}>
        <Spinner />
      </AsyncContent>
    </Screen>
  );
}

/** Auth itself detects a deleted account only at its next token refresh, up to an hour later. */
function useDeletedAccountSignOut(isAccountDeleted: boolean): void {
  const {t} = useLocale();
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (isAccountDeleted) {
      showToast({tone: 'info', message: t('account.deletion.deleted')});
      dispatch(endSession()).catch(error =>
        console.warn('Ending the session of a deleted account failed:', error),
      );
    }
  }, [dispatch, isAccountDeleted, t]);
}
