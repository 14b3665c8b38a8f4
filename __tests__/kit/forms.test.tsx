import { fireEvent, screen } from '@testing-library/react-native';
import { saveEmployee } from '../../src/services/books/employees';
import { loadProfile } from '../../src/services/books/profile';
import { BLANK_EMPLOYEE } from '../../src/types/employee';
import { fill, openTab, press, renderApp, settle } from '../support/renderApp';

async function openProfileForm(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openTab('Settings');
  await press('Business profile');
  return app;
}

test('a double tap on Save saves once', async () => {
  const { books } = await openProfileForm();
  const changed = jest.fn();
  books.subscribe(changed);
  await fill({ 'Business name': 'Once Ltd' });
  const save = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(save);
  fireEvent.press(save);
  await settle();
  expect(changed).toHaveBeenCalledTimes(1);
});

test('a failed write says so, stores nothing and keeps what was typed for another try', async () => {
  const { books, storage } = await openProfileForm();
  await fill({ 'Business name': 'Second try Ltd' });
  storage.beforeStatement = (sql) => {
    if (sql.startsWith('COMMIT')) throw new Error('database or disk is full');
  };
  await press('Save');
  expect(screen.getByText(/^Could not save file/)).toBeVisible();
  expect((await loadProfile(books))!.company.name).toBe('Ọjà Foods Ltd');

  storage.beforeStatement = undefined;
  await press('Save');
  expect((await loadProfile(books))!.company.name).toBe('Second try Ltd');
});

test('leaving asks first only when the form has changed', async () => {
  await openProfileForm();
  await press('Back');
  await press('Business profile');
  await fill({ 'Business name': 'Unsaved' });
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Unsaved');

  await press('Back');
  await press('Discard');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a fault in a folded field opens the fold', async () => {
  await openProfileForm();
  await press('More details');
  await fill({ Address: 'x'.repeat(20_000) });
  await press('More details');
  expect(screen.queryByLabelText('Address')).toBeNull();
  await press('Save');
  expect(screen.getByText(/^Use at most/)).toBeVisible();
});

test('the paste button fills an amount, and a dollar sign is explained', async () => {
  const { books } = await openProfileForm({ device: { clipboard: ' $1,250,000.50\n' } });
  await press('Paste into Total fixed assets');
  expect(screen.getByText(/taken as naira/)).toBeVisible();
  await press('Save');
  expect((await loadProfile(books))!.company.fixedAssetsTotal).toBe('1250000.50');
});

test('a refusal that names a field shows there, and goes when the field is corrected', async () => {
  await renderApp({
    seed: (books) =>
      saveEmployee(books, 'ada', { ...BLANK_EMPLOYEE, name: 'Ada Obi', staffId: '007', basic: '300000' }),
  });
  await openTab('Payroll');
  await press('Add employee');
  await fill({ 'Full name': 'Bola Ade', 'Staff ID': '007', 'Basic pay': '200,000' });
  await press('Save');
  expect(screen.getByText(/Ada Obi.*007/)).toBeVisible();

  await fill({ 'Staff ID': '008' });
  expect(screen.queryByText(/Ada Obi.*007/)).toBeNull();
});
