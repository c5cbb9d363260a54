import {StyleSheet} from 'react-native';
import {AsyncContent} from '../../components/feedback/AsyncContent';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';
import {useTicketThread} from '../../hooks/support/useTicketThread';
import {MessageComposer} from './MessageComposer';
import {MessageList} from './MessageList';
import {SupportHeading} from './SupportCard';

export function TicketThreadScreen() {
  const {t} = useLocale();
  const {ticket, messages, status, retry} = useTicketThread();

  if (ticket === null) {
    return (
      <Screen title={t('support.thread.title')}>
        <EmptyState
          illustration="error"
          title={t('support.thread.notFound')}
          message={t('support.notFoundMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('support.thread.title')}
      isScrollable={false}
      contentStyle={styles.content}
      footer={ticket && <MessageComposer key={ticket.id} ticket={ticket} />}>
      {ticket && <SupportHeading title={ticket.subject} state={ticket.state} />}
      <AsyncContent
        status={status}
        hasContent={messages.items.length > 0}
        onRetry={retry}>
        <MessageList messages={messages} ticket={ticket} />
      </AsyncContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm, paddingHorizontal: spacing.gutter},
});
