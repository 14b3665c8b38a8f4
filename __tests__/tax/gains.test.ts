import { loadExplainedLine } from '../../src/services/books/lineRecords';
import { closeYear } from '../../src/services/books/yearClose';
import { booksOf, earn, enterOpening, enterPersonal, figure, LARGE, lineIn, PERSON, trade } from './support';

const GAINS = 'cgt/2026/chargeableGains';

describe('an exemption', () => {
  it('for a home is given once, and only to an individual', async () => {
    const books = await booksOf(PERSON);
    await trade(books, 'land', '20,000,000', '30,000,000', { gainRelief: 'home', date: '2027-01-02' });
    await trade(books, 'land', '10,000,000', '14,000,000', { gainRelief: 'home' });
    expect(await figure(books, GAINS)).toBe('0.00');
    expect(await figure(books, 'cgt/2027/chargeableGains')).toBe('10000000.00');

    const company = await booksOf();
    const id = await trade(company, 'land', '10,000,000', '14,000,000', { gainRelief: 'home' });
    expect(await figure(company, GAINS)).toBe('4000000.00');
    expect((await lineIn(company, `asset/2026/${id}/exempt`)).kind).toBe('exemption.homeRefused');
  });

  it.each([
    ['2,000,000', '0.00'],
    ['2,000,000.01', '3000000.01'],
  ])('for belongings tests the year’s proceeds: ₦3m and %s leave gains of %s', async (second, gains) => {
    const books = await booksOf(PERSON);
    await trade(books, 'furniture', '1,000,000', '3,000,000', { gainRelief: 'movables' });
    await trade(books, 'furniture', '1,000,000', second, { gainRelief: 'movables' });
    await trade(books, 'furniture', '1,000,000', '4,000,000', { gainRelief: 'movables', date: '2027-01-02' });
    expect(await figure(books, GAINS)).toBe(gains);
  });

  it('for private vehicles covers an individual’s first two of the year, and all of an NGO’s', async () => {
    for (const [entityType, gains] of [
      ['individual', '300.00'],
      ['ngo', '0.00'],
    ] as const) {
      const books = await booksOf({ entityType });
      for (const [date, amount] of [
        ['2026-09-01', '1,300'],
        ['2026-02-01', '1,100'],
        ['2026-05-01', '1,200'],
      ] as const)
        await trade(books, 'vehicle', '1,000', amount, { gainRelief: 'vehicle', date });
      expect(await figure(books, GAINS)).toBe(gains);
    }
  });

  it.each([
    ['51,000,000', '0.00'],
    ['51,000,000.01', '0.01'],
  ])('for compensation covers the first ₦50m: %s on a cost of ₦1m leaves %s', async (amount, gains) => {
    const books = await booksOf(PERSON);
    await trade(books, 'intangible', '1,000,000', amount, { gainRelief: 'compensation' });
    expect(await figure(books, GAINS)).toBe(gains);
  });

  it('for a gift gives neither a gain nor a loss', async () => {
    const books = await booksOf();
    await trade(books, 'land', '5,000,000', '0', { gainRelief: 'gift', scrapped: true });
    expect(await figure(books, 'cgt/2026/lossCarried')).toBe('0.00');
    await trade(books, 'land', '1,000,000', '9,000,000', { gainRelief: 'gift' });
    expect(await figure(books, GAINS)).toBe('0.00');
  });

  it.each([
    ['ngo', '0.00'],
    ['company', '2000000.00'],
  ] as const)('for charity property, claimed by a %s, leaves %s', async (entityType, gains) => {
    const books = await booksOf({ entityType });
    await trade(books, 'building', '7,000,000', '9,000,000', { gainRelief: 'charity' });
    expect(await figure(books, GAINS)).toBe(gains);
  });

  it.each([
    ['', '40000000.00'],
    ['150,000,000', '10000000.00'],
    ['250,000,000', '0.00'],
  ])('for reinvesting "%s" of ₦200m leaves %s of a ₦40m gain', async (reinvested, gains) => {
    const books = await booksOf();
    await trade(books, 'shares', '160,000,000', '200,000,000', { gainRelief: 'reinvested', reinvested });
    expect(await figure(books, GAINS)).toBe(gains);
  });
});

describe('the share thresholds', () => {
  it.each([
    ['2027-02-28', '6000000.00'],
    ['2027-03-01', '0.00'],
  ])('look back twelve months, into a closed year too: a sale on %s leaves %s', async (date, gains) => {
    const books = await booksOf();
    await trade(books, 'shares', '1,000,000', '7,000,000', { date: '2026-03-31' });
    await trade(books, 'shares', '1,000,000', '7,000,000', { date });
    await closeYear(books, '2026');
    expect(await figure(books, GAINS)).toBe('0.00');
    expect(await figure(books, 'cgt/2027/chargeableGains')).toBe(gains);
  });

  it('leave out shares that are taxable anyway, such as a foreign company’s', async () => {
    const books = await booksOf();
    await trade(books, 'shares', '180,000,000', '200,000,000', { gainRelief: 'taxable' });
    await trade(books, 'shares', '1,000,000', '2,000,000');
    expect(await figure(books, GAINS)).toBe('20000000.00');
  });

  it('list the sales that they were tested on', async () => {
    const books = await booksOf();
    await trade(books, 'shares', '1,000,000', '7,000,000', { date: '2026-11-30' });
    const id = await trade(books, 'shares', '1,000,000', '6,000,000', { date: '2027-01-02' });
    const termsOf = async (line: string) =>
      (await loadExplainedLine(books, line)).terms.map(({ amount }) => amount);
    expect(await termsOf(`asset/2027/${id}/exempt`)).toEqual(['5000000', '13000000', '11000000']);
    expect(await termsOf('cgt/2027-01/shareGains')).toEqual(['6000000', '5000000']);
  });

  it('count shares written off for nothing as a loss', async () => {
    const books = await booksOf();
    await trade(books, 'shares', '1,000,000', '31,000,000');
    await trade(books, 'shares', '4,000,000', '0', {
      scrapped: true,
    });
    expect(await figure(books, GAINS)).toBe('26000000.00');
  });
});

describe('the tax on gains', () => {
  it('is what they add to CIT, after the allowances that they free', async () => {
    const books = await booksOf(LARGE);
    await enterOpening(books, { unusedAllowances: '3,000,000', capitalLoss: '1,000,000' });
    await earn(books, '1,000,000');
    await trade(books, 'land', '10,000,000', '16,000,000');
    // 30% of 1m + (6m − 1m) − 3m. The levy is on the 1m alone.
    expect(await figure(books, 'cgt/2026/tax')).toBe('900000.00');
    expect(await figure(books, 'cit/2026/payable')).toBe('940000.00');
  });

  it('crosses an individual’s bands', async () => {
    const books = await booksOf(PERSON);
    await enterPersonal(books, { salary: '2,000,000' });
    await trade(books, 'land', '1,000,000', '3,000,000');
    // 1m at 15% and 1m at 18%.
    expect(await figure(books, 'cgt/2026/tax')).toBe('330000.00');
  });

  it('sets an individual’s capital loss against income, and carries only the rest', async () => {
    const books = await booksOf(PERSON);
    await enterPersonal(books, { salary: '2,000,000' });
    await trade(books, 'land', '6,000,000', '1,000,000');
    expect(await figure(books, 'pit/2026/chargeableIncome')).toBe('0.00');
    expect(await figure(books, 'cgt/2026/lossCarried')).toBe('3000000.00');
  });
});
