import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountState } from './useAccount';

/** Keeps the app in the signed-in user's language. */
export function useAccountLanguage() {
  const { i18n } = useTranslation();
  const locale = useAccountState((state) => state.user.locale);

  useLayoutEffect(() => {
    if (locale !== i18n.language) i18n.changeLanguage(locale);
  }, [i18n, locale]);
}
