import {upperFirst} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import {formatMonth} from '../../../domain/localization/format';
import {Button} from '../../components/controls/Button';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';
import {showFailureToast} from '../../hooks/failureMessages';
import {useCallableSubmit} from '../../hooks/useSubmit';
import {useUser} from '../../hooks/useUser';

interface MonthHeaderProps {
  /** As `getReceiptMonth` returns it. */
  month: string;
}

export function MonthHeader({month}: MonthHeaderProps) {
  const locale = useLocale();
  const {t} = locale;
  const {email} = useUser();
  const monthName = formatMonth(locale, month);
  const submission = useCallableSubmit('emailStatement', {
    successMessage: t('history.statement.sent', {month: monthName, email}),
    onFailure: failure => showFailureToast(locale, failure),
  });

  return (
    <View style={styles.row}>
      <Text role="heading" variant="heading">
        {upperFirst(monthName)}
      </Text>
      <Button
        variant="link"
        label={t('history.statement.send')}
        accessibilityLabel={t('history.statement.sendLabel', {
          month: monthName,
        })}
        isLoading={submission.isPending}
        onPress={() => submission.submit({month})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
