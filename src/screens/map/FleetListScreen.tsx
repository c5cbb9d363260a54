import MapPin from 'lucide-react-native/icons/map-pin';
import {formatDistance} from '../../../domain/localization/format';
import {ListRow} from '../../components/controls/ListRow';
import {EmptyState} from '../../components/feedback/EmptyState';
import {TextField} from '../../components/forms/TextField';
import {PagedList} from '../../components/layout/PagedList';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {useFleetList} from '../../hooks/map/useFleetList';

const MAX_SEARCH_LENGTH = 100;

export function FleetListScreen() {
  const locale = useLocale();
  const {t} = locale;
  const {list, searchText, setSearchText, openFleet} = useFleetList();

  return (
    <Screen title={t('map.fleetList.title')} isScrollable={false}>
      <PagedList
        list={list}
        header={
          <TextField
            label={t('map.fleetList.searchLabel')}
            placeholder={t('map.fleetList.searchPlaceholder')}
            value={searchText}
            maxLength={MAX_SEARCH_LENGTH}
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="search"
            onChangeText={setSearchText}
          />
        }
        empty={
          searchText === '' ? (
            <EmptyState
              illustration="map"
              title={t('map.fleetList.empty.title')}
              message={t('map.fleetList.empty.message')}
            />
          ) : (
            <EmptyState
              illustration="map"
              title={t('map.fleetList.noMatch.title')}
              message={t('map.fleetList.noMatch.message')}
              action={{
                label: t('map.fleetList.clearSearch'),
                onPress: () => setSearchText(''),
              }}
            />
          )
        }
        renderItem={({id, name, distanceMeters}) => (
          <ListRow icon={MapPin} title={name} onPress={() => openFleet(id)}>
            {distanceMeters !== null && (
              <Text color="textSecondary">
                {distanceMeters === 0
                  ? t('map.fleetList.atPosition')
                  : t('map.distance', {
                      distance: formatDistance(locale, distanceMeters),
                    })}
              </Text>
            )}
          </ListRow>
        )}
      />
    </Screen>
  );
}
