import type { Profile } from '../domain/profile';
import { lineLabel } from '../domain/tax/lines';
import { i18n } from '../i18n';
import { loadAppMeta } from '../services/books/appMeta';
import type { Books, BooksOptions } from '../services/books/books';
import type { FiledChange } from '../services/books/filedChanges';
import { loadProfile } from '../services/books/profile';
import type { Device } from '../services/device/types';
import type { Translate } from '../types/message';
import type { Confirmation, Feedback } from './feedback';
import type { Services } from './services';

/** What the app runs on: the real device and database, or the tests' stand-ins. */
export interface Host {
  device: Device;
  openBooks: (options: Pick<BooksOptions, 'confirmFiledChange'>) => Promise<Books>;
  restartedForFullDisk: boolean;
}

/** The open books, with all that the first screen needs. */
export interface Session extends Services {
  profile: Profile | null;
  activeYearId: string | null;
  lockEnabled: boolean;
  restartedForFullDisk: boolean;
  /** The books open before anything is drawn, so they get their way of asking the user later. */
  askWith: (confirm: Feedback['confirm']) => void;
}

function filedChangeQuestion(changes: readonly FiledChange[]): Confirmation {
  const t = i18n.t as Translate;
  return {
    title: t('common.filedChange.title'),
    text: t('common.filedChange.text'),
    points: changes.map(({ title: { key, values }, line, before, after }) => {
      const name = t(key, values);
      const title = line ? t('common.filedChange.figure', { title: name, figure: lineLabel(line, t) }) : name;
      return t('common.filedChange.point', { title, before, after });
    }),
    confirmLabel: t('common.filedChange.confirm'),
  };
}

export async function startSession({ device, openBooks, restartedForFullDisk }: Host): Promise<Session> {
  let ask: Feedback['confirm'] | undefined;
  const books = await openBooks({
    confirmFiledChange: async (changes) => (await ask?.(filedChangeQuestion(changes))) ?? false,
  });
  const [{ language, activeYearId }, profile, lockEnabled] = await Promise.all([
    loadAppMeta(books),
    loadProfile(books),
    device.lock.isEnabled(),
  ]);
  await i18n.changeLanguage(language);
  const askWith: Session['askWith'] = (confirm) => {
    ask = confirm;
  };
  return { books, device, profile, activeYearId, lockEnabled, restartedForFullDisk, askWith };
}
