import Wallet from 'lucide-react-native/icons/wallet';
import {StyleSheet, View} from 'react-native';
import {IconDisc} from '../../components/illustrations/IconDisc';
import {Card} from '../../components/layout/Card';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {colors} from '../../constants/theme';
import {useMoneyFormat, useUser} from '../../hooks/useUser';

export function BalanceCard() {
  const {t} = useLocale();
  const {walletBalanceCents} = useUser();
  const formatCents = useMoneyFormat();

  return (
    <Card style={styles.card}>
      <View accessible role="summary" style={styles.text}>
        <Text color="panelTextSecondary">{t('wallet.balance.label')}</Text>
        <Text variant="largeTitle" color="panelText">
          {formatCents(walletBalanceCents)}
        </Text>
        <Text variant="caption" color="panelTextSecondary">
          {t('wallet.balance.hint')}
        </Text>
      </View>
      <IconDisc icon={Wallet} color="onPrimary" backgroundColor="primary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', backgroundColor: colors.panel},
  text: {flex: 1},
});
