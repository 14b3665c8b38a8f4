import type { Page } from '@playwright/test';
import {
  button,
  completeFirstRun,
  expect,
  expectAccessible,
  fillFields,
  openTab,
  pick,
  pickFile,
  press,
  test,
  text,
} from './support';

const roster = (...rows: string[]) => ({
  name: 'staff.csv',
  bytes: Buffer.from(['Staff ID,Name,Basic,Housing,Transport,State', ...rows].join('\n')),
});
const row = (page: Page, name: string) => button(page, new RegExp(`^${name}`));

for (const computer of [
  { width: 390, colorScheme: 'dark' },
  { width: 1280, colorScheme: 'light' },
] as const) {
  test.describe(`at ${computer.width} px`, () => {
    test.use({ computer });

    test('staff are imported and added, a month is locked, and it lasts', async ({ page, desktop }) => {
      await completeFirstRun(page);
      await openTab(page, 'Payroll');
      await press(page, 'Import roster');
      await pickFile(page, () => press(page, 'Choose a file'), roster('001,Ọláyínká Adé,"12,5",,,Kano'));
      await expect(text(page, 'Row 2, Basic')).toBeVisible();
      await expect(button(page, 'Import')).toBeDisabled();
      await expectAccessible(page);
      await pickFile(page, () => press(page, 'Choose another file'), roster('001,Ọláyínká Adé,70000,,,Kano'));
      await expect(text(page, 'Ọláyínká Adé')).toBeVisible();
      await press(page, 'Import');

      await expect(text(page, 'Monthly cost')).toBeVisible();
      await press(page, 'Add employee');
      await fillFields(page, {
        'Full name': 'Ada Obi',
        'Staff ID': '007',
        'State of residence': 'Lagos',
        'Basic pay': '300,000',
        Housing: '100,000',
        Transport: '50,000',
      });
      await expect(text(page, 'Net pay a month').locator('../..')).toContainText('₦350,830.00');
      await expectAccessible(page);
      await press(page, 'Save');
      await expect(row(page, 'Ada Obi')).toBeVisible();
      await expectAccessible(page);

      await press(page, 'Run payroll for January 2027');
      await expect(row(page, 'Ada Obi')).toContainText(
        /450,000.00.*36,000.00.*7,500.00.*55,670.00.*350,830.00/s,
      );
      await expectAccessible(page);
      await press(page, 'Review and lock');
      await expectAccessible(page);
      await button(page, 'Lock run').dblclick();
      await expect(text(page, 'This run is locked')).toBeVisible();

      const again = await desktop.restart();
      await again.goto('/payroll/run/2027-01');
      await pick(again, 'Totals');
      await expect(again.getByTestId('pay-cost')).toContainText('₦572,000.00');
      await pick(again, 'Employees');
      await row(again, 'Ada Obi').click();
      await expect(button(again, 'Edit this line')).toBeDisabled();
      await expectAccessible(again);
      await press(again, 'Open employee');
      await expect(again.getByTestId('year-to-date')).toContainText('₦350,830.00');
      await expectAccessible(again);

      await again.goto('/');
      await expect(again.getByText('Net pay for January 2027')).toHaveCount(1);
    });
  });
}
