import type {User} from '../../../domain/schemas/user';
import {AsyncContent} from '../../components/AsyncContent';
import {Screen} from '../../components/Screen';
import {Spinner} from '../../components/Spinner';
import type {Listener} from '../../hooks/useListener';

interface AccountLoadingScreenProps {
  userListener: Listener<User | null>;
}

export function AccountLoadingScreen({
  userListener,
}: AccountLoadingScreenProps) {
  return (
    <Screen isScrollable={false}>
      <AsyncContent
        status={userListener.status}
        hasContent={false}
        onRetry={userListener.retry}>
        <Spinner />
      </AsyncContent>
    </Screen>
  );
}
