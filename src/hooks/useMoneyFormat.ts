import {useCallback} from 'react';
import {formatMoney} from '../../domain/localization/format';
import {useUser} from './useUser';

/** Returns a function that formats cents in the account's currency. */
export function useMoneyFormat(): (cents: number) => string {
  const {currency} = useUser();
  return useCallback(cents => formatMoney(cents, currency), [currency]);
}
