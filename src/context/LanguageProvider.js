import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n, getDeviceLocale } from '../locales/createI18n';

/** Starts in the device's language. `useAccountLanguage` switches to the user's once signed in. */
const LanguageProvider = ({ children }) => {
  const [i18n] = useState(() => createI18n(getDeviceLocale()));
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
};

export default LanguageProvider;
