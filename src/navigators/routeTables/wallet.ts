import {ScreenName} from '../../routes/screenName';
import {ReceiptScreen} from '../../screens/history/ReceiptScreen';
import {AddCardScreen} from '../../screens/wallet/AddCardScreen';
import {AddPaymentMethodScreen} from '../../screens/wallet/AddPaymentMethodScreen';
import {PaymentMethodsScreen} from '../../screens/wallet/PaymentMethodsScreen';
import type {RouteTable} from '../routeTable';

export const walletRoutes: RouteTable = [
  {name: ScreenName.Receipt, component: ReceiptScreen},
  {name: ScreenName.PaymentMethods, component: PaymentMethodsScreen},
  {name: ScreenName.AddPaymentMethod, component: AddPaymentMethodScreen},
  {name: ScreenName.AddCard, component: AddCardScreen},
];
