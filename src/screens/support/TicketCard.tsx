import {StyleSheet} from 'react-native';
import {formatInstant} from '../../../domain/localization/format';
import type {Ticket} from '../../../domain/schemas/support';
import {Card} from '../../components/layout/Card';
import {Text} from '../../components/layout/Text';
import {spacing} from '../../constants/theme';
import {TicketHeading} from './TicketHeading';

interface TicketCardProps {
  ticket: Ticket;
  onPress(): void;
}

export function TicketCard({ticket, onPress}: TicketCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <TicketHeading ticket={ticket} />
      <Text variant="caption" color="textSecondary">
        Updated {formatInstant(ticket.updatedAt, 'dateTime')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs},
});
