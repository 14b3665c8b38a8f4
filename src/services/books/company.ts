import { BUILT_IN_CATEGORIES } from '../../domain/ledger/categories';
import { ACT_START, DEFAULT_RULES } from '../../domain/rules/defaults';
import { versionName } from '../../domain/rules/versions';
import { openYearFor, startableYears, vatRegisteredOn, yearStartingIn } from '../../domain/years';
import {
  type FirstRunInput,
  firstRunForm,
  type OpeningInput,
  openingForm,
  type ProfileInput,
  profileForm,
  type VatChangeInput,
  vatChangeForm,
} from '../../types/company';
import { parseForm } from '../../types/fields';
import { GENERAL_STOCK } from '../../types/inventory';
import { Refusal } from '../../types/message';
import { money, NIL_AMOUNT, toAmount } from '../../utils/money';
import { restampVatRegistration } from '../database/companyQueries';
import type { Repository } from '../database/repository';
import type { Books } from './books';
import { profileIn } from './profile';
import { followSourceEntry } from './assetLinks';

/** First run, inside a transaction: the company, every year from the chosen one to today's, and the default rules. */
export async function writeNewBooks(
  repo: Repository,
  books: Books,
  input: FirstRunInput,
  isSample = false,
): Promise<void> {
  const { firstYear, ...profile } = parseForm(firstRunForm, input);
  if ((await repo.company.count()) > 0) throw new Refusal('faults.alreadySetUp');
  const years = startableYears(books.today(), profile.fyStartMonth).filter(
    (year) => Number(year.id) >= firstYear,
  );
  if (Number(years[0]?.id) !== firstYear)
    throw new Refusal('faults.year.notOffered', undefined, { field: 'firstYear' });

  const createdAt = books.now().toISOString();
  await repo.company.put({
    ...profile,
    id: books.newId(),
    vatChanges: [],
    opening: null,
    isSample,
    disclaimerAcceptedAt: createdAt,
    createdAt,
  });
  await repo.years.putMany(years);
  await repo.ruleSets.put({
    id: books.newId(),
    sequence: 1,
    version: versionName(1),
    effectiveFrom: ACT_START,
    ratesJson: JSON.stringify(DEFAULT_RULES),
    createdAt,
  });
  await repo.categories.putMany(BUILT_IN_CATEGORIES);
  await repo.inventoryItems.put({ id: GENERAL_STOCK, name: null, opening: NIL_AMOUNT });
}

export const setUpBooks = (books: Books, input: FirstRunInput): Promise<void> =>
  books.write((repo) => writeNewBooks(repo, books, input));

export const saveProfile = (books: Books, input: ProfileInput): Promise<void> =>
  books.write(async (repo) => {
    const values = parseForm(profileForm, input);
    const { company, years } = await profileIn(repo);
    if (values.fyStartMonth !== company.fyStartMonth) {
      // Moving the years would move records between them.
      const dated = [
        repo.transactions,
        repo.assets,
        repo.payrollRuns,
        repo.stockCounts,
        repo.adjustments,
        repo.filings,
      ];
      for (const table of dated) {
        if ((await table.count()) > 0)
          throw new Refusal('faults.year.startFixed', undefined, { field: 'fyStartMonth' });
      }
      for (const year of years) {
        const { label, startDate, endDate } = yearStartingIn(Number(year.id), values.fyStartMonth);
        if (endDate < ACT_START)
          throw new Refusal('faults.year.notOffered', undefined, { field: 'fyStartMonth' });
        await repo.years.update(year.id, { label, startDate, endDate });
      }
    }
    await repo.company.update(company.id, values);
  });

export const loadOpeningBalances = (books: Books): Promise<OpeningInput> =>
  books.read(async (repo) => {
    const { opening } = (await profileIn(repo)).company;
    const stock = (await repo.inventoryItems.get(GENERAL_STOCK))?.opening ?? NIL_AMOUNT;
    const blank = { cash: '', loss: '', unusedAllowances: '', capitalLoss: '', vatCredit: '', whtCredit: '' };
    const { cash, ...rest } = opening ?? blank;
    return {
      ...rest,
      cash: cash.replace('-', ''),
      overdrawn: cash.startsWith('-'),
      stock: opening || stock !== NIL_AMOUNT ? stock : '',
    };
  });

export const saveOpeningBalances = (books: Books, input: OpeningInput): Promise<void> =>
  books.write(async (repo) => {
    const { cash, overdrawn, stock, ...credits } = parseForm(openingForm, input);
    const { company } = await profileIn(repo);
    await repo.company.update(company.id, {
      opening: { cash: overdrawn ? toAmount(money(cash).neg()) : cash, ...credits },
    });
    await repo.inventoryItems.update(GENERAL_STOCK, { opening: stock });
  });

/** Registration changes from a date on. It replaces any later change, and leaves earlier entries alone. */
export const changeVatRegistration = (books: Books, input: VatChangeInput): Promise<void> =>
  books.write(async (repo) => {
    const change = parseForm(vatChangeForm, input);
    const { company, years } = await profileIn(repo);
    openYearFor(years, change.from, 'from');
    const earlier = { ...company, vatChanges: company.vatChanges.filter(({ from }) => from < change.from) };
    const isChange = vatRegisteredOn(earlier, change.from) !== change.registered;
    await repo.company.update(company.id, {
      vatChanges: isChange ? [...earlier.vatChanges, change] : earlier.vatChanges,
    });
    for (const before of await restampVatRegistration(repo, change.from, change.registered)) {
      await followSourceEntry(repo, before, { ...before, vatRegistered: change.registered });
    }
  });
