import {zodResolver} from '@hookform/resolvers/zod';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {getMaxInviteCount} from '../../../domain/booking/booking';
import {createBookingFormSchema} from '../../../domain/booking/bookingForms';
import type {BookingDraft} from '../../../domain/callables/bookings';
import {isBookable} from '../../../domain/schemas/fleet';
import {MINUTE_MS} from '../../../domain/time';
import {ScreenName} from '../../routes/screenName';
import {useFleet} from '../map/useFleet';
import {useAppNavigation, useRouteParams} from '../useAppNavigation';
import {useCurrentTime} from '../useCurrentTime';
import {useRemovalGuard} from '../useRemovalGuard';
import {useUser} from '../useUser';
import {useAvailability} from './useAvailability';
import {useFleetChoices} from './useFleetChoices';

export function useNewBooking() {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const preselection = useRouteParams<ScreenName.NewBooking>();
  const nowMs = useCurrentTime(MINUTE_MS);
  const {control, handleSubmit, setValue} = useForm({
    resolver: zodResolver(createBookingFormSchema(useUser().email)),
    defaultValues: {
      fleetId: preselection?.fleetId ?? '',
      bikeType: preselection?.bikeType ?? 'ebike',
      quantity: 1,
      period: {kind: 'full_day', startDate: ''},
      payMode: 'prepaid',
      riderEmails: '',
    },
  });
  const [fleetId, bikeType, quantity, period, riderEmails] = useWatch({
    control,
    name: ['fleetId', 'bikeType', 'quantity', 'period', 'riderEmails'],
  });
  const [missingRidersStep, setMissingRidersStep] = useState<
    'prompt' | 'confirmed'
  >();
  const fleets = useFleetChoices(preselection?.fleetId);
  const {fleet, pricing: fleetPricing, status, retry} = useFleet(fleetId);
  const bookablePricing = fleetPricing.filter(isBookable);
  const pricing = bookablePricing.find(entry => entry.bikeType === bikeType);

  const fallbackFleetId = fleet ? undefined : fleets[0]?.id;
  const fallbackBikeType = pricing ? undefined : bookablePricing[0]?.bikeType;
  useEffect(() => {
    if (fallbackFleetId) {
      setValue('fleetId', fallbackFleetId);
    }
    if (fallbackBikeType) {
      setValue('bikeType', fallbackBikeType);
    }
  }, [fallbackBikeType, fallbackFleetId, setValue]);

  const availability = useAvailability({
    fleet,
    pricing,
    period,
    quantity,
    nowMs,
  });

  function openConfirmation(draft: BookingDraft) {
    navigation.navigate(ScreenName.ConfirmBooking, {draft});
  }

  return {
    control,
    fleets,
    fleet,
    bikeTypes: bookablePricing.map(entry => entry.bikeType),
    pricing,
    status,
    retry,
    nowMs,
    availability,
    hasRiders: quantity > 1 || riderEmails !== '',
    // Confirming removes this screen from beneath, while it is not focused.
    discardPrompt: useRemovalGuard({
      hasUnsavedInput: isFocused && riderEmails.trim() !== '',
    }),
    reviewBooking: handleSubmit(draft =>
      draft.riderEmails.length < getMaxInviteCount(draft)
        ? setMissingRidersStep('prompt')
        : openConfirmation(draft),
    ),
    missingRidersPrompt: {
      isVisible: missingRidersStep === 'prompt',
      onConfirm: () => setMissingRidersStep('confirmed'),
      onCancel: () => setMissingRidersStep(undefined),
      onHidden() {
        if (missingRidersStep === 'confirmed') {
          handleSubmit(openConfirmation)();
        }
      },
    },
  };
}

export type BookingFormControl = ReturnType<typeof useNewBooking>['control'];
