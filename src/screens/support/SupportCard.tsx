import {StyleSheet, View} from 'react-native';
import type {ProblemReport} from '../../../domain/schemas/support';
import type {Ticket} from '../../../domain/schemas/ticket';
import {Badge, type BadgeProps} from '../../components/feedback/Badge';
import {Card} from '../../components/layout/Card';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';

type SupportState = Ticket['state'] | ProblemReport['state'];

const STATE_TONES: Record<SupportState, BadgeProps['tone']> = {
  open: 'warning',
  answered: 'success',
  closed: 'neutral',
  sent: 'neutral',
  forwarded: 'warning',
  resolved: 'success',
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
  const {t} = useLocale();
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        variant="rowTitle"
        numberOfLines={2}
        style={styles.title}>
        {title}
      </Text>
      <Badge label={t(`support.state.${state}`)} tone={STATE_TONES[state]} />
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
