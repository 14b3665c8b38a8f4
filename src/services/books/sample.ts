import { buildEntry } from '../../domain/ledger/entry';
import { PAID_BY } from '../../domain/tax/dueItems';
import { startableYears } from '../../domain/years';
import { BLANK_EMPLOYEE } from '../../types/employee';
import { parseForm } from '../../types/fields';
import { GENERAL_STOCK } from '../../types/inventory';
import { BLANK_EXTRAS, PAID_AT_MONTH_END } from '../../types/payrollRun';
import { BLANK_TRANSACTION, transactionForm } from '../../types/transaction';
import {
  dayInMonth,
  type Month,
  monthNumberOf,
  monthOf,
  monthRange,
  monthText,
  shiftMonth,
} from '../../utils/dates';
import { NIL_AMOUNT } from '../../utils/money';
import type { Repository } from '../database/repository';
import { saveAsset } from './assets';
import type { Books } from './books';
import { saveOpeningBalances, writeNewBooks } from './company';
import { saveEmployee } from './employees';
import { saveEntry } from './entries';
import { markFiled } from './filings';
import { saveStockCount } from './inventory';
import { lockRun, saveExtras, startRun } from './payrollRuns';
import { loadRunSlips } from './payslips';
import { profileIn } from './profile';
import {
  GENERAL_STOCK_COUNTED,
  PARTIES,
  SAMPLE_OPENING,
  SAMPLE_PROFILE,
  SAMPLE_STAFF,
  STOCK_ITEMS,
} from './sample/business';
import { type SampleEntry, tradeOf } from './sample/trading';
import { duesIn } from './taxes';

const sampleId = (key: string): string => `sample-${key}`;

/** Builds entries as the form does, and stores them in one statement. */
async function addEntries(repo: Repository, books: Books, entries: readonly SampleEntry[]): Promise<void> {
  const profile = await profileIn(repo);
  const today = books.today();
  const notesArrivedBefore = shiftMonth(monthOf(today), -3);
  const rows = entries
    .filter(({ date }) => date <= today)
    .map(({ party, item, ...input }) => {
      const values = parseForm(transactionForm, {
        ...BLANK_TRANSACTION,
        ...input,
        paid: (input.paidOn ?? input.date) <= today,
        whtNoteReceived: input.date < notesArrivedBefore,
        inventoryItemId: item ? sampleId(item) : '',
      });
      const links = {
        id: books.newId(),
        counterpartyId: party ? sampleId(party) : null,
        payrollRunId: null,
        importId: null,
        updatedAt: books.now().toISOString(),
      };
      return buildEntry(values, links, profile);
    });
  await repo.transactions.putMany(rows);
}

async function addPartiesAndStock(repo: Repository, books: Books): Promise<void> {
  await repo.counterparties.putMany(
    Object.entries(PARTIES).map(([key, party], index) => ({
      ...party,
      id: sampleId(key),
      taxId: `00000000-020${index}`,
      resident: true,
    })),
  );
  const items = Object.entries(STOCK_ITEMS).map(([key, item]) => ({ ...item, id: sampleId(key) }));
  await repo.inventoryItems.putMany(items);
  for (const year of (await profileIn(repo)).years.filter(({ endDate }) => endDate < books.today())) {
    for (const { id, counted } of [...items, { id: GENERAL_STOCK, counted: GENERAL_STOCK_COUNTED }]) {
      await saveStockCount(books, id, year.id, counted);
    }
  }
}

async function addAssets(books: Books, first: Month, last: Month): Promise<void> {
  const older = {
    sourceTransactionId: '',
    earnsAllowance: true,
    yearsClaimed: '2',
    acquiredOn: `${shiftMonth(first, -20)}-10`,
  };
  const van = books.newId();
  await saveAsset(books, van, {
    ...older,
    name: 'Delivery van',
    assetClass: 'vehicle',
    cost: '9000000',
    openingWdv: '4500000',
  });
  await saveAsset(books, books.newId(), {
    ...older,
    name: 'Cold room',
    assetClass: 'plant',
    cost: '12500000',
    openingWdv: '7500000',
  });

  const on = (month: Month): string => dayInMonth(month, 12);
  const dealer = PARTIES.dealer.name;
  const deals = [
    {
      type: 'capex',
      date: on(shiftMonth(first, 1)),
      description: 'Generator, 60 kVA',
      amount: '6800000',
      assetClass: 'plant',
    },
    {
      type: 'capex',
      date: on(shiftMonth(first, 5)),
      description: 'Laptops and tills',
      amount: '2150000',
      assetClass: 'equipment',
    },
    {
      type: 'disposal',
      date: on(shiftMonth(first, 8)),
      description: 'Delivery van sold',
      amount: '6200000',
      assetId: van,
      sellingCosts: '120000',
      counterparty: dealer,
    },
    // A large recent purchase, so that the sample has a runway to show.
    {
      type: 'capex',
      date: on(shiftMonth(last, -2)),
      description: 'Refrigerated truck, second-hand',
      vatStatus: 'none',
      amount: '14500000',
      assetClass: 'vehicle',
    },
  ] as const;
  for (const deal of deals.filter(({ date }) => date > first && date <= books.today())) {
    await saveEntry(books, books.newId(), { ...BLANK_TRANSACTION, vatStatus: 'standard', ...deal });
  }
}

/** Every month that has ended is locked, with a bonus for one person each December. This month's run is a draft. */
async function addPayroll(books: Books, months: readonly Month[]): Promise<void> {
  for (const [index, person] of SAMPLE_STAFF.entries()) {
    await saveEmployee(books, sampleId(`staff-${index}`), { ...BLANK_EMPLOYEE, ...person });
  }
  for (const month of months) {
    await startRun(books, month);
    if (monthNumberOf(month) === 12) {
      await saveExtras(books, month, sampleId('staff-2'), { ...BLANK_EXTRAS, bonus: '400000' });
    }
    if (month === months.at(-1)) return;
    await lockRun(books, month, (await loadRunSlips(books, month))?.slips ?? [], PAID_AT_MONTH_END);
  }
}

/** Whatever has fallen due was paid, or filed as nil, on its last day. What falls due next is left to be seen. */
async function settleTaxes(repo: Repository, books: Books): Promise<void> {
  const overdue = (await duesIn(repo, books.today())).items.filter(({ status }) => status === 'overdue');
  const payments = overdue.flatMap(({ kind, period, dueOn, outstanding }): SampleEntry[] => {
    const entry = PAID_BY[kind];
    if (!entry || outstanding === NIL_AMOUNT) return [];
    const name = kind === 'pension' ? 'Pension' : kind.replace(/Federal|State/, '').toUpperCase();
    const description = `${name} for ${kind === 'cit' ? period : monthText(period)}`;
    return [{ ...entry, date: dueOn, amount: outstanding, taxPeriod: period, description }];
  });
  await addEntries(repo, books, payments);
  await markFiled(
    books,
    overdue.filter(({ amount }) => amount === NIL_AMOUNT).map(({ id }) => id),
  );
}

/** Sets up an invented company with last year's books and this year's up to today, wholly or not at all. */
export const loadSampleBooks = (outer: Books): Promise<void> =>
  outer.write(async (repo) => {
    // The ordinary commands, made to run inside this one transaction.
    const books: Books = { ...outer, read: (work) => work(repo), write: (work) => work(repo) };
    const today = books.today();
    const [firstYear] = startableYears(today, 1).slice(-2);
    await writeNewBooks(repo, books, { ...SAMPLE_PROFILE, firstYear: firstYear?.id ?? '' }, true);
    await saveOpeningBalances(books, SAMPLE_OPENING);

    const first = monthOf(firstYear?.startDate ?? today);
    const months = monthRange(first, monthOf(today));
    await addPartiesAndStock(repo, books);
    await addEntries(repo, books, months.flatMap(tradeOf));
    await addAssets(books, first, monthOf(today));
    await addPayroll(books, months);
    await settleTaxes(repo, books);
  });
