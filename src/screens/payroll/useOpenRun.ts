import { useNav } from '../../components';
import { useBooks } from '../../contexts';
import { startRun } from '../../services/books/payrollRuns';
import type { Month } from '../../utils/dates';

/** Goes to a month's run, starting a draft first if it has none. */
export function useOpenRun(): (month: Month, started: boolean) => Promise<void> {
  const nav = useNav();
  const books = useBooks();
  return async (month, started) => {
    if (!started) await startRun(books, month);
    nav.navigate('PayrollRun', { month });
  };
}
