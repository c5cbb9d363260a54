import Paperclip from 'lucide-react-native/icons/paperclip';
import {FlatList, StyleSheet} from 'react-native';
import {formatInstant} from '../../../domain/localization/format';
import type {AttachedRide} from '../../../domain/schemas/support';
import {Button} from '../../components/controls/Button';
import {ListRow} from '../../components/controls/ListRow';
import {spacing} from '../../constants/theme';
import type {useTicketThread} from '../../hooks/support/useTicketThread';
import {MessageBubble} from './MessageBubble';

interface MessageListProps {
  messages: ReturnType<typeof useTicketThread>['messages'];
  /** Shown above the first message. */
  ride: AttachedRide | null;
}

/** Inverted, so that the newest message stays beside the composer when the keyboard opens. */
export function MessageList({messages, ride}: MessageListProps) {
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
            label="Show earlier messages"
            isLoading={messages.isLoadingMore}
            onPress={messages.loadMore}
          />
        ) : (
          ride && <AttachedRideRow ride={ride} />
        )
      }
    />
  );
}

interface AttachedRideRowProps {
  ride: AttachedRide;
}

function AttachedRideRow({ride}: AttachedRideRowProps) {
  return (
    <ListRow
      icon={Paperclip}
      title={`Ride on bike ${ride.bikeCode}`}
      subtitle={`${ride.fleetName} · ${formatInstant(ride.createdAt, 'dateTime')}`}
    />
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
