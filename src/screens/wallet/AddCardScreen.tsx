import {AsyncContent} from '../../components/feedback/AsyncContent';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Spinner} from '../../components/feedback/Spinner';
import {Screen} from '../../components/layout/Screen';
import {useServices} from '../../hooks/useServices';
import {useCardEntry} from '../../hooks/wallet/useCardEntry';

const TITLE = 'Add card';

export function AddCardScreen() {
  const {CardEntryPage} = useServices();
  const entry = useCardEntry();

  if (entry.isSaving) {
    return (
      <Screen title={TITLE}>
        <Spinner />
      </Screen>
    );
  }
  if (entry.failure) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          illustration={entry.isOutcomeUnknown ? 'wallet' : 'error'}
          {...entry.failure}
        />
      </Screen>
    );
  }
  if (!entry.session) {
    return (
      <Screen title={TITLE}>
        <AsyncContent
          status={entry.status}
          hasContent={false}
          onRetry={entry.restartSession}
        />
      </Screen>
    );
  }
  return (
    <Screen title={TITLE} isScrollable={false}>
      <CardEntryPage
        {...entry.session}
        onReturn={entry.handleReturn}
        onLoadError={entry.handleLoadError}
      />
    </Screen>
  );
}
