import type { ReactElement } from 'react';
import { FieldFrame, Segmented } from '../../components';
import { useAction, useBooks } from '../../contexts';
import { i18n } from '../../i18n';
import { useT } from '../../i18n/useT';
import { updateAppMeta } from '../../services/books/appMeta';
import { LANGUAGES, type Language } from '../../types/appMeta';

/** English or Pidgin. The choice belongs to the device, so it outlasts a reset or a restore. */
export function LanguageChoice(): ReactElement {
  const t = useT();
  const books = useBooks();
  const choose = useAction(async (language: Language) => {
    await updateAppMeta(books, () => ({ language }));
    await i18n.changeLanguage(language);
  });
  return (
    <FieldFrame label={t('settings.language.title')} hint={t('settings.language.hint')}>
      <Segmented
        label={t('settings.language.title')}
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
        value={i18n.language as Language}
        onChange={(language) => void choose(language)}
      />
    </FieldFrame>
  );
}
