import type {Ride} from '../../../../domain/schemas/ride';
import {Button} from '../../../components/controls/Button';
import {Banner} from '../../../components/feedback/Banner';
import {Screen} from '../../../components/layout/Screen';
import {getFailureMessage} from '../../../constants/refusalMessages';
import {RideSummaryCard} from '../start/RideSummaryCard';

interface FaultWaiverUnavailableStepProps {
  ride: Ride;
  onContinue(): void;
}

export function FaultWaiverUnavailableStep({
  ride,
  onContinue,
}: FaultWaiverUnavailableStepProps) {
  return (
    <Screen
      title="End ride"
      footer={<Button label="Continue" onPress={onContinue} />}
      onBack={onContinue}>
      <Banner
        tone="warning"
        title="Your ride hasn’t ended"
        message={`${getFailureMessage({reason: 'fault_waiver_unavailable'})} The usual price applies.`}
      />
      <RideSummaryCard ride={ride} />
    </Screen>
  );
}
