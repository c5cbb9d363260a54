import Wrench from 'lucide-react-native/icons/wrench';
import {ListRow} from '../../../components/controls/ListRow';
import type {FaultWaiverControls} from '../../../hooks/ride/useFaultWaiver';

interface FaultWaiverOfferProps {
  waiver: FaultWaiverControls;
}

export function FaultWaiverOffer({waiver}: FaultWaiverOfferProps) {
  return (
    waiver.isOffered && (
      <ListRow
        icon={Wrench}
        title="Something’s wrong with this bike"
        subtitle="End here and pay nothing"
        onPress={waiver.acceptOffer}
      />
    )
  );
}
