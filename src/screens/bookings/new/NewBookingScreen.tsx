import Users from 'lucide-react-native/icons/users';
import {AsyncContent} from '../../../components/feedback/AsyncContent';
import {Banner} from '../../../components/feedback/Banner';
import {Dialog} from '../../../components/feedback/Dialog';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {DiscardDialog} from '../../../components/forms/SubmitFooter';
import {Screen} from '../../../components/layout/Screen';
import {useLocale} from '../../../components/useLocale';
import {useNewBooking} from '../../../hooks/bookings/useNewBooking';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ScreenName} from '../../../routes/screenName';
import {BikeFields} from './BikeFields';
import {GroupFields} from './GroupFields';
import {NewBookingFooter} from './NewBookingFooter';
import {PayModeField} from './PayModeField';
import {PeriodFields} from './PeriodFields';

export function NewBookingScreen() {
  const {t} = useLocale();
  const navigation = useAppNavigation();
  const form = useNewBooking();
  const {control, fleet, fleets, pricing, availability} = form;

  function openFleetList() {
    navigation.navigate(ScreenName.FleetList, {isForBooking: true});
  }

  return (
    <Screen
      title={t('booking.action.book')}
      footer={
        fleet &&
        pricing && (
          <NewBookingFooter
            availability={availability}
            isTaxIncluded={fleet.operator.pricesIncludeTax}
            onReview={form.reviewBooking}
          />
        )
      }>
      <AsyncContent
        status={form.status}
        hasContent={fleets.length > 0}
        onRetry={form.retry}>
        {fleets.length === 0 && (
          <EmptyState
            illustration="map"
            title={t('booking.form.noFleetsTitle')}
            message={t('booking.form.noFleetsMessage')}
            action={{
              label: t('booking.form.chooseFleet'),
              onPress: openFleetList,
            }}
          />
        )}
        {fleets.length > 0 && (
          <BikeFields
            control={control}
            fleets={fleets}
            fleetId={form.fleetId}
            bikeTypes={form.bikeTypes}
            onSelectFleet={form.selectFleet}
            onOpenFleetList={openFleetList}
          />
        )}
        {form.isUnbookable && (
          <Banner tone="warning" message={t('booking.form.unbookableFleet')} />
        )}
        {fleet && pricing && (
          <>
            <PeriodFields
              control={control}
              fleet={fleet}
              pricing={pricing}
              nowMs={form.nowMs}
            />
            <GroupFields
              control={control}
              remainingCount={availability.remainingCount}
              hasRiders={form.hasRiders}
            />
            <PayModeField control={control} />
          </>
        )}
      </AsyncContent>
      <Dialog
        {...form.missingRidersPrompt}
        icon={Users}
        title={t('booking.form.missingRiders.title')}
        message={t('booking.form.missingRiders.message')}
        confirmLabel={t('booking.form.missingRiders.confirm')}
        cancelLabel={t('booking.action.change')}
      />
      <DiscardDialog {...form.discardPrompt} />
    </Screen>
  );
}
