import {createContext, useCallback, useContext} from 'react';
import {formatMoney} from '../../domain/localization/format';
import type {User} from '../../domain/schemas/user';
import {useLocale} from '../components/useLocale';

/** Provided by the navigator, so a screen never renders without its user during sign-out. */
export const UserContext = createContext<User | null>(null);

/** The signed-in user's live document, or its stored copy while offline. */
export function useUser(): User {
  const user = useContext(UserContext);
  if (!user) {
    throw new Error('useUser was called outside UserContext');
  }
  return user;
}

/** Returns a function that formats cents in the account's currency. */
export function useMoneyFormat(): (cents: number) => string {
  const locale = useLocale();
  const {currency} = useUser();
  return useCallback(
    cents => formatMoney(locale, cents, currency),
    [currency, locale],
  );
}
