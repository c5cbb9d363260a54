import {addListener, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PaymentAuthentication} from '../../../domain/callables/payments';
import type {AppThunk} from '../store';

interface PaymentAuthenticationState {
  /** The 3-D Secure page that <PaymentAuthenticationModal> shows. */
  openPage: PaymentAuthentication | null;
}

const initialState: PaymentAuthenticationState = {openPage: null};

export const paymentAuthenticationSlice = createSlice({
  name: 'paymentAuthentication',
  initialState,
  reducers: {
    authenticationPageOpened(
      state,
      {payload}: PayloadAction<PaymentAuthentication>,
    ) {
      state.openPage = payload;
    },
    authenticationPageClosed: () => initialState,
  },
  selectors: {selectAuthenticationPage: state => state.openPage},
});

const {authenticationPageOpened} = paymentAuthenticationSlice.actions;
export const {authenticationPageClosed} = paymentAuthenticationSlice.actions;
export const {selectAuthenticationPage} = paymentAuthenticationSlice.selectors;

/** Resolves when the page closes. Only the server can tell whether the rider passed the challenge. */
export function authenticatePayment(
  page: PaymentAuthentication,
): AppThunk<Promise<void>> {
  return dispatch =>
    new Promise(resolve => {
      dispatch(
        addListener({
          actionCreator: authenticationPageClosed,
          effect(_action, {unsubscribe}) {
            unsubscribe();
            resolve();
          },
        }),
      );
      dispatch(authenticationPageOpened(page));
    });
}
