import {EmptyState} from '../../components/feedback/EmptyState';
import {Spinner} from '../../components/feedback/Spinner';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {getFailureMessage} from '../../hooks/failureMessages';
import {useBikeChoices} from '../../hooks/map/useBikeChoices';
import {useBikeLink} from '../../hooks/map/useBikeLink';
import {useTabNavigation} from '../../hooks/useAppNavigation';
import {
  isTransientFailure,
  type RequestFailure,
} from '../../redux/api/requestFailure';
import {ScreenName} from '../../routes/screenName';
import {BikeRow} from './BikeRow';

/** Opens for the link on a bike's sticker. */
export function BikeLinkScreen() {
  const {t} = useLocale();
  const {code, bikes, failure, openBike, retryLookup} = useBikeLink();
  const choices = useBikeChoices(bikes);
  const hasChoices = bikes.length > 1 && choices.length > 0;

  return (
    <Screen title={t('map.bikeLink.title', {code})}>
      {failure && <LookupFailure failure={failure} onRetry={retryLookup} />}
      {!failure && !hasChoices && <Spinner />}
      {hasChoices && (
        <>
          <Text color="textSecondary">{t('map.bikeLink.ambiguousCode')}</Text>
          {choices.map(choice => (
            <BikeRow
              key={`${choice.fleet.id}/${choice.bike.id}`}
              {...choice}
              onPress={() => openBike(choice.bike)}
            />
          ))}
        </>
      )}
    </Screen>
  );
}

interface LookupFailureProps {
  failure: RequestFailure;
  onRetry(): unknown;
}

function LookupFailure({failure, onRetry}: LookupFailureProps) {
  const locale = useLocale();
  const {t} = locale;
  const openTab = useTabNavigation();

  return (
    <EmptyState
      illustration={failure.reason === 'no_connection' ? 'offline' : 'error'}
      title={t('map.bikeLink.failed')}
      message={getFailureMessage(locale, failure)}
      action={
        isTransientFailure(failure)
          ? {label: t('common.action.tryAgain'), onPress: onRetry}
          : {
              label: t('common.action.findBike'),
              onPress: () => openTab(ScreenName.Map),
            }
      }
    />
  );
}
