import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import type {Services} from '../services';
import {baseApi, type ThunkExtra} from './api/baseApi';
import {bookingSlice} from './features/bookingSlice';
import {deviceSlice} from './features/deviceSlice';
import {linkSlice} from './features/linkSlice';
import {mapCacheSlice} from './features/map/mapCacheSlice';
import {mapViewSlice} from './features/map/mapViewSlice';
import {paymentAuthenticationSlice} from './features/paymentAuthenticationSlice';
import {photoQueueSlice} from './features/photos/photoQueueSlice';
import {reservationSlice} from './features/reservations/reservationSlice';
import {rideAttemptSlice} from './features/ride/rideAttemptSlice';
import {rideGeometrySlice} from './features/ride/rideGeometrySlice';
import {rideSlice} from './features/ride/rideSlice';
import {sentCodeSlice} from './features/sentCodeSlice';
import {sessionSlice} from './features/sessionSlice';
import {storedRequestsSlice} from './features/storedRequestsSlice';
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
    device: deviceSlice.reducer,
    link: persistSlice(linkSlice, {version: 1}),
    session: persistSlice(sessionSlice, {version: 1}),
    mapCache: persistSlice(mapCacheSlice, {version: 1, throttleMs: 500}),
    mapView: persistSlice(mapViewSlice, {version: 1}),
    paymentAuthentication: resetOnUserDataCleared(
      paymentAuthenticationSlice.reducer,
    ),
    photoQueue: persistSlice(photoQueueSlice, {version: 1}),
    reservation: persistSlice(reservationSlice, {version: 1}),
    ride: persistSlice(rideSlice, {version: 1}),
    rideGeometry: persistSlice(rideGeometrySlice, {version: 1}),
    rideAttempt: resetOnUserDataCleared(rideAttemptSlice.reducer),
    sentCode: persistSlice(sentCodeSlice, {version: 1}),
    messageDrafts: persistSlice(messageDraftsSlice, {version: 1}),
    storedRequests: persistSlice(storedRequestsSlice, {version: 1}),
    pendingFeedback: persistSlice(pendingFeedbackSlice, {version: 1}),
  });
}

export function createAppStore(services: Services) {
  const persistence = createPersistence(services.storage);
  const extraArgument: ThunkExtra = {
    ...services,
    flushStorage: (): Promise<void> => persistence.flushStorage(persistor),
  };
  const listeners = createListenerMiddleware({extra: extraArgument});
  listeners.startListening({
    actionCreator: userDataCleared,
    effect: persistence.removeUnreadItems,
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
