import { addEntry } from '../support/testBooks';
import { choose, fill, inView, press, renderApp, toggle } from '../support/renderApp';
import { bytesOf, entriesIn, type File, plain } from './support';

async function openFile(file: File, seed?: NonNullable<Parameters<typeof renderApp>[0]>['seed']) {
  const app = await renderApp({ seed, device: { picked: { name: 'march.csv', bytes: bytesOf(file) } } });
  await press('Import');
  await press('Choose a file');
  return app;
}

test('asks the date order, then imports similar rows with their VAT and WHT as one milestone', async () => {
  const { books } = await openFile(
    plain('03/04/2026,Example Oil 1,1025000', '03/05/2026,Example Oil 2,1025', '03/06/2026,Fuel,-9'),
  );
  await press('Month first (12/31)');
  await press(/Example Oil 1/);
  await choose('Category', 'Services and fees');
  await press(/WHT and special cases/);
  await fill({ 'WHT rate': '5' });
  expect(inView().getByText('₦1,001,000.00')).toBeTruthy();
  await press('Apply');
  expect(await entriesIn(books)).toEqual([]);

  await press('Import 3 rows');
  expect(inView().getByText('3 rows imported')).toBeTruthy();
  expect(await entriesIn(books)).toMatchObject([
    { date: '2026-03-04', amount: '1000000.00', vatAmount: '75000.00', whtAmount: '50000.00' },
    { date: '2026-03-05', amount: '1000.00', vatAmount: '75.00', whtAmount: '50.00' },
    { category: null },
  ]);
  expect(await books.read((repo) => repo.appMeta.all())).toMatchObject([{ milestoneCount: 1 }]);
});

test('lets the user map unknown columns, and confirms before leaving a row out', async () => {
  const { books } = await openFile(
    'Ojo,Alaye,Jade,Wole\n2026-03-01,Fuel,40,\n2026-03-02,Sale,,90\n2026-03-03,Odd,forty,',
  );
  expect(inView().getByText(/No columns for money in and out/)).toBeTruthy();
  await choose('Money out column', 'Jade');
  await choose('Money in column', 'Wole');
  expect(inView().getByText('Row 4: “forty” is not an amount of naira.')).toBeTruthy();
  await press('Import 2 rows');
  expect(await entriesIn(books)).toEqual([]);
  await press('Import anyway');
  expect(await entriesIn(books)).toMatchObject([
    { type: 'expense', amount: '40.00' },
    { type: 'income', amount: '90.00' },
  ]);
});

test('shows a match, which the user can overrule', async () => {
  const { books } = await openFile(plain('2026-03-11,Mechanic,-700'), (seeded) =>
    addEntry(seeded, { category: 'repairs', amount: '700', description: 'Brakes' }),
  );
  expect(inView().getByText('Same as your entry of 10 Mar 2026: Brakes')).toBeTruthy();
  await toggle(/Mechanic/);
  await press('Import 1 row');
  expect(await entriesIn(books)).toHaveLength(2);
});

test('names the cause when the file is a PDF, and offers the picker again', async () => {
  await openFile('%PDF-1.4');
  expect(inView().getByText(/This is a PDF/)).toBeTruthy();
  expect(inView().getByRole('button', { name: 'Choose a file' })).toBeTruthy();
});
