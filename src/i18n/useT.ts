import { createContext, useContext } from 'react';
import type { Translate } from '../types/message';
import { i18n } from '.';

// A context, because react-i18next's own hook costs more than the rest of a list's row.
export const TranslatorContext = createContext(i18n.t as Translate);

/** The screen's translator. It takes typed keys and follows the chosen language. */
export const useT = (): Translate => useContext(TranslatorContext);
