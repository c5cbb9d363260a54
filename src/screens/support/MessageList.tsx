import Paperclip from 'lucide-react-native/icons/paperclip';
import {FlatList, StyleSheet} from 'react-native';
import {formatBookingWindow} from '../../../domain/booking/bookingFormat';
import {formatInstant} from '../../../domain/localization/format';
import type {Ticket} from '../../../domain/schemas/ticket';
import {Button} from '../../components/controls/Button';
import {ListRow} from '../../components/controls/ListRow';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';
import type {useTicketThread} from '../../hooks/support/useTicketThread';
import {MessageBubble} from './MessageBubble';

interface MessageListProps {
  messages: ReturnType<typeof useTicketThread>['messages'];
  ticket?: Ticket;
}

/** Inverted, so that the newest message stays beside the composer when the keyboard opens. */
export function MessageList({messages, ticket}: MessageListProps) {
  const {t} = useLocale();
  return (
    <FlatList
      inverted
      data={messages.items}
      keyExtractor={message => message.id}
      renderItem={({item}) => <MessageBubble message={item} />}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
      ListFooterComponent={
        messages.hasMore ? (
          <Button
            variant="link"
            label={t('support.thread.showEarlier')}
            isLoading={messages.isLoadingMore}
            onPress={messages.loadMore}
          />
        ) : (
          ticket && <AttachmentRow ticket={ticket} />
        )
      }
    />
  );
}

/** The ride or the booking that the ticket is about. */
function AttachmentRow({ticket: {ride, booking}}: {ticket: Ticket}) {
  const locale = useLocale();
  const {t} = locale;
  if (ride) {
    return (
      <ListRow
        icon={Paperclip}
        title={t('support.thread.attachedRide', {bikeCode: ride.bikeCode})}
        subtitle={`${ride.fleetName} · ${formatInstant(locale, ride.createdAt, 'dateTime')}`}
      />
    );
  }
  return (
    booking && (
      <ListRow
        icon={Paperclip}
        title={t('support.thread.attachedBooking', {
          fleetName: booking.fleetName,
        })}
        subtitle={formatBookingWindow(locale, booking)}
      />
    )
  );
}

const styles = StyleSheet.create({
  // Keeps the scroll indicator at the edge of the screen.
  list: {marginHorizontal: -spacing.gutter},
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
});
