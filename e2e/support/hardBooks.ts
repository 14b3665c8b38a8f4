import { backupOf } from '../../__tests__/backup/support';
import { addEntry, testBooks } from '../../__tests__/support/testBooks';
import { saveEmployee } from '../../src/services/books/employees';
import { saveItem } from '../../src/services/books/inventory';
import { lockRun, startRun } from '../../src/services/books/payrollRuns';
import { loadRunSlips } from '../../src/services/books/payslips';
import { closeYear } from '../../src/services/books/yearClose';
import { BLANK_EMPLOYEE } from '../../src/types/employee';
import { PAID_AT_MONTH_END } from '../../src/types/payrollRun';
import type { TransactionInput } from '../../src/types/transaction';

const LARGEST = '999,999,999,999,999.99';
const LONG = 'Olúwafúnmiláyọ̀ Chukwuemeka-Abdulrahman and Daughters International Cold Chain Logistics';

/** A backup with the largest amounts and long names, in a closed year and an open one, and the ids that routes need. */
export async function hardBooks(entityType: 'company' | 'individual' = 'company') {
  const { books } = await testBooks({ entityType, name: `${LONG} Ltd`, turnoverEstimate: LARGEST });
  const add = (date: string, input: Partial<TransactionInput>) =>
    addEntry(books, {
      date,
      amount: LARGEST,
      vatStatus: 'standard',
      counterparty: `${LONG} Nigeria Ltd`,
      description: `Supplies and services for ${LONG}`,
      ...input,
    });
  const sale = {
    type: 'income',
    category: 'sales',
    whtRate: '5',
    invoiceNumber: 'INV/LAG/000000123',
  } as const;

  await saveItem(books, 'item', '2026', { name: LONG, opening: LARGEST, closing: LARGEST });
  await saveEmployee(books, 'employee', {
    ...BLANK_EMPLOYEE,
    name: LONG,
    staffId: 'LAG/0001',
    basic: LARGEST,
  });
  await startRun(books, '2026-12');
  await lockRun(books, '2026-12', (await loadRunSlips(books, '2026-12'))?.slips ?? [], PAID_AT_MONTH_END);
  await startRun(books, '2027-01');

  const locked = await add('2026-11-10', { ...sale, paid: false });
  const van = await add('2026-11-11', { type: 'capex', assetClass: 'heavy-transport' });
  await closeYear(books, '2026', 'ledger');
  await add('2027-01-02', { category: 'professional-fees', whtRate: '5', paid: false });
  const capex = await add('2027-01-03', { type: 'capex' });
  const disposal = await add('2027-01-04', { type: 'disposal', assetId: van.newAssetId ?? '' });
  const open = await add('2027-01-05', sale);
  await add('2027-01-05', sale);

  return {
    bytes: await backupOf(books),
    assetId: capex.newAssetId,
    entryIds: [open, capex, disposal, locked].map(({ entry }) => entry.id),
  };
}
