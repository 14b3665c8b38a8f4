import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { caseSchema, readCase } from '../../scripts/books/caseFile';
import { wrongFigures } from '../../scripts/books/check';

const folder = join(__dirname, '../fixtures/cases');

test.each(readdirSync(folder).filter((name) => name.endsWith('.json')))(
  '%s gives every figure to the kobo',
  async (name) => {
    const input = readCase(join(folder, name));
    expect(Object.keys(input.expect).length).toBeGreaterThan(0);
    expect(await wrongFigures(input)).toEqual([]);
  },
);

describe('the runner itself', () => {
  const sale = { date: '2026-03-01', type: 'income', category: 'sales', amount: '100' };

  test('reports a wrong figure and an unknown one', async () => {
    const input = caseSchema.parse({
      transactions: [sale],
      expect: { 'profit/2026/turnover': '100.01', 'profit/2026/guess': '0.00' },
    });
    expect(await wrongFigures(input)).toEqual([
      'profit/2026/turnover: expected 100.01, got 100.00',
      'profit/2026/guess: there is no such figure',
    ]);
  });

  test('fails when an entry that must be refused is stored', async () => {
    await expect(
      wrongFigures(caseSchema.parse({ transactions: [{ ...sale, refused: true }] })),
    ).rejects.toThrow('should have been refused');
  });

  test('takes null for a field that is left out', async () => {
    const input = caseSchema.parse({
      company: { businessStartedOn: null },
      transactions: [{ ...sale, type: 'capex', category: null }],
      expect: { 'cash/2026/closing': '-100.00' },
    });
    expect(await wrongFigures(input)).toEqual([]);
  });

  test('refuses an unknown field', () => {
    expect(caseSchema.safeParse({ transactions: [{ ...sale, colour: 'red' }] }).success).toBe(false);
  });
});
