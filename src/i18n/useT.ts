import { useTranslation } from 'react-i18next';
import type { Translate } from '../types/message';
import { i18n } from '.';

/** The screen's translator. It takes typed keys and follows the chosen language. */
export const useT = (): Translate => useTranslation(undefined, { i18n }).t as Translate;
