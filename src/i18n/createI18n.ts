import {createInstance, type i18n} from 'i18next';
import account from './en/account.json';
import core from './en/core.json';
import history from './en/history.json';
import lock from './en/lock.json';
import settings from './en/settings.json';
import ui from './en/ui.json';
import windDown from './en/windDown.json';

const en = {
  ...account,
  ...core,
  ...history,
  ...lock,
  ...settings,
  ...ui,
  ...windDown,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    resources: {en: {translation: en}},
    initAsync: false,
    // React Native renders text, not markup.
    interpolation: {escapeValue: false},
  });
  return instance;
}
