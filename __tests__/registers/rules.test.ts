import { RULE_SECTIONS, settingsOf } from '../../src/domain/rules/catalogue';
import { DEFAULT_RULES } from '../../src/domain/rules/defaults';
import { lastChangedOn } from '../../src/domain/rules/edits';
import { inEnglish } from '../../src/i18n';
import { deleteAsset, saveAsset } from '../../src/services/books/assets';
import { loadProfile } from '../../src/services/books/profile';
import { addAssetClass, removeAssetClass, restoreDefaultRules } from '../../src/services/books/rules';
import { closeYear } from '../../src/services/books/yearClose';
import { addEntry, testBooks } from '../support/testBooks';
import { editRules, figure, rulesInForce, VAN } from './support';

async function largeCompany() {
  const { books } = await testBooks();
  for (const date of ['2026-06-01', '2027-06-01'])
    await addEntry(books, { type: 'income', category: 'sales', amount: '200000000', date });
  return books;
}

describe('the catalogue of rules', () => {
  const settings = RULE_SECTIONS.flatMap((section) => settingsOf(section, DEFAULT_RULES));

  it('can rebuild the whole of the default rules, so that no value is beyond editing', () => {
    const blanked = JSON.parse(JSON.stringify(DEFAULT_RULES), (_key, value) =>
      value !== null && typeof value === 'object' ? value : 'unset',
    );
    for (const setting of settings) {
      setting.write(blanked, setting.kind.schema.parse(setting.kind.typed(setting.read(DEFAULT_RULES))));
    }
    const sectors = DEFAULT_RULES.sectors.map((rule) => ({
      ...rule,
      exemptIncomeCategories: [...rule.exemptIncomeCategories].sort(),
    }));
    expect({ ...blanked, sectors: blanked.sectors.slice(2) }).toEqual({ ...DEFAULT_RULES, sectors });
  });

  it('gives each value a label and a source', () => {
    expect(
      settings.filter(
        (setting) => /^(rules|assets|setup)\./.test(setting.label(inEnglish)) || !setting.source,
      ),
    ).toEqual([]);
  });
});

describe('editing the rules', () => {
  it('changes open figures, and restoring the defaults brings them back', async () => {
    const books = await largeCompany();
    await editRules(books, 'cit', { 'cit/rate': '25' });
    expect(await figure(books, 'cit/2026/tax')).toBe('50000000.00');
    expect(await restoreDefaultRules(books)).toBe(true);
    expect(await figure(books, 'cit/2026/tax')).toBe('60000000.00');
    expect((await loadProfile(books))!.ruleVersions.map(({ version }) => version)).toEqual([
      'NTA-2025.1',
      'NTA-2025.2',
      'NTA-2025.3',
    ]);
  });

  it('makes no version when nothing changes', async () => {
    const { books } = await testBooks();
    for (const section of RULE_SECTIONS) expect(await editRules(books, section, {})).toBe(false);
    expect(await restoreDefaultRules(books)).toBe(false);
    expect((await loadProfile(books))!.ruleVersions).toHaveLength(1);
  });

  it('neither backdates nor drops a change that is dated later', async () => {
    const books = await largeCompany();
    await editRules(books, 'cit', { 'cit/rate': '25' }, '2027-01-01');
    await editRules(books, 'cit', { 'cit/levyRate': '3' });
    expect((await rulesInForce(books, '2026-12-31')).cit).toMatchObject({ rate: '30', levyRate: '3' });
    expect((await rulesInForce(books, '2027-01-01')).cit).toMatchObject({ rate: '25', levyRate: '3' });

    const { ruleVersions } = (await loadProfile(books))!;
    expect(lastChangedOn(ruleVersions, 'cit', '2026-01-01')).toBe('2027-01-01');
    expect(lastChangedOn(ruleVersions, 'vat', '2026-01-01')).toBe('2026-01-01');
    await restoreDefaultRules(books);
    expect(await figure(books, 'cit/2027/tax')).toBe('60000000.00');
  });

  it('gives new entries the VAT rate of their date and leaves saved ones alone', async () => {
    const { books } = await testBooks();
    const sell = (date: string) =>
      addEntry(books, { type: 'income', category: 'sales', vatStatus: 'standard', amount: '1000', date });
    await sell('2026-07-01');
    await editRules(books, 'vat', { 'vat/rate': '10' }, '2026-07-01');
    expect((await sell('2026-06-30')).entry.vatAmount).toBe('75.00');
    await sell('2026-07-01');
    expect(await figure(books, 'vat/2026-07/output')).toBe('175.00');
  });

  it('reaches a first year that began before the Act', async () => {
    const { books } = await testBooks({ fyStartMonth: '7', firstYear: '2025' });
    await editRules(books, 'vat', { 'vat/rate': '10' }, '2025-07-01');
    expect((await rulesInForce(books, '2026-06-30')).vat.rate).toBe('10');
  });

  it('adds a sector rule', async () => {
    const books = await largeCompany();
    await editRules(books, 'sectors', {
      'sectors/general': { exemptIncomeCategories: [], exemptMonths: '', citRateOverride: '10' },
    });
    expect(await figure(books, 'cit/2026/tax')).toBe('20000000.00');
  });

  const last = { width: '', rate: '25' };
  it.each([
    ['vat', { 'vat/rate': '100.1' }, 'faults.rate', 'values.vat/rate'],
    ['vat', { 'vat/rate': '-1' }, 'faults.rate', 'values.vat/rate'],
    ['wht', { 'wht/rent/company': '101' }, 'faults.rate', 'values.wht/rent/company'],
    ['due', { 'due/vatDay': '32' }, 'faults.wholeNumber', 'values.due/vatDay'],
    [
      'pit',
      { 'pit/bands': [{ width: '0', rate: '0' }, last] },
      'faults.bandWidth',
      'values.pit/bands.0.width',
    ],
    [
      'pit',
      { 'pit/bands': [{ width: '', rate: '0' }, last] },
      'faults.bandWidth',
      'values.pit/bands.0.width',
    ],
    [
      'pit',
      { 'pit/bands': [{ width: '5', rate: '30' }, last] },
      'faults.bandOrder',
      'values.pit/bands.1.rate',
    ],
    [
      'sectors',
      { 'sectors/trade': { exemptIncomeCategories: [], exemptMonths: '', citRateOverride: '' } },
      'rules.faults.emptySector',
      'values.sectors/trade.citRateOverride',
    ],
  ] as const)('refuses a bad value in %s on its own field: %j', async (section, changes, key, field) => {
    const { books } = await testBooks();
    await expect(editRules(books, section, changes as never)).rejects.toMatchObject({
      reason: { key },
      field,
    });
  });

  it('refuses a date in a closed year', async () => {
    const { books } = await testBooks();
    await closeYear(books, '2026');
    await expect(editRules(books, 'vat', { 'vat/rate': '10' }, '2026-12-31')).rejects.toMatchObject({
      reason: { key: 'faults.year.closed' },
      field: 'from',
    });
  });
});

describe('an added asset class', () => {
  it('serves older assets too, and stays while it is in use', async () => {
    const { books } = await testBooks();
    await addAssetClass(books, { name: 'Solar panels', rate: '50' });
    await expect(addAssetClass(books, { name: 'solar  PANELS', rate: '5' })).rejects.toThrow(
      'rules.faults.classExists',
    );
    await saveAsset(books, 'roof', {
      ...VAN,
      assetClass: 'Solar_panels',
      acquiredOn: '2025-02-01',
      openingWdv: '4000000',
    });

    await expect(removeAssetClass(books, 'Solar_panels')).rejects.toThrow('rules.faults.classInUse');
    await restoreDefaultRules(books);
    expect(await figure(books, 'asset/2026/roof/allowance')).toBe('2000000.00');

    await deleteAsset(books, 'roof');
    await removeAssetClass(books, 'Solar_panels');
    expect(await rulesInForce(books, '2027-12-31')).toEqual(DEFAULT_RULES);
    await expect(removeAssetClass(books, 'vehicle')).rejects.toThrow('rules.faults.classBuiltIn');
  });
});
