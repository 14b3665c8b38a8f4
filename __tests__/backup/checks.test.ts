import type { Books } from '../../src/services/books/books';
import { saveEmployee } from '../../src/services/books/employees';
import { addYearAfter } from '../../src/services/books/years';
import { BLANK_EMPLOYEE } from '../../src/types/employee';
import { addEntry, testBooks } from '../support/testBooks';
import {
  addAcceptanceRecords,
  backupOf,
  edited,
  inspect,
  outcomeOf,
  type Records,
  runPayroll,
} from './support';

let books: Books;
let bytes: Uint8Array;
beforeAll(async () => {
  ({ books } = await testBooks());
  await addAcceptanceRecords(books);
  await addYearAfter(books, '2027');
  const [asset] = await books.read((repo) => repo.assets.all());
  await addEntry(books, { type: 'disposal', assetId: asset!.id, amount: '1000', date: '2026-09-01' });
  for (const staffId of ['A1', 'A2']) {
    await saveEmployee(books, staffId, { ...BLANK_EMPLOYEE, name: staffId, staffId, basic: '300000' });
  }
  await runPayroll(books, '2026-05');
  bytes = await backupOf(books);
});

const set = (table: string, row: number, changes: object) => (records: Records) =>
  Object.assign(records[table]![row]!, changes);
const CAPEX = 22;
const DISPOSAL = 25;

const faults: [string, (records: Records) => unknown, RegExp][] = [
  ['an unknown table', (records) => (records.secrets = [{ id: 'a' }]), /does not know: “secrets”/],
  ["the device's own row", (records) => (records.appMeta = [{ id: 'device' }]), /does not know: “appMeta”/],
  [
    'an unknown field',
    set('assets', 0, { colour: 'red' }),
    /assets have a missing or unknown field: “colour”/,
  ],
  [
    'a missing field',
    set('transactions', 3, { vatAmount: undefined }),
    /missing or unknown field: “vatAmount”/,
  ],
  [
    'an amount as a number',
    set('transactions', 3, { amount: 4000 }),
    /transactions has a value for “amount”/,
  ],
  [
    'a negative amount',
    set('transactions', 3, { amount: '-1.00' }),
    /value for “amount” that cannot be used/,
  ],
  ['a nil amount', set('transactions', 3, { amount: '0.00' }), /“amount” that does not fit/],
  ['a day that does not exist', set('transactions', 3, { date: '2026-02-30' }), /value for “date”/],
  ['a NUL in text', set('transactions', 3, { description: 'a\0b' }), /value for “description”/],
  ['rules that are not rules', set('ruleSets', 0, { ratesJson: '{}' }), /value for “ratesJson”/],
  ['a bad nested value', set('company', 0, { vatChanges: [{ from: 'soon' }] }), /value for “vatChanges”/],
  [
    'an id used twice',
    (records) => records.transactions!.push(records.transactions![0]!),
    /same “id” as another/,
  ],
  ['staff IDs that differ only in case', set('employees', 1, { staffId: 'a1' }), /same “staffId” as another/],
  [
    'an asset sold twice',
    (records) => records.transactions!.push({ ...records.transactions![DISPOSAL], id: 'again' }),
    /same “assetId” as another/,
  ],
  [
    'a lost counterparty',
    (records) => (records.counterparties = []),
    /by “counterpartyId”, to a record that is not/,
  ],
  ['a lost employee', (records) => records.employees!.pop(), /payslips points, by “employeeId”/],
  ['no company', (records) => (records.company = []), /exactly one business/],
  [
    'two companies',
    (records) => records.company!.push({ ...records.company![0], id: 'b' }),
    /exactly one business/,
  ],
  ['a gap in the years', (records) => records.years!.splice(1, 1), /year 2027 is missing/],
  ['a year of the wrong length', set('years', 0, { endDate: '2026-11-30' }), /“endDate” that does not fit/],
  [
    'a closed year with no snapshot',
    set('years', 0, { status: 'closed' }),
    /frozen figures for 2026 are missing/,
  ],
  ['no rules', (records) => (records.ruleSets = []), /no tax rules/],
  ['no general stock', (records) => (records.inventoryItems = []), /no general stock/],
  [
    'a date outside its year',
    set('transactions', 0, { date: '2027-01-01' }),
    /1 Jan 2027, outside its year 2026/,
  ],
  [
    'income in an expense category',
    set('transactions', 0, { category: 'rent' }),
    /“category” that does not fit/,
  ],
  ['capex with a category', set('transactions', CAPEX, { category: 'rent' }), /“category” that does not fit/],
  [
    'a built-in category treated otherwise',
    set('categories', 0, { treatment: 'funding' }),
    /“treatment” that does not fit/,
  ],
  ['a disposal of nothing', set('transactions', DISPOSAL, { assetId: null }), /“assetId” that does not fit/],
  [
    'a sale before the purchase',
    set('transactions', DISPOSAL, { date: '2026-01-01' }),
    /“date” that does not fit/,
  ],
  [
    'an asset of no known class',
    set('assets', 0, { assetClass: 'yachts' }),
    /“assetClass” that does not fit/,
  ],
  [
    'an asset bought by an expense',
    set('transactions', CAPEX, { type: 'expense' }),
    /“sourceTransactionId” that does not/,
  ],
  ['slips of a draft run', set('payrollRuns', 0, { status: 'draft' }), /payslips has a value for “runId”/],
  [
    'a dropped entry',
    (records) => records.transactions!.shift(),
    /“counts.transactions” says \d+, but the records give/,
  ],
  [
    'a changed amount',
    set('transactions', 0, { amount: '1000.01' }),
    /“totals.income” says 5210000.00, but the records give 5210000.01/,
  ],
  ['another name', set('company', 0, { name: 'Other Ltd' }), /“company.name” says Ọjà Foods Ltd/],
];

test('the file that these tests start from is sound', async () => {
  expect(
    await outcomeOf(
      inspect(
        books,
        edited(bytes, () => undefined),
      ),
    ),
  ).toBe('accepted');
});

test.each(faults)('a sealed file with %s is refused, and the cause is named', async (_, edit, message) => {
  expect(await outcomeOf(inspect(books, edited(bytes, edit)))).toMatch(message);
});

test('every unique index that the checks cannot read from the schema has a rule of its own', async () => {
  const unread = await books.read(({ sql }) =>
    sql.all(
      `SELECT name FROM sqlite_schema WHERE sql LIKE 'CREATE UNIQUE INDEX%'
       AND (sql LIKE '%((%' OR (sql LIKE '% WHERE %' AND sql NOT LIKE '% IS NOT NULL'))`,
    ),
  );
  expect(unread).toEqual([{ name: 'company_only_one' }]);
});
