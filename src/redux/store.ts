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
import {baseApi} from './api/baseApi';
import {bookingSlice} from './features/bookingSlice';
import {deviceSlice} from './features/deviceSlice';
import {linkSlice} from './features/linkSlice';
import {createMapReducers} from './features/map/reducers';
import {createPhotoReducers} from './features/photos/reducers';
import {createReservationReducers} from './features/reservations/reducers';
import {createRideReducers} from './features/ride/reducers';
import {sessionSlice} from './features/sessionSlice';
import {createSupportReducers} from './features/support/reducers';
import {
  createPersistence,
  type PersistSlice,
  userDataCleared,
} from './persistence';
import type {ThunkExtra} from './thunkExtra';

function createRootReducer(persistSlice: PersistSlice) {
  return combineReducers({
    api: baseApi.reducer,
    booking: persistSlice(bookingSlice, {version: 1}),
    device: deviceSlice.reducer,
    link: persistSlice(linkSlice, {version: 1}),
    session: persistSlice(sessionSlice, {version: 1}),
    ...createMapReducers(persistSlice),
    ...createPhotoReducers(persistSlice),
    ...createReservationReducers(persistSlice),
    ...createRideReducers(persistSlice),
    ...createSupportReducers(persistSlice),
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

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;
