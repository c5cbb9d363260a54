import type {ScreenName} from '../screenName';

export type WalletParamList = {
  /** A receipt has the id of its ride or booking. */
  [ScreenName.Receipt]: {receiptId: string};
  [ScreenName.PaymentMethods]: undefined;
  [ScreenName.AddPaymentMethod]: undefined;
  [ScreenName.AddCard]: undefined;
};
