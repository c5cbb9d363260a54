import {zodResolver} from '@hookform/resolvers/zod';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {getMaxInviteCount} from '../../../domain/booking/booking';
import {createBookingFormSchema} from '../../../domain/booking/bookingForms';
import type {BookingDraft} from '../../../domain/callables/bookings';
import {MINUTE_MS} from '../../../domain/time';
import {ScreenName} from '../../routes/screenName';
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
      fleetId: '',
      bikeType: preselection?.bikeType ?? 'ebike',
      quantity: 1,
      period: {kind: 'full_day', startDate: ''},
      payMode: 'prepaid',
      riderEmails: '',
    },
  });
  const [bikeType, quantity, period, riderEmails] = useWatch({
    control,
    name: ['bikeType', 'quantity', 'period', 'riderEmails'],
  });
  const [missingRidersStep, setMissingRidersStep] = useState<
    'prompt' | 'confirmed'
  >();
  const {bookablePricing, ...fleetChoices} = useFleetChoices(preselection);
  const {fleetId, fleet} = fleetChoices;
  const pricing = bookablePricing.find(entry => entry.bikeType === bikeType);

  const fallbackBikeType = pricing ? undefined : bookablePricing[0]?.bikeType;
  useEffect(() => {
    setValue('fleetId', fleetId ?? '');
    if (fallbackBikeType) {
      setValue('bikeType', fallbackBikeType);
    }
  }, [fallbackBikeType, fleetId, setValue]);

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
    ...fleetChoices,
    control,
    bikeTypes: bookablePricing.map(entry => entry.bikeType),
    pricing,
    nowMs,
    availability,
    hasRiders: quantity > 1 || riderEmails !== '',
    // A confirmed booking removes this route from the stack while it is not focused.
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
