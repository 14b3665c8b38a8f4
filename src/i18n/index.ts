import { createInstance } from 'i18next';
import type { Translate } from '../types/message';
import { dayText, monthText } from '../utils/dates';
import { naira, percentText } from '../utils/money';
import * as en from './en';
import * as pcm from './pcm';

type English = typeof en;

declare module '../types/message' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface Vocabulary extends English {}
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: { ...en } }, pcm: { translation: { ...pcm } } },
  // React and the report writers escape for their own formats.
  interpolation: { escapeValue: false },
});

// Pidgin's own rule counts nil as "one", which would print "1 transaction" for none.
const plurals = i18n.services.pluralResolver as { getRule: (language: string) => unknown };
const englishRule = plurals.getRule('en');
plurals.getRule = () => englishRule;

// Strings ask for these by name: `{{amount, naira}}`.
const formats = { naira, percent: percentText, day: dayText, month: monthText };
for (const [name, write] of Object.entries(formats)) i18n.services.formatter?.add(name, write);

/** Exports and the `books` script stay in English, whatever the screens show. */
export const inEnglish: Translate = (key, values) => i18n.t(key, { ...values, lng: 'en' });
