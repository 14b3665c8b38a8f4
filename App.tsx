import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { startSession } from './src/contexts/session';
import { Root } from './src/navigation/Root';
import { createBooks } from './src/services/books/books';
import { restartedForFullDisk, storage } from './src/services/database/expoStorage';
import { device } from './src/services/device';
import { loadFonts } from './src/theme/fonts';

void preventAutoHideAsync();

// The database and the fonts load side by side, before anything is drawn. A missing font does not keep the books shut.
const session = startSession({
  device,
  restartedForFullDisk,
  openBooks: (options) => createBooks({ storage, ...options }),
});
const starting = Promise.allSettled([session, loadFonts()])
  .then(() => session)
  .finally(hide);

export default function App(): ReactElement {
  return <Root starting={starting} />;
}
