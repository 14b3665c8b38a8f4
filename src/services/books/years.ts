import type { TaxFacts } from '../../domain/tax/context';
import { yearStartingIn } from '../../domain/years';
import { parseForm } from '../../types/fields';
import { Refusal } from '../../types/message';
import {
  adjustmentForm,
  type AdjustmentInput,
  type FiscalYear,
  personalForm,
  type PersonalInput,
  yearSizeForm,
  type YearSizeInput,
} from '../../types/year';
import type { YearFigures } from '../../types/yearFigures';
import type { Repository } from '../database/repository';
import type { Books } from './books';
import { profileIn } from './profile';
import { figuresOfYear, taxPositionIn } from './taxes';

export interface YearWithFigures {
  year: FiscalYear;
  figures: YearFigures;
  facts: TaxFacts;
}

export async function yearWithFigures(repo: Repository, yearId: string): Promise<YearWithFigures> {
  const position = await taxPositionIn(repo);
  const year = position.facts.years.find(({ id }) => id === yearId);
  if (!year) throw new Refusal('years.faults.gone');
  return { year, figures: figuresOfYear(position, yearId), facts: position.facts };
}

/** `addYearAfter`, for a caller that has a transaction open. */
export async function writeYearAfter(repo: Repository, lastYearId: string): Promise<FiscalYear> {
  const { company, years } = await profileIn(repo);
  const next = yearStartingIn(Number(lastYearId) + 1, company.fyStartMonth);
  if (years.at(-1)?.id === lastYearId) await repo.years.put(next);
  return next;
}

/** Adds the year that follows `lastYearId`. Naming it makes a second tap add nothing. */
export const addYearAfter = (books: Books, lastYearId: string): Promise<FiscalYear> =>
  books.write((repo) => writeYearAfter(repo, lastYearId));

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
