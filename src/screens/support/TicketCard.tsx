import {StyleSheet, View} from 'react-native';
import {formatInstant} from '../../../domain/format';
import type {Ticket} from '../../../domain/schemas/support';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {spacing} from '../../constants/theme';
import {TicketStateBadge} from './TicketStateBadge';

interface TicketCardProps {
  ticket: Ticket;
  onPress(): void;
}

export function TicketCard({ticket, onPress}: TicketCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.titleLine}>
        <Text variant="rowTitle" numberOfLines={2} style={styles.subject}>
          {ticket.subject}
        </Text>
        <TicketStateBadge state={ticket.state} />
      </View>
      <Text variant="caption" color="textSecondary">
        Updated {formatInstant(ticket.updatedAt, 'dateTime')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs},
  titleLine: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
  subject: {flex: 1},
});
