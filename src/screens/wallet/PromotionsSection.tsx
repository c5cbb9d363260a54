import {ScrollView, StyleSheet} from 'react-native';
import {AsyncContent} from '../../components/feedback/AsyncContent';
import {EmptyState} from '../../components/feedback/EmptyState';
import {spacing} from '../../constants/theme';
import {usePromotions} from '../../hooks/wallet/usePromotions';
import {CouponForm} from './CouponForm';
import {CouponGroup} from './CouponGroup';

const GROUPS = [
  {state: 'saved', title: 'Saved'},
  {state: 'used', title: 'Used'},
  {state: 'expired', title: 'Expired'},
];

export function PromotionsSection() {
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
            title="No codes yet"
            message="Have a promo code? Enter it above."
          />
        )}
        {GROUPS.map(({state, title}) => (
          <CouponGroup
            key={state}
            title={title}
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
