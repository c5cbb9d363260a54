import {zodResolver} from '@hookform/resolvers/zod';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {bikeCallables} from '../../../domain/callables/bikes';
import {
  getCodeSpellings,
  isSameCode,
  parseBikeCode,
} from '../../../domain/fleet/bikeCode';
import type {Bike} from '../../../domain/schemas/fleet';
import {SECOND_MS} from '../../../domain/time';
import {useLocale} from '../../components/useLocale';
import {useLazyFindBikeByCodeQuery} from '../../redux/api/bikesApi';
import {ScreenName} from '../../routes/screenName';
import {getFailureMessage} from '../failureMessages';
import {useOpenRide} from '../ride/useRide';
import {useAppNavigation, useTabNavigation} from '../useAppNavigation';
import {useServices} from '../useServices';
import {getBikeKey} from './mapBikes';
import {useScannerCamera} from './useScannerCamera';

/** A QR code counts as a new scan once it has been out of view for this long. */
const RESCAN_DELAY_MS = 2 * SECOND_MS;

export function useScanner() {
  const locale = useLocale();
  const {t} = locale;
  const {clock, haptics} = useServices();
  const navigation = useAppNavigation();
  const openTab = useTabNavigation();
  const openRide = useOpenRide();
  const camera = useScannerCamera();
  const [findBikeByCode, {isFetching}] = useLazyFindBikeByCodeQuery();
  const [bikeChoices, setBikeChoices] = useState<Bike[] | null>(null);
  const isBusyRef = useRef(false);
  const lastSeenAtByValueRef = useRef(new Map<string, number>());
  const form = useForm({
    resolver: zodResolver(bikeCallables.findBikeByCode.input),
    defaultValues: {code: ''},
  });
  const {clearErrors} = form;

  useFocusEffect(
    useCallback(() => {
      lastSeenAtByValueRef.current.clear();
      clearErrors();
    }, [clearErrors]),
  );

  function openBike(bike: Bike, isScanned = false) {
    form.reset();
    openTab(ScreenName.Map, {bike: {...getBikeKey(bike), isScanned}});
  }

  function showError(message: string) {
    haptics.triggerFeedback('error');
    form.setError('code', {message});
  }

  async function openBikeByCode(code: string, source: 'camera' | 'keyboard') {
    if (openRide && getCodeSpellings(code).includes(openRide.bikeCode)) {
      form.reset();
      navigation.navigate(ScreenName.ActiveRide);
      return;
    }
    isBusyRef.current = true;
    const {data, error} = await findBikeByCode({code});
    isBusyRef.current = false;
    if (!navigation.isFocused()) {
      return;
    }
    if (error || !data) {
      showError(getFailureMessage(locale, error));
      return;
    }
    haptics.triggerFeedback('success');
    Keyboard.dismiss();
    const [firstBike, secondBike] = data.bikes;
    if (firstBike && !secondBike) {
      // Another spelling can match another bike, so only `isSameCode` proves that the rider is at it.
      openBike(
        firstBike,
        source === 'camera' && isSameCode(code, firstBike.qrCode),
      );
    } else {
      setBikeChoices(data.bikes);
    }
  }

  function handleCodeScanned(value: string) {
    const lastSeenAt = lastSeenAtByValueRef.current.get(value);
    const isBusy = isBusyRef.current || bikeChoices !== null;
    if (isBusy && lastSeenAt === undefined) {
      return;
    }
    const nowMs = clock.getCurrentTimeMs();
    lastSeenAtByValueRef.current.set(value, nowMs);
    if (isBusy || nowMs - (lastSeenAt ?? 0) < RESCAN_DELAY_MS) {
      return;
    }
    const code = parseBikeCode(value);
    if (code === null) {
      showError(t('map.scanner.invalidCode'));
      return;
    }
    // After a failed look-up, the field's button repeats it.
    form.reset({code}, {keepDefaultValues: true});
    openBikeByCode(value, 'camera');
  }

  return {
    camera,
    control: form.control,
    isLoading: isFetching,
    bikeChoices,
    handleCodeScanned,
    submitCode: form.handleSubmit(({code}) => openBikeByCode(code, 'keyboard')),
    openBike,
    clearBikeChoices: () => setBikeChoices(null),
  };
}
