import {TabBarAccessory} from '../../components/controls/TabBarAccessory';
import {useReservation} from '../../hooks/reservations/useReservation';
import {ReservationCard} from './ReservationCard';

export function ReservationPanel() {
  const reservation = useReservation();

  return (
    reservation && (
      <TabBarAccessory>
        <ReservationCard key={reservation.id} reservation={reservation} />
      </TabBarAccessory>
    )
  );
}
