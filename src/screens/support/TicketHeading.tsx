import {StyleSheet, View} from 'react-native';
import type {Ticket} from '../../../domain/schemas/support';
import {Badge, type BadgeProps} from '../../components/feedback/Badge';
import {Text} from '../../components/layout/Text';
import {spacing} from '../../constants/theme';

const STATE_BADGES: Record<Ticket['state'], BadgeProps> = {
  open: {label: 'Open', tone: 'warning'},
  answered: {label: 'Answered', tone: 'success'},
  closed: {label: 'Closed', tone: 'neutral'},
};

interface TicketHeadingProps {
  ticket: Ticket;
}

export function TicketHeading({ticket}: TicketHeadingProps) {
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        variant="rowTitle"
        numberOfLines={2}
        style={styles.subject}>
        {ticket.subject}
      </Text>
      <Badge {...STATE_BADGES[ticket.state]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.xs,
  },
  // The badge wraps when large text would make the subject narrower than flexBasis.
  subject: {flexGrow: 1, flexBasis: '60%'},
});
