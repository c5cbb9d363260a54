import type {ReactNode} from 'react';
import {Button} from '../../../components/controls/Button';
import {Banner} from '../../../components/feedback/Banner';
import {Screen} from '../../../components/layout/Screen';
import {Text} from '../../../components/layout/Text';
import {getFailureMessage} from '../../../constants/refusalMessages';
import {ParkingCard} from '../ParkingCard';

interface OutsideBoundaryStepProps {
  waiverOffer: ReactNode;
  onKeepRiding(): void;
}

export function OutsideBoundaryStep({
  waiverOffer,
  onKeepRiding,
}: OutsideBoundaryStepProps) {
  return (
    <Screen
      title="End ride"
      footer={<Button label="Keep riding" onPress={onKeepRiding} />}
      onBack={onKeepRiding}>
      <Banner
        tone="error"
        title="You can’t end your ride here"
        message={getFailureMessage({reason: 'outside_boundary'})}
      />
      <Text color="textSecondary">
        Can’t ride back? Pause your ride to stop the meter, then contact
        support.
      </Text>
      {waiverOffer}
      <ParkingCard />
    </Screen>
  );
}
