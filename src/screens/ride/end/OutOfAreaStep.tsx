import type {ReactNode} from 'react';
import type {Ride} from '../../../../domain/schemas/ride';
import {Button} from '../../../components/controls/Button';
import {Banner} from '../../../components/feedback/Banner';
import {Screen} from '../../../components/layout/Screen';
import {useMoneyFormat} from '../../../hooks/useUser';
import {ParkingCard} from '../ParkingCard';

interface OutOfAreaStepProps {
  ride: Ride;
  /** False when the phone has not stored the parking areas at this position. */
  isFeeCertain: boolean;
  waiverOffer: ReactNode;
  onConfirm(): void;
  onKeepRiding(): void;
}

export function OutOfAreaStep({
  ride,
  isFeeCertain,
  waiverOffer,
  onConfirm,
  onKeepRiding,
}: OutOfAreaStepProps) {
  const fee = useMoneyFormat()(ride.outOfAreaFeeCents);
  const verb = isFeeCertain ? 'adds' : 'may add';
  const taxNote = ride.operator.taxRatePct > 0 ? ' plus tax' : '';
  const payerNote =
    ride.payerUserId === ride.userId ? '' : ', paid by the booking’s organizer';

  return (
    <Screen
      title="End ride"
      footer={
        <>
          <Button
            variant="secondary"
            label={`Accept ${fee} fee`}
            onPress={onConfirm}
          />
          <Button label="Keep riding" onPress={onKeepRiding} />
        </>
      }
      onBack={onKeepRiding}>
      <Banner
        tone="warning"
        title={
          isFeeCertain
            ? 'You’re not in a parking area'
            : 'You may not be in a parking area'
        }
        message={`Ending here ${verb} a ${fee} out-of-area fee${taxNote}${payerNote}.`}
      />
      {waiverOffer}
      <ParkingCard />
    </Screen>
  );
}
