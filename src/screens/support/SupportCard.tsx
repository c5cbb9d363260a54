import {StyleSheet, View} from 'react-native';
import type {ProblemReport} from '../../../domain/schemas/support';
import type {Ticket} from '../../../domain/schemas/ticket';
import {Badge, type BadgeProps} from '../../components/feedback/Badge';
import {Card} from '../../components/layout/Card';
import {Text} from '../../components/layout/Text';
import {spacing} from '../../constants/theme';

type SupportState = Ticket['state'] | ProblemReport['state'];

const STATE_BADGES: Record<SupportState, BadgeProps> = {
  open: {label: 'Open', tone: 'warning'},
  answered: {label: 'Answered', tone: 'success'},
  closed: {label: 'Closed', tone: 'neutral'},
  sent: {label: 'Sent', tone: 'neutral'},
  forwarded: {label: 'Forwarded', tone: 'warning'},
  resolved: {label: 'Resolved', tone: 'success'},
};

interface SupportHeadingProps {
  title: string;
  state: SupportState;
}

interface SupportCardProps extends SupportHeadingProps {
  caption: string;
  onPress(): void;
}

/** A ticket or a problem report in a list. */
export function SupportCard({caption, onPress, ...heading}: SupportCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <SupportHeading {...heading} />
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </Card>
  );
}

export function SupportHeading({title, state}: SupportHeadingProps) {
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        variant="rowTitle"
        numberOfLines={2}
        style={styles.title}>
        {title}
      </Text>
      <Badge {...STATE_BADGES[state]} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.xs,
  },
  // The badge wraps when large text would make the title narrower than flexBasis.
  title: {flexGrow: 1, flexBasis: '60%'},
});
