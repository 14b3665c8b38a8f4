import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';
import type { Profile } from '../domain/profile';
import { countLaunch } from '../services/books/milestones';
import { loadProfile } from '../services/books/profile';
import { booksReplaced, createStore } from '../store';
import { Refusal } from '../types/message';
import { useFeedback } from './feedback';
import { ProfileContext } from './profile';
import { createQueryClient, forgetHiddenAnswers, noteRefresh, refreshQueries } from './queries';
import { ServicesContext } from './services';
import type { Session } from './session';

const fingerprint = (profile: Profile | null): string =>
  JSON.stringify(profile && { ...profile, categories: [...profile.categories.values()] });

/** Hands the open books to the screens, and keeps what they show current as the books change. */
export function BooksProvider({
  session,
  children,
}: {
  session: Session;
  children: ReactNode;
}): ReactElement {
  const { confirm, showFailure } = useFeedback();
  const [store] = useState(() => createStore(session.activeYearId));
  const [queryClient] = useState(createQueryClient);
  const [profile, setProfile] = useState(session.profile);

  useEffect(() => session.askWith(confirm), [session, confirm]);
  useEffect(() => {
    // On a full disk any write would restart the app again. Otherwise it waits here, behind the first screen's reads.
    if (session.restartedForFullDisk) showFailure(new Refusal('faults.diskFull'));
    else void countLaunch(session.books);
  }, [session, showFailure]);
  // Files that were exported or picked in an earlier session have done their job.
  useEffect(() => void session.device.files.clearCopies().catch(showFailure), [session, showFailure]);

  useEffect(() => {
    const { books } = session;
    let shown = session.profile;
    const refresh = async (): Promise<void> => {
      const latest = await loadProfile(books);
      const otherBusiness = latest?.company.id !== shown?.company.id;
      if (otherBusiness) store.dispatch(booksReplaced());
      // Most changes leave the profile alone, and then nothing that reads it is drawn again.
      if (latest !== shown && fingerprint(latest) !== fingerprint(shown)) setProfile(latest);
      shown = latest;
      // A screen that comes back into view must not show the last business's figures, even for a moment.
      if (otherBusiness) await forgetHiddenAnswers(queryClient);
      if (latest) await refreshQueries(queryClient);
    };
    return books.subscribe(() => noteRefresh(queryClient, refresh().catch(showFailure)));
  }, [session, store, queryClient, showFailure]);

  const isSetUp = profile !== null;
  useEffect(() => {
    if (isSetUp) session.device.persistence.request().catch(showFailure);
  }, [isSetUp, session, showFailure]);

  // Due dates and the runway count from today, and a phone can hold the app open for days.
  useEffect(() => {
    let day = session.books.today();
    const subscription = AppState.addEventListener('change', () => {
      if (day === session.books.today()) return;
      day = session.books.today();
      refreshQueries(queryClient).catch(showFailure);
    });
    return () => subscription.remove();
  }, [session, queryClient, showFailure]);

  return (
    <ServicesContext value={session}>
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>
          <ProfileContext value={profile}>{children}</ProfileContext>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
