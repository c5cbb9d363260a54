import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import {persistStore} from 'redux-persist';
import type {Services} from '../services';
import {baseApi, type ThunkExtra} from './api/baseApi';
import {CellListeners} from './api/cellListeners';
import {listenerRetryRequested} from './api/listeners';
import {bookingSlice} from './features/bookingSlice';
import {deviceSlice} from './features/deviceSlice';
import {linkSlice} from './features/linkSlice';
import {mapCacheSlice} from './features/map/mapCacheSlice';
import {mapFeedSlice} from './features/map/mapFeedSlice';
import {mapViewSlice} from './features/map/mapViewSlice';
import {paymentAuthenticationSlice} from './features/paymentAuthenticationSlice';
import {migrateMapCacheToVersion2} from './features/map/migrateMapCache';
import {
  photoDequeued,
  photoQueueSlice,
} from './features/photos/photoQueueSlice';
import {removeUnreferencedPhotos} from './features/photos/photoStorage';
import {reservationSlice} from './features/reservations/reservationSlice';
import {currentZonesSlice} from './features/ride/currentZonesSlice';
import {rideAttemptSlice} from './features/ride/rideAttemptSlice';
import {
  rideGeometryMigrations,
  rideGeometrySlice,
} from './features/ride/rideGeometrySlice';
import {rideMigrations, rideSlice} from './features/ride/rideSlice';
import {sentCodeSlice} from './features/sentCodeSlice';
import {sessionSlice} from './features/sessionSlice';
import {
  requestResolved,
  storedRequestsSlice,
} from './features/storedRequestsSlice';
import {messageDraftsSlice} from './features/support/messageDraftsSlice';
import {pendingFeedbackSlice} from './features/support/pendingFeedbackSlice';
import {
  createPersistence,
  type PersistSlice,
  resetOnUserDataCleared,
  userDataCleared,
} from './persistence';

function createRootReducer(persistSlice: PersistSlice) {
  return combineReducers({
    api: baseApi.reducer,
    booking: persistSlice(bookingSlice, {version: 1}),
    currentZones: currentZonesSlice.reducer,
    device: deviceSlice.reducer,
    link: persistSlice(linkSlice, {version: 1}),
    session: persistSlice(sessionSlice, {version: 1}),
    mapCache: persistSlice(mapCacheSlice, {
      version: 2,
      migrations: {2: migrateMapCacheToVersion2},
      throttleMs: 500,
    }),
    mapFeed: mapFeedSlice.reducer,
    mapView: persistSlice(mapViewSlice, {version: 1}),
    paymentAuthentication: resetOnUserDataCleared(
      paymentAuthenticationSlice.reducer,
    ),
    photoQueue: persistSlice(photoQueueSlice, {version: 1}),
    reservation: persistSlice(reservationSlice, {version: 1}),
    ride: persistSlice(rideSlice, {version: 2, migrations: rideMigrations}),
    rideGeometry: persistSlice(rideGeometrySlice, {
      version: 2,
      migrations: rideGeometryMigrations,
    }),
    rideAttempt: resetOnUserDataCleared(rideAttemptSlice.reducer),
    sentCode: persistSlice(sentCodeSlice, {version: 1}),
    messageDrafts: persistSlice(messageDraftsSlice, {version: 1}),
    storedRequests: persistSlice(storedRequestsSlice, {version: 1}),
    pendingFeedback: persistSlice(pendingFeedbackSlice, {version: 1}),
  });
}

export function createAppStore(services: Services) {
  const persistence = createPersistence(services.storage);
  const cellListeners: CellListeners = new CellListeners(
    services.firebase,
    action => {
      store.dispatch(action);
    },
  );
  const extraArgument: ThunkExtra = {
    ...services,
    cellListeners,
    runRideSync: pLimit(1),
    flushStorage: (): Promise<void> => persistence.flushStorage(persistor),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  listeners.startListening({
    actionCreator: userDataCleared,
    effect: persistence.removeUnreadItems,
  });
  listeners.startListening({
    matcher: isAnyOf(userDataCleared, baseApi.util.resetApiState),
    effect: () => cellListeners.closeAllListeners(),
  });
  listeners.startListening({
    actionCreator: listenerRetryRequested,
    effect: () => cellListeners.restartFailedListeners(),
  });
  listeners.startListening({
    matcher: isAnyOf(photoDequeued, requestResolved, userDataCleared),
    effect: (_action, {dispatch, getOriginalState}) =>
      dispatch(removeUnreferencedPhotos(getOriginalState())),
  });
  const store = configureStore({
    reducer: createRootReducer(persistence.persistSlice),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        // Both checks traverse every stored bike on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
  const persistor = persistStore(store);
  return {store, persistor};
}

export type AppStore = ReturnType<typeof createAppStore>['store'];
export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;
