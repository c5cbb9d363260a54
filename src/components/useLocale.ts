import {createContext, useContext} from 'react';
import {DEFAULT_LOCALE, type Locale} from '../../domain/localization/locale';

export const LocaleContext = createContext(DEFAULT_LOCALE);

/** The rider's language and formats. The object changes only when they do. */
export function useLocale(): Locale {
  return useContext(LocaleContext);
}
