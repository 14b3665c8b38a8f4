import { fireEvent, screen, within } from '@testing-library/react-native';
import { choose, fill, openTab, press, renderApp, settle } from '../support/renderApp';
import { editRules, rulesInForce } from './support';

async function openRules(section: string, options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openTab('Settings');
  await press('Tax rules');
  await press(section);
  return app;
}

const typedIn = (label: string) => screen.getByLabelText(label).props.value;

describe('the rules screens', () => {
  it('refuse a rate above 100 on its field, mark an edit, and list it in the history', async () => {
    await openRules('VAT');
    expect(screen.getByText('Nigeria Tax Act 2025, s.147')).toBeTruthy();
    expect(screen.getByText(/afresh for 2026, 2027/)).toBeTruthy();
    await fill({ 'VAT rate': '101' });
    await press('Save');
    expect(screen.getByText('Enter a rate between 0 and 100.')).toBeTruthy();
    await fill({ 'VAT rate': '10' });
    expect(screen.getByText('Default: 7.5%')).toBeTruthy();
    await press('Save');
    expect(screen.getByText('1 edited')).toBeTruthy();
    await press('Version history');
    expect(screen.getByText('VAT rate: from 7.5% to 10%')).toBeTruthy();
  });

  it('show the values of the chosen date and keep what was typed', async () => {
    const { books } = await openRules('Company income tax', {
      seed: (opened) => editRules(opened, 'cit', { 'cit/rate': '25' }, '2027-01-01'),
    });
    expect([typedIn('In force from'), typedIn('CIT rate')]).toEqual(['01/01/2027', '25']);
    await fill({ 'Development levy': '3' });
    await fill({ 'In force from': '01/01/2026' });
    expect([typedIn('CIT rate'), typedIn('Development levy')]).toEqual(['30', '3']);
    await press('Save');
    expect((await rulesInForce(books, '2026-06-01')).cit).toMatchObject({ rate: '30', levyRate: '3' });
  });

  it('add and remove bands, refusing rates out of order', async () => {
    const { books } = await openRules('Personal income tax and PAYE');
    await press('Remove band 2');
    await press('Add a band');
    await fill({ 'Band 5 width': '1,000,000', 'Band 5 rate': '22' });
    await press('Save');
    expect(screen.getByText(/cannot be lower than the one before/)).toBeTruthy();
    await fill({ 'Band 5 rate': '24' });
    await press('Save');
    expect((await rulesInForce(books, '2026-01-01')).pit.bands.map(({ rate }) => rate)).toEqual([
      '0',
      '18',
      '21',
      '23',
      '24',
      '25',
    ]);
  });

  it('add one sector’s rule and remove another’s', async () => {
    const { books } = await openRules('Sector rules');
    await press('Remove the rule for Agriculture');
    await choose('Add a rule for a sector', 'Manufacturing');
    const rule = () => within(screen.getByTestId('sectors/manufacturing'));
    fireEvent.changeText(rule().getByLabelText('Months of exemption'), '24');
    await settle();
    fireEvent.press(rule().getByRole('checkbox', { name: 'Sales' }));
    await press('Save');
    expect((await rulesInForce(books, '2026-01-01')).sectors.slice(1)).toEqual([
      { sector: 'manufacturing', exemptIncomeCategories: ['sales'], exemptMonths: 24, citRateOverride: null },
    ]);
  });

  it('add an asset class without losing a rate that was being typed', async () => {
    const { books } = await openRules('Capital allowances');
    await fill({ Software: '50' });
    await press('Add a class');
    await fill({ 'Class name': 'Solar panels', 'Yearly allowance rate': '40' });
    await press('Add');
    expect(typedIn('Solar panels')).toBe('40');
    await press('Save');
    expect((await rulesInForce(books, '2026-01-01')).assetClasses).toMatchObject({
      software: '50',
      Solar_panels: '40',
    });
  });
});
