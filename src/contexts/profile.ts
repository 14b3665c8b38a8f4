import { createContext, useContext } from 'react';
import { useDispatch } from 'react-redux';
import type { Profile } from '../domain/profile';
import { yearHolding } from '../domain/years';
import { updateAppMeta } from '../services/books/appMeta';
import { useAppSelector } from '../store';
import { yearChosen } from '../store/activeYear';
import { Refusal } from '../types/message';
import type { FiscalYear } from '../types/year';
import { useFeedback } from './feedback';
import { useBooks } from './services';

export const ProfileContext = createContext<Profile | null>(null);

/** Null before first run. Only screens that first run can reach need this. */
export const useProfileIfSetUp = (): Profile | null => useContext(ProfileContext);

/** The company, its years, rule versions and categories, always loaded and kept current. */
export function useProfile(): Profile {
  const profile = useProfileIfSetUp();
  if (!profile) throw new Refusal('faults.notSetUp');
  return profile;
}

/** The year that the user chose, or else the one that holds today, or else the last. */
export function useActiveYear(): FiscalYear {
  const { years } = useProfile();
  const books = useBooks();
  const chosenId = useAppSelector((state) => state.activeYear.id);
  const year = years.find(({ id }) => id === chosenId) ?? yearHolding(years, books.today()) ?? years.at(-1);
  if (!year) throw new Refusal('faults.notSetUp');
  return year;
}

/** Switches the active year, and remembers it for the next start. */
export function useChooseYear(): (yearId: string) => void {
  const books = useBooks();
  const dispatch = useDispatch();
  const { showFailure } = useFeedback();
  return (activeYearId) => {
    dispatch(yearChosen(activeYearId));
    updateAppMeta(books, () => ({ activeYearId })).catch(showFailure);
  };
}
