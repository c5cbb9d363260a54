import {FlatList, StyleSheet} from 'react-native';
import type {AttachedRide} from '../../../domain/schemas/support';
import {Button} from '../../components/controls/Button';
import {spacing} from '../../constants/theme';
import type {useTicketThread} from '../../hooks/support/useTicketThread';
import {AttachedRideRow} from './AttachedRideRow';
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
