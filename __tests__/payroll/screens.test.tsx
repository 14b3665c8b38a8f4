import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  choose,
  fill,
  inView,
  openTab,
  pick,
  press,
  renderApp,
  settle,
  switchYear,
} from '../support/renderApp';
import { draftMonth, payMonth, postedIn, saveStaff, slipsIn, loadRoster } from './support';

const expectFigures = (figures: Record<string, string>) => {
  for (const [line, amount] of Object.entries(figures)) {
    expect(within(inView().getByTestId(`pay-${line}`)).getByText(amount)).toBeTruthy();
  }
};

async function openPayroll(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp(options);
  await openTab('Payroll');
  return app;
}

test('acceptance 2: pension 36,000, NHF 7,500 and PAYE from the bands ÷ 12', async () => {
  await openPayroll();
  await press('Add employee');
  await fill({
    'Full name': 'Ada Obi',
    'Staff ID': '007',
    'Basic pay': '300,000',
    Housing: '₦100,000',
    Transport: '50000',
  });
  expectFigures({ net: '₦350,830.00', cost: '₦495,000.00' });
  await press('Save');
  await press('Run payroll for January 2027');
  expect(screen.getByText(/estimate/i)).toBeTruthy();
  await press('Ada Obi');
  expectFigures({
    gross: '₦450,000.00',
    pension: '-₦36,000.00',
    nhf: '-₦7,500.00',
    paye: '-₦55,670.00',
    net: '₦350,830.00',
  });
  expect(screen.getByText('Next ₦1,878,000.00 at 18%')).toBeTruthy();
  expect(screen.getByText('₦668,040.00')).toBeTruthy();
});

test('acceptance 12: a line can be edited in a draft, and not once the run is locked', async () => {
  const { books } = await openPayroll({ seed: (opened) => saveStaff(opened) });
  await press('Run payroll for January 2027');
  await press('Edit the line of Ada Obi');
  await fill({ Bonus: '100,000' });
  await press('Save');
  await press('Review and lock');
  expect(inView().getByText('₦595,000.00')).toBeTruthy();
  await press('Lock run');

  expect(screen.queryByRole('button', { name: 'Edit the line of Ada Obi' })).toBeNull();
  await press('Ada Obi');
  expect(screen.getByRole('button', { name: 'Edit this line' })).toBeDisabled();
  await press('Edit this line');
  expect(screen.queryByLabelText('Bonus')).toBeNull();
  expect(screen.getByText(/This run is locked and cannot be changed/)).toBeTruthy();
  expect(await slipsIn(books, '2027-01')).toMatchObject([{ bonus: '100000.00', net: '432830.00' }]);
});

test('known fault 11: two quick taps on Lock post once', async () => {
  const { books } = await openPayroll({
    width: 1280,
    seed: (opened) => saveStaff(opened).then(() => draftMonth(opened, '2026-06')),
  });
  await press('Continue June 2026');
  await press('Review and lock');
  await choose('When is the net pay paid?', 'On another day');
  await fill({ 'Paid on': '25/06/2026' });
  const lock = inView().getByRole('button', { name: 'Lock run' });
  fireEvent.press(lock);
  fireEvent.press(lock);
  await settle();
  expect(await postedIn(books)).toEqual([
    { category: 'payroll', amount: '495000.00', date: '2026-06-30', paidOn: '2026-06-30' },
    { category: 'net-pay', amount: '350830.00', date: '2026-06-30', paidOn: '2026-06-25' },
  ]);
});

test('a rise shows in the salary history, and someone who was paid is marked inactive, not deleted', async () => {
  const { books } = await openPayroll({
    seed: (opened) => saveStaff(opened).then(() => payMonth(opened, '2026-06')),
  });
  await press('Ada Obi');
  await press('Edit');
  await fill({ 'Basic pay': '400000' });
  await press('Save');
  expect(screen.getByText('Up to June 2026')).toBeTruthy();
  expect(screen.getByText('From July 2026')).toBeTruthy();
  expect(within(screen.getByTestId('year-to-date')).getByText('₦350,830.00')).toBeTruthy();

  await press('Actions for Ada Obi');
  await press('Delete');
  expect(inView().getByText('Ada Obi cannot be deleted')).toBeTruthy();
  await press('Mark inactive');
  expect(await loadRoster(books)).toMatchObject([{ active: false }]);
});

test('the form works back from net pay, and keeps what was typed when the staff ID is taken', async () => {
  await openPayroll({ seed: (opened) => saveStaff(opened) });
  await press('Add employee');
  await fill({ 'Full name': 'Bala', 'Staff ID': '007' });
  await press('Work back from net pay');
  await fill({ 'Wanted net pay': '200,000' });
  await press('Use this pay');
  expectFigures({ net: '₦200,000.00' });
  await press('Save');
  expect(screen.getByText('Ada Obi already has the staff ID 007.')).toBeTruthy();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Bala');
});

test('the roster is searched without tone marks, and leavers are listed apart', async () => {
  await openPayroll({
    async seed(books) {
      await saveStaff(books, { name: 'Ọláyínká Adé' });
      await saveStaff(books, { name: 'Bala Musa', staffId: '8' }, 'bala');
      await saveStaff(books, { name: 'Ola Eze', staffId: '9', leftOn: '2026-11-10' }, 'ola');
    },
  });
  expect(screen.getByText('₦990,000.00')).toBeTruthy();
  await fill({ 'Search by name, staff ID or job': 'ola' });
  expect(['Ọláyínká Adé', 'Bala Musa', 'Ola Eze'].filter((name) => screen.queryByText(name))).toEqual([
    'Ọláyínká Adé',
  ]);
  await pick('Inactive');
  expect(screen.getByText('Left 10 Nov 2026')).toBeTruthy();
});

test('a run before 2026 is marked as old law', async () => {
  await openPayroll({
    company: { fyStartMonth: '7', firstYear: '2025' },
    seed: (opened) => saveStaff(opened),
  });
  await press('Monthly runs');
  await switchYear('2025/26');
  await press('December 2025');
  expect(screen.getByText('Old law: not for filing')).toBeTruthy();
});
