import {useState} from 'react';
import type {Ride} from '../../../../domain/schemas/ride';
import type {ProblemCategory} from '../../../../domain/schemas/support';
import {Banner} from '../../../components/feedback/Banner';
import {
  type PhotoCapture,
  PhotoField,
} from '../../../components/forms/PhotoField';
import {ProblemCategoryChips} from '../../../components/forms/ProblemCategoryChips';
import {Screen} from '../../../components/layout/Screen';
import {Text} from '../../../components/layout/Text';
import {EndRideButtons} from './EndRideButtons';

interface FaultStepProps {
  ride: Ride;
  capture: PhotoCapture;
  onEnd(category: ProblemCategory): unknown;
  onBack(): void;
}

export function FaultStep({ride, capture, onEnd, onBack}: FaultStepProps) {
  const [category, setCategory] = useState(ride.faultCategory);

  return (
    <Screen
      title="End ride"
      footer={
        <EndRideButtons
          label="Lock and end for free"
          requiresPhoto={ride.requiresPhotos}
          capture={capture}
          onEnd={() => onEnd(category ?? 'other')}
        />
      }
      onBack={onBack}>
      <Banner
        tone="success"
        message={`Lock the bike here now and you pay nothing. We’ll tell ${ride.operator.name}.`}
      />
      <Text role="heading" variant="heading">
        What’s wrong?
      </Text>
      <ProblemCategoryChips
        isSelected={each => each === category}
        onPress={setCategory}
      />
      {ride.requiresPhotos && (
        <PhotoField label="Parked bike" capture={capture} />
      )}
    </Screen>
  );
}
