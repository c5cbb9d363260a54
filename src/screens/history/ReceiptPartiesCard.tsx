import {StyleSheet, View} from 'react-native';
import {
  getIssueFacts,
  getPartyFacts,
  getSeller,
} from '../../../domain/billing/receiptFacts';
import type {Receipt} from '../../../domain/schemas/receipt';
import {Button} from '../../components/controls/Button';
import {Card} from '../../components/layout/Card';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useUser} from '../../hooks/useUser';
import {ScreenName} from '../../routes/screenName';

interface ReceiptPartiesCardProps {
  receipt: Receipt;
}

export function ReceiptPartiesCard({receipt}: ReceiptPartiesCardProps) {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useAppNavigation();
  const {billingDetails} = useUser();
  const facts = [
    ...getIssueFacts(locale, receipt),
    ...getPartyFacts(locale, {
      seller: getSeller(receipt),
      buyer: billingDetails,
    }),
  ];

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        {t('history.receipt.partiesTitle')}
      </Text>
      {facts.map(({label, value}) => (
        <View key={label} accessible>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text selectable>{value}</Text>
        </View>
      ))}
      <Button
        variant="link"
        label={
          billingDetails
            ? t('history.receipt.editBillingDetails')
            : t('history.receipt.addBillingDetails')
        }
        style={styles.link}
        onPress={() => navigation.navigate(ScreenName.BillingDetails)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.md, paddingBottom: spacing.xs},
  link: {alignSelf: 'flex-start', marginTop: -spacing.xs},
});
