import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import accounts from './en/accounts.json';
import availability from './en/availability.json';
import bookings from './en/bookings.json';
import common from './en/common.json';
import emergency from './en/emergency.json';
import inbox from './en/inbox.json';

const en = {
  ...common,
  ...accounts,
  ...availability,
  ...bookings,
  ...emergency,
  ...inbox,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  // React never reads text as markup.
  interpolation: {escapeValue: false},
});
