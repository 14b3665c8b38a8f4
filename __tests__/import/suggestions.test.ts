import type { Books } from '../../src/services/books/books';
import { lineSetsOf, NO_DECISIONS } from '../../src/services/import/plan';
import { addEntry, testBooks } from '../support/testBooks';
import { entriesIn, type File, importFile, plain, sample, statementPlan } from './support';

const GTBANK = sample('gtbank-current.csv');
const setsIn = async (books: Books, file: File) =>
  lineSetsOf(await statementPlan(books, file), NO_DECISIONS).map(({ lines, label, suggestion }) => [
    lines.length,
    label.category,
    suggestion && `${suggestion.from} ${suggestion.label.category}`,
  ]);

describe('suggestions', () => {
  test('follow the user’s last choice for similar words or a counterparty', async () => {
    const { books } = await testBooks();
    await importFile(books, plain('2026-03-02,POS 1183 DEMO DIESEL MARCH,-900'), {
      POS: { category: 'fuel' },
    });
    await addEntry(books, { category: 'rent', amount: '5', counterparty: 'Adé Estates Ltd' });
    const file = plain(
      '2026-04-02,POS 2291 DEMO DIESEL APRIL,-70',
      '2026-05-02,POS 77 Demo Diesel,-80',
      '2026-05-03,NIP/ADE ESTATES/SHOP 4,-60',
      '2026-05-04,POS DEMO DIESEL,10',
    );
    expect(await setsIn(books, file)).toEqual([
      [2, 'fuel', 'past fuel'],
      [1, 'rent', 'past rent'],
      [1, null, null],
    ]);
  });

  test('offer transfers for sweeps and bounced payments, and apply none unasked', async () => {
    const { books } = await testBooks();
    const offers = async (file: File) => (await setsIn(books, file)).filter(([, , offer]) => offer);
    expect(await offers(sample('opay.xlsx'))).toEqual(
      ['transfer-out', 'transfer-in', 'bank-charges'].map((id) => [1, null, `offer ${id}`]),
    );
    expect((await offers(GTBANK)).map(([, , offer]) => offer)).toEqual(
      ['bank-charges', 'transfer-out', 'transfer-in', 'transfer-out', 'bank-charges'].map(
        (id) => `offer ${id}`,
      ),
    );
  });

  test('take a file’s own categories and payees', async () => {
    const { books } = await testBooks();
    await importFile(
      books,
      'date,description,payee,category,amount\n2026-03-02,Shop,Adé,RENT,-900\n2026-03-03,Odd,ade,Whatnot,-5',
    );
    expect((await entriesIn(books)).map(({ category }) => category)).toEqual(['rent', null]);
    expect(await books.read((repo) => repo.counterparties.all())).toMatchObject([{ name: 'Adé' }]);
  });
});
