import {StyleSheet, View} from 'react-native';
import {
  formatBikeName,
  formatDistance,
} from '../../../domain/localization/format';
import type {Locale} from '../../../domain/localization/locale';
import {isBookable} from '../../../domain/schemas/fleet';
import {Button} from '../../components/controls/Button';
import {Banner} from '../../components/feedback/Banner';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';
import {
  type BikeActionsInput,
  useBikeActions,
} from '../../hooks/map/useBikeActions';
import type {NearestParking} from '../../hooks/map/useBikeSheet';
import {MAX_FONT_SCALE} from './MapBanners';
import {formatBikeLocation} from './ReturnParking';

type Actions = ReturnType<typeof useBikeActions>;

interface BikeActionsProps extends BikeActionsInput {
  nearestParking: NearestParking;
}

interface StartConfirmationProps extends BikeActionsProps {
  actions: Actions;
}

export function BikeActions(props: BikeActionsProps) {
  const locale = useLocale();
  const {t} = locale;
  const {offer, reservation} = props;
  const actions = useBikeActions(props);
  const {blocker, refusal} = actions;

  if (actions.confirmationStep) {
    return <StartConfirmation {...props} actions={actions} />;
  }

  return (
    <>
      {blocker && (
        <Banner
          tone="warning"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...blocker}
        />
      )}
      {refusal && (
        <Banner maxFontSizeMultiplier={MAX_FONT_SCALE} {...refusal} />
      )}
      <View style={styles.buttons}>
        {actions.isReserveOffered && (
          <Button
            label="Reserve"
            variant="secondary"
            isLoading={actions.isReserving}
            style={styles.button}
            onPress={actions.reserveBike}
          />
        )}
        {reservation && (
          <Button
            label={t('common.action.cancel')}
            accessibilityLabel="Cancel reservation"
            variant="secondary"
            isLoading={actions.isCancelling}
            style={styles.button}
            onPress={() => actions.cancelReservation(reservation.id)}
          />
        )}
        <Button
          label={getMainLabel(locale, actions)}
          isDisabled={actions.isStartDisabled}
          style={styles.mainButton}
          onPress={actions.requestStart}
        />
      </View>
      <View style={styles.links}>
        {actions.isUnlockOffered && (
          <Button
            label="Take a photo first"
            variant="link"
            onPress={actions.openPhotoStep}
          />
        )}
        {isBookable(offer.pricing) && (
          <Button label="Book" variant="quiet" onPress={actions.openBooking} />
        )}
        <Button
          label={t('common.action.reportProblem')}
          variant="quiet"
          onPress={actions.openProblemReport}
        />
      </View>
    </>
  );
}

function StartConfirmation({
  offer: {bike},
  distance: {distanceMeters},
  nearestParking,
  actions,
}: StartConfirmationProps) {
  const locale = useLocale();
  const isFar =
    actions.confirmationStep === 'confirm_far' && distanceMeters !== null;
  const lines = [
    !isFar && nearestParking && formatBikeLocation(locale, nearestParking),
    formatUnlockWarning(actions.isBooked),
  ];

  // "Not yet" has the position of the main button, so a double tap does not confirm.
  return (
    <>
      <Banner
        tone="warning"
        isAnnounced
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        title={
          isFar
            ? `This bike is ${formatDistance(locale, distanceMeters)} away`
            : `Are you at ${formatBikeName(locale, bike.type, bike.qrCode)}?`
        }
        message={lines.filter(Boolean).join('\n')}
      />
      <Button label="Not yet" onPress={actions.cancelStart} />
      <View style={styles.links}>
        <Button
          label={isFar ? 'Start anyway' : 'Yes, I’m at this bike'}
          variant="link"
          onPress={actions.openPhotoStep}
        />
      </View>
    </>
  );
}

export function formatUnlockWarning(isBooked: boolean): string {
  return isBooked
    ? 'Once you unlock it, anyone nearby can take it.'
    : 'Once you unlock it, you pay and anyone nearby can take it.';
}

function getMainLabel(
  {t}: Locale,
  {needsPaymentMethod, isUnlockOffered}: Actions,
): string {
  if (needsPaymentMethod) {
    return 'Add payment and ride';
  }
  return isUnlockOffered
    ? t('common.action.unlockBike')
    : t('common.action.startRide');
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1},
  mainButton: {flexGrow: 2, flexShrink: 1},
  // The touch target of a link already extends above and below its label.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.xs,
    margin: -spacing.sm,
  },
});
