import { i18n } from '../i18n';
import { updateAppMeta } from '../services/books/appMeta';
import type { Books, BooksOptions } from '../services/books/books';
import type { FiledChange } from '../services/books/filedChanges';
import { loadProfile } from '../services/books/profile';
import type { Device } from '../services/device/types';
import type { Translate } from '../types/message';
import type { Session } from './BooksProvider';
import type { Confirmation, Feedback } from './feedback';

/** What the app runs on: the real device and database, or the tests' stand-ins. */
export interface Host {
  device: Device;
  openBooks: (options: Pick<BooksOptions, 'confirmFiledChange'>) => Promise<Books>;
}

function filedChangeQuestion(changes: readonly FiledChange[]): Confirmation {
  const t = i18n.t as Translate;
  return {
    title: t('common.filedChange.title'),
    text: t('common.filedChange.text'),
    points: changes.map(({ title, before, after }) =>
      t('common.filedChange.point', { title: t(title.key, title.values), before, after }),
    ),
    confirmLabel: t('common.filedChange.confirm'),
  };
}

/** Opens the books and reads all that the first screen needs. */
export async function startSession({ device, openBooks }: Host, confirm: Feedback['confirm']): Promise<Session> {
  const books = await openBooks({ confirmFiledChange: (changes) => confirm(filedChangeQuestion(changes)) });
  const { language, activeYearId } = await updateAppMeta(books, (meta) => ({ launchCount: meta.launchCount + 1 }));
  await i18n.changeLanguage(language);
  return { books, device, activeYearId, profile: await loadProfile(books) };
}
