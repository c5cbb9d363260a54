import CreditCard from 'lucide-react-native/icons/credit-card';
import LockOpen from 'lucide-react-native/icons/lock-open';
import {useController} from 'react-hook-form';
import {OptionCard} from '../../../components/controls/OptionCard';
import {SectionTitle} from '../../../components/layout/SectionTitle';
import {useLocale} from '../../../components/useLocale';
import type {BookingFormControl} from '../../../hooks/bookings/useNewBooking';

const OPTIONS = [
  {payMode: 'prepaid', icon: CreditCard},
  {payMode: 'at_unlock', icon: LockOpen},
] as const;

interface PayModeFieldProps {
  control: BookingFormControl;
}

export function PayModeField({control}: PayModeFieldProps) {
  const {t} = useLocale();
  const {field} = useController({control, name: 'payMode'});

  return (
    <>
      <SectionTitle title={t('booking.payment.title')} />
      {OPTIONS.map(({payMode, icon}) => (
        <OptionCard
          key={payMode}
          icon={icon}
          title={t(`booking.payMode.${payMode}.title`)}
          description={t(`booking.payMode.${payMode}.description`)}
          isSelected={payMode === field.value}
          onPress={() => field.onChange(payMode)}
        />
      ))}
    </>
  );
}
