import {ScrollView, StyleSheet} from 'react-native';
import {AsyncContent} from '../../components/feedback/AsyncContent';
import {EmptyState} from '../../components/feedback/EmptyState';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';
import {usePromotions} from '../../hooks/wallet/usePromotions';
import {CouponForm} from './CouponForm';
import {CouponGroup} from './CouponGroup';

const COUPON_STATES = ['saved', 'used', 'expired'] as const;

export function PromotionsSection() {
  const {t} = useLocale();
  const {coupons, status, retry} = usePromotions();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <CouponForm />
      <AsyncContent
        status={status}
        hasContent={coupons.length > 0}
        onRetry={retry}>
        {coupons.length === 0 && (
          <EmptyState
            illustration="coupon"
            title={t('wallet.promotions.empty.title')}
            message={t('wallet.promotions.empty.message')}
          />
        )}
        {COUPON_STATES.map(state => (
          <CouponGroup
            key={state}
            title={t(`wallet.promotions.group.${state}`)}
            coupons={coupons.filter(coupon => coupon.state === state)}
          />
        ))}
      </AsyncContent>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
});
