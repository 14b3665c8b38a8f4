import { yearStartingIn } from '../../domain/years';
import { parseForm } from '../../types/fields';
import {
  adjustmentForm,
  type AdjustmentInput,
  type FiscalYear,
  personalForm,
  type PersonalInput,
  yearSizeForm,
  type YearSizeInput,
} from '../../types/year';
import type { Books } from './books';
import { profileIn } from './profile';

/** Adds the year that follows `lastYearId`. Naming it makes a second tap add nothing. */
export const addYearAfter = (books: Books, lastYearId: string): Promise<FiscalYear> =>
  books.write(async (repo) => {
    const { company, years } = await profileIn(repo);
    const next = yearStartingIn(Number(lastYearId) + 1, company.fyStartMonth);
    if (years.at(-1)?.id === lastYearId) await repo.years.put(next);
    return next;
  });

export const saveYearSize = (books: Books, yearId: string, input: YearSizeInput): Promise<void> =>
  books.write((repo) => repo.years.update(yearId, parseForm(yearSizeForm, input)));

export const savePersonal = (books: Books, yearId: string, input: PersonalInput): Promise<void> =>
  books.write((repo) => repo.years.update(yearId, { personal: parseForm(personalForm, input) }));

export const saveAdjustment = (
  books: Books,
  id: string,
  fiscalYearId: string,
  input: AdjustmentInput,
): Promise<void> =>
  books.write((repo) => repo.adjustments.put({ ...parseForm(adjustmentForm, input), id, fiscalYearId }));

export const deleteAdjustment = (books: Books, id: string): Promise<void> =>
  books.write((repo) => repo.adjustments.remove(id));
