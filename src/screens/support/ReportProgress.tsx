import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {StyleSheet, View} from 'react-native';
import {formatInstant} from '../../../domain/localization/format';
import type {ProblemReport} from '../../../domain/schemas/support';
import {IconDisc} from '../../components/illustrations/IconDisc';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';

const MARK_SIZE = 28;

interface ReportProgressProps {
  report: ProblemReport;
}

export function ReportProgress({report}: ReportProgressProps) {
  const locale = useLocale();
  const {t} = locale;
  const steps = [
    {state: 'sent', reachedAt: report.createdAt},
    {state: 'forwarded', reachedAt: report.forwardedAt},
    {state: 'resolved', reachedAt: report.resolvedAt},
  ] as const;
  const currentIndex = steps.findIndex(({state}) => state === report.state);

  return steps.map(({state, reachedAt}, index) => {
    const isDone = index <= currentIndex;
    const label = t(`support.state.${state}`);
    return (
      <View
        key={state}
        accessible
        aria-label={t(
          isDone
            ? 'support.report.completedStepLabel'
            : 'support.report.pendingStepLabel',
          {state: label},
        )}
        style={styles.step}>
        <IconDisc
          icon={isDone ? Check : Ellipsis}
          size={MARK_SIZE}
          color={isDone ? 'onPrimary' : 'textSecondary'}
          backgroundColor={isDone ? 'success' : 'surfaceRaised'}
        />
        <View style={styles.text}>
          <Text variant="bodyStrong" color={isDone ? 'text' : 'textSecondary'}>
            {label}
          </Text>
          {reachedAt !== null && (
            <Text variant="caption" color="textSecondary">
              {formatInstant(locale, reachedAt, 'dayTime')}
            </Text>
          )}
        </View>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  step: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flex: 1},
});
