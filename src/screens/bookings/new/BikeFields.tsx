import Lock from 'lucide-react-native/icons/lock';
import {useController} from 'react-hook-form';
import {formatBikeType} from '../../../../domain/localization/format';
import type {BikeType, Fleet} from '../../../../domain/schemas/fleet';
import {Chip} from '../../../components/controls/Chip';
import {BIKE_TYPE_ICONS} from '../../../components/illustrations/BikeTypeIcon';
import {SectionTitle} from '../../../components/layout/SectionTitle';
import {useLocale} from '../../../components/useLocale';
import type {BookingFormControl} from '../../../hooks/bookings/useNewBooking';
import {ChipRow} from './ChipRow';

interface BikeFieldsProps {
  control: BookingFormControl;
  fleets: Pick<Fleet, 'id' | 'name' | 'private'>[];
  fleetId: string | null;
  bikeTypes: BikeType[];
  onSelectFleet(fleetId: string): void;
  onOpenFleetList(): void;
}

export function BikeFields({
  control,
  fleets,
  fleetId,
  bikeTypes,
  onSelectFleet,
  onOpenFleetList,
}: BikeFieldsProps) {
  const locale = useLocale();
  const {t} = locale;
  const {field: typeField} = useController({control, name: 'bikeType'});

  return (
    <>
      <SectionTitle
        title={t('booking.form.bikeTitle')}
        action={{label: t('booking.form.allFleets'), onPress: onOpenFleetList}}
      />
      <ChipRow>
        {fleets.map(fleet => (
          <Chip
            key={fleet.id}
            label={fleet.name}
            icon={fleet.private ? Lock : undefined}
            accessibilityLabel={
              fleet.private
                ? t('booking.form.privateFleetLabel', {fleetName: fleet.name})
                : fleet.name
            }
            isSelected={fleet.id === fleetId}
            onPress={() => onSelectFleet(fleet.id)}
          />
        ))}
      </ChipRow>
      <ChipRow>
        {bikeTypes.map(bikeType => (
          <Chip
            key={bikeType}
            label={formatBikeType(locale, bikeType)}
            icon={BIKE_TYPE_ICONS[bikeType]}
            isSelected={bikeType === typeField.value}
            onPress={() => typeField.onChange(bikeType)}
          />
        ))}
      </ChipRow>
    </>
  );
}
