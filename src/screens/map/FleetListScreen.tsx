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
  const {list, searchText, setSearchText, openFleet} = useFleetList();

  return (
    <Screen title="Choose a fleet" isScrollable={false}>
      <PagedList
        list={list}
        header={
          <TextField
            label="Fleet name"
            placeholder="Search"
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
              title="No fleets yet"
              message="Fleets appear here as soon as an operator opens one."
            />
          ) : (
            <EmptyState
              illustration="map"
              title="No fleet has that name"
              message="Try the name on the bike."
              action={{
                label: 'Show all fleets',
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
                  ? 'Around you'
                  : `${formatDistance(locale, distanceMeters)} away`}
              </Text>
            )}
          </ListRow>
        )}
      />
    </Screen>
  );
}
