import Wallet from 'lucide-react-native/icons/wallet';
import {StyleSheet, View} from 'react-native';
import {IconDisc} from '../../components/illustrations/IconDisc';
import {Card} from '../../components/layout/Card';
import {Text} from '../../components/layout/Text';
import {colors} from '../../constants/theme';
import {useMoneyFormat, useUser} from '../../hooks/useUser';

export function BalanceCard() {
  const {walletBalanceCents} = useUser();
  const formatCents = useMoneyFormat();

  return (
    <Card style={styles.card}>
      <View accessible role="summary" style={styles.text}>
        <Text color="panelTextSecondary">Wallet balance</Text>
        <Text variant="largeTitle" color="panelText">
          {formatCents(walletBalanceCents)}
        </Text>
        <Text variant="caption" color="panelTextSecondary">
          Used before your card, at every operator.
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
