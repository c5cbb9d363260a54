import type {RideMeter} from '../../../../domain/ride/rideMeter';
import type {Ride} from '../../../../domain/schemas/ride';
import {Text} from '../../../components/layout/Text';
import type {ColorName, TextVariant} from '../../../constants/theme';
import {useRideMeterValue} from '../../../hooks/ride/useRideMeterValue';
import {useMoneyFormat} from '../../../hooks/useUser';

interface RideCostProps {
  ride: Ride;
  variant: TextVariant;
  color: ColorName;
}

export function RideCost({ride, ...textProps}: RideCostProps) {
  const formatCents = useMoneyFormat();
  const costCents = useRideMeterValue(ride, selectCostCents);
  return (
    <Text maxFontSizeMultiplier={1.4} {...textProps}>
      {formatCents(costCents)}
    </Text>
  );
}

function selectCostCents({costCents}: RideMeter): number {
  return costCents;
}
