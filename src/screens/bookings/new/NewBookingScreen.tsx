import {AsyncContent} from '../../../components/feedback/AsyncContent';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {DiscardDialog} from '../../../components/forms/DiscardDialog';
import {Screen} from '../../../components/layout/Screen';
import {useNewBooking} from '../../../hooks/bookings/useNewBooking';
import {BikeFields} from './BikeFields';
import {GroupFields} from './GroupFields';
import {NewBookingFooter} from './NewBookingFooter';
import {PayModeField} from './PayModeField';
import {PeriodFields} from './PeriodFields';

export function NewBookingScreen() {
  const form = useNewBooking();
  const {control, fleet, fleets, availability} = form;

  return (
    <Screen
      title="Book a bike"
      footer={
        fleet && (
          <NewBookingFooter
            availability={availability}
            onReview={form.reviewBooking}
          />
        )
      }>
      <AsyncContent
        status={form.status}
        hasContent={fleet !== undefined}
        onRetry={form.retry}>
        {fleets.length === 0 && (
          <EmptyState
            illustration="map"
            title="No fleets to book yet"
            message="Fleets appear here as soon as an operator opens one to you."
          />
        )}
        {fleet && (
          <>
            <BikeFields
              control={control}
              fleets={fleets}
              bikeTypes={form.bikeTypes}
            />
            <PeriodFields
              control={control}
              fleet={fleet}
              pricing={form.pricing}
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
      <DiscardDialog guard={form.discardGuard} />
    </Screen>
  );
}
