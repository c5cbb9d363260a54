import type {ReactNode} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {getFailureMessage} from '../../constants/refusalMessages';
import {ParkingCard} from './ParkingCard';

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
