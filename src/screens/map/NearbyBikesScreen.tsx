import {compact} from 'es-toolkit';
import ListFilter from 'lucide-react-native/icons/list-filter';
import {ScrollView, StyleSheet} from 'react-native';
import {
  formatBikeType,
  formatDistance,
} from '../../../domain/localization/format';
import {Chip} from '../../components/controls/Chip';
import {ChipGroup} from '../../components/controls/ChipGroup';
import {TextTabs} from '../../components/controls/TextTabs';
import {AsyncContent} from '../../components/feedback/AsyncContent';
import {Banner} from '../../components/feedback/Banner';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';
import {useNearbyBikes} from '../../hooks/map/useNearbyBikes';
import {useMoneyFormat} from '../../hooks/useUser';
import {BikeRow} from './BikeRow';

const DURATIONS_IN_MINUTES = [15, 30, 60];
const SORT_ORDERS = ['cheapest', 'nearest'] as const;

export function NearbyBikesScreen() {
  const locale = useLocale();
  const {t} = locale;
  const formatCents = useMoneyFormat();
  const nearby = useNearbyBikes();
  const {offers, filterFleet, filterBikeType} = nearby;
  const filterLabel = compact([
    filterFleet?.name,
    filterBikeType && formatBikeType(locale, filterBikeType),
  ]).join(' · ');

  return (
    <Screen title={t('map.nearby.title')} isScrollable={false}>
      <TextTabs
        tabs={SORT_ORDERS.map(value => ({
          value,
          label: t(`map.nearby.sortOrder.${value}`),
        }))}
        value={nearby.sortOrder}
        onChange={nearby.setSortOrder}
      />
      <ScrollView contentContainerStyle={styles.content}>
        <ChipGroup>
          {DURATIONS_IN_MINUTES.map(minutes => (
            <Chip
              key={minutes}
              label={t('formats.duration.minutes', {minutes})}
              isSelected={minutes === nearby.durationMinutes}
              onPress={() => nearby.setDurationMinutes(minutes)}
            />
          ))}
        </ChipGroup>
        <Text color="textSecondary">
          {nearby.includesCoupons
            ? t('map.nearby.pricesWithCoupons', {
                minutes: nearby.durationMinutes,
              })
            : t('map.nearby.pricesWithoutCoupons', {
                minutes: nearby.durationMinutes,
              })}
        </Text>
        {nearby.isOriginMapCenter && (
          <Text color="textSecondary">{t('map.nearby.mapCenterOrigin')}</Text>
        )}
        {filterLabel !== '' && (
          <Banner
            icon={ListFilter}
            message={t('map.nearby.filter', {filter: filterLabel})}
            action={{
              label: t('map.nearby.clearFilter'),
              onPress: nearby.clearFilter,
            }}
          />
        )}
        <AsyncContent
          status={nearby.status}
          hasContent={offers.length > 0}
          onRetry={nearby.retry}>
          {offers.map(offer => (
            <BikeRow
              key={offer.id}
              {...offer}
              price={formatCents(offer.quote.totalCents)}
              couponCodes={offer.quote.appliedCoupons.map(({code}) => code)}
              onPress={() => nearby.openBike(offer)}
            />
          ))}
          {offers.length === 0 && (
            <EmptyState
              illustration="map"
              title={t('map.nearby.empty.title')}
              message={t('map.nearby.empty.message', {
                distance: formatDistance(locale, nearby.radiusMeters),
              })}
              action={{
                label: t('common.action.backToMap'),
                onPress: nearby.openMap,
              }}
            />
          )}
        </AsyncContent>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
});
