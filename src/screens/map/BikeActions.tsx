import {StyleSheet, View} from 'react-native';
import {
  formatBikeName,
  formatDistance,
} from '../../../domain/localization/format';
import type {Locale} from '../../../domain/localization/locale';
import {isBookable} from '../../../domain/schemas/pricing';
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
            label={t('map.action.reserve')}
            variant="secondary"
            isLoading={actions.isReserving}
            style={styles.button}
            onPress={actions.reserveBike}
          />
        )}
        {reservation && (
          <Button
            label={t('map.reservation.cancel')}
            accessibilityLabel={t('map.reservation.cancelLabel')}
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
            label={t('map.action.takePhotoFirst')}
            variant="link"
            onPress={actions.openPhotoStep}
          />
        )}
        {isBookable(offer.pricing) && (
          <Button
            label={t('map.action.book')}
            variant="quiet"
            onPress={actions.openBooking}
          />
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
  const {t} = locale;
  const isFar =
    actions.confirmationStep === 'confirm_far' && distanceMeters !== null;
  const lines = [
    !isFar && nearestParking && formatBikeLocation(locale, nearestParking),
    formatUnlockWarning(locale, actions.isBooked),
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
            ? t('map.confirmation.distance', {
                distance: formatDistance(locale, distanceMeters),
              })
            : t('map.confirmation.positionUnknown', {
                bike: formatBikeName(locale, bike.type, bike.qrCode),
              })
        }
        message={lines.filter(Boolean).join('\n')}
      />
      <Button
        label={t('map.confirmation.cancel')}
        onPress={actions.cancelStart}
      />
      <View style={styles.links}>
        <Button
          label={
            isFar
              ? t('map.confirmation.startAnyway')
              : t('map.confirmation.confirmPosition')
          }
          variant="link"
          onPress={actions.openPhotoStep}
        />
      </View>
    </>
  );
}

export function formatUnlockWarning({t}: Locale, isBooked: boolean): string {
  return isBooked
    ? t('map.confirmation.bookedWarning')
    : t('map.confirmation.warning');
}

function getMainLabel(
  {t}: Locale,
  {needsPaymentMethod, isUnlockOffered}: Actions,
): string {
  if (needsPaymentMethod) {
    return t('map.action.addPaymentMethod');
  }
  return isUnlockOffered ? t('map.action.unlock') : t('map.action.start');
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
