import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {pick} from 'es-toolkit';
import {Provider} from 'react-redux';
import type {FleetGeometry} from '../../../domain/schemas/fleet';
import type {Ride} from '../../../domain/schemas/ride';
import {ServicesContext} from '../../../src/hooks/useServices';
import {UserContext} from '../../../src/hooks/useUser';
import {mainRoutes, type RouteTable} from '../../../src/navigators/routeTable';
import {StackNavigator} from '../../../src/navigators/StackNavigator';
import {useZoneTracking} from '../../../src/hooks/ride/useZoneTracking';
import {connectivityChanged} from '../../../src/redux/features/deviceSlice';
import {rideGeometryReceived} from '../../../src/redux/features/ride/rideGeometrySlice';
import {rideReceived} from '../../../src/redux/features/ride/rideSlice';
import {ScreenName} from '../../../src/routes/screenName';
import {buildFleet, buildParkingArea} from '../builders/fleet';
import {buildRide} from '../builders/ride';
import {buildUser} from '../builders/user';
import {createOfflineStore} from './offlineStore';

const RIDE_ROUTES = pick(mainRoutes, [
  ScreenName.ActiveRide,
  ScreenName.EndRide,
  ScreenName.RideMap,
  ScreenName.RideHelp,
  ScreenName.RideHelpTopic,
]);

interface OfflineRideOptions {
  /** The first entry is the initial screen. */
  routes?: RouteTable;
  ride?: Partial<Ride>;
  geometry?: Partial<FleetGeometry>;
}

/** Opens Active ride on an offline phone. The caller mocks Firestore's `onSnapshot` and uses fake timers. */
export async function renderOfflineRide({
  routes = RIDE_ROUTES,
  ride,
  geometry,
}: OfflineRideOptions = {}) {
  const {store, services} = await createOfflineStore();
  services.network.setMode('offline');
  store.dispatch(connectivityChanged(false));
  store.dispatch(rideReceived(buildRide(ride)));
  store.dispatch(
    rideGeometryReceived({
      rideId: 'ride-1',
      geometry: {
        boundary: buildFleet().boundary,
        parkingAreas: [buildParkingArea()],
        zones: [],
        cells: null,
        feeExemptCells: [],
        ...geometry,
      },
    }),
  );
  render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <UserContext value={buildUser()}>
          <ZoneTracker />
          <StackNavigator routes={routes} />
        </UserContext>
      </Provider>
    </ServicesContext>,
  );
  await advanceTimers(100);
  // The first fix mounts the map, which starts listeners of its own.
  await advanceTimers(100);
  return services;
}

export function advanceTimers(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButtons(
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) {
    fireEvent.press(screen.getByRole('button', {name}));
    await advanceTimers(100);
  }
}

function ZoneTracker() {
  useZoneTracking();
  return null;
}
