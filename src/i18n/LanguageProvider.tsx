import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Translate } from '../types/message';
import { i18n } from '.';
import { TranslatorContext } from './useT';

/** Most strings take no values, and a list asks for the same ones on every row. */
function keepingPlainStrings(translate: Translate): Translate {
  const plain = new Map<string, string>();
  return (key, values) => {
    if (values) return translate(key, values);
    const text = plain.get(key) ?? translate(key);
    plain.set(key, text);
    return text;
  };
}

/** Gives `useT` a new translator with each change of language. */
export function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
  const t = useTranslation(undefined, { i18n }).t as Translate;
  const translator = useMemo(() => keepingPlainStrings(t), [t]);
  return <TranslatorContext value={translator}>{children}</TranslatorContext>;
}
