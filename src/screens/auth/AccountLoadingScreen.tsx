import type {User} from '../../../domain/schemas/user';
import {AsyncContent} from '../../components/feedback/AsyncContent';
import {Spinner} from '../../components/feedback/Spinner';
import {Screen} from '../../components/layout/Screen';
import {useDeletedAccountSignOut} from '../../hooks/auth/useDeletedAccountSignOut';
import type {Listener} from '../../hooks/useListener';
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
