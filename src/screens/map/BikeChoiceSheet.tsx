import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Bike} from '../../../domain/schemas/fleet';
import {Sheet} from '../../components/layout/Sheet';
import {spacing} from '../../constants/theme';
import {useBikeChoices} from '../../hooks/map/useBikeChoices';
import {BikeRow} from './BikeRow';

interface BikeChoiceSheetProps {
  bikes: Bike[];
  title: string;
  subtitle: string;
  /** Called once this sheet is hidden, so it can open another. */
  onChoose(bike: Bike): void;
  onHidden(): void;
}

/** Opens when it mounts. */
export function BikeChoiceSheet({
  bikes,
  title,
  subtitle,
  onChoose,
  onHidden,
}: BikeChoiceSheetProps) {
  const choices = useBikeChoices(bikes);
  const [isClosed, setIsClosed] = useState(false);
  const [chosenBike, setChosenBike] = useState<Bike | null>(null);

  function handleHidden() {
    onHidden();
    if (chosenBike) {
      onChoose(chosenBike);
    }
  }

  return (
    <Sheet
      isVisible={!isClosed && !chosenBike}
      title={title}
      subtitle={subtitle}
      onClose={() => setIsClosed(true)}
      onHidden={handleHidden}>
      <View style={styles.rows}>
        {choices.map(choice => (
          <BikeRow
            key={`${choice.fleet.id}/${choice.bike.id}`}
            {...choice}
            onPress={() => setChosenBike(choice.bike)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: {gap: spacing.sm},
});
