import type {User} from '../../../domain/schemas/user';
import {AsyncContent} from '../../components/AsyncContent';
import {Screen} from '../../components/Screen';
import {Spinner} from '../../components/Spinner';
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
