import CreditCard from 'lucide-react-native/icons/credit-card';
import LockOpen from 'lucide-react-native/icons/lock-open';
import {useController} from 'react-hook-form';
import {OptionCard} from '../../../components/controls/OptionCard';
import {SectionTitle} from '../../../components/layout/SectionTitle';
import type {BookingFormControl} from '../../../hooks/bookings/useNewBooking';

const OPTIONS = [
  {
    payMode: 'prepaid',
    icon: CreditCard,
    title: 'Pay now',
    description: 'Your coupons and credit apply today.',
  },
  {
    payMode: 'at_unlock',
    icon: LockOpen,
    title: 'Pay at unlock',
    description: 'Your saved card is charged when the first bike is unlocked.',
  },
] as const;

interface PayModeFieldProps {
  control: BookingFormControl;
}

export function PayModeField({control}: PayModeFieldProps) {
  const {field} = useController({control, name: 'payMode'});

  return (
    <>
      <SectionTitle title="Payment" />
      {OPTIONS.map(({payMode, ...option}) => (
        <OptionCard
          key={payMode}
          {...option}
          isSelected={payMode === field.value}
          onPress={() => field.onChange(payMode)}
        />
      ))}
    </>
  );
}
