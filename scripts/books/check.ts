import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { findLine } from '../../src/domain/tax/lines';
import { loadTaxPosition } from '../../src/services/books/taxes';
import type { YearFigures } from '../../src/types/yearFigures';
import { NIL_AMOUNT, toAmount } from '../../src/utils/money';
import { type Case, readCase } from './caseFile';
import { payslipFigures } from './casePayroll';
import { failureText } from './failure';
import { enterCase, type LoadedCase } from './loadCase';

function figureNamed(
  key: string,
  years: readonly YearFigures[],
  { assetIds }: LoadedCase,
): string | boolean | undefined {
  const [area, period, name = '', assetFigure] = key.split('/');
  const year = years.find(({ yearId }) => yearId === period);
  if (area === 'cit' && name === 'small') return year?.sizeTest?.small;
  if (area === 'cit' && name === 'etrWarning')
    return year?.sizeTest ? year.notes.some(({ kind }) => kind === 'etrShortfall') : undefined;

  const assetId = area === 'asset' ? assetIds.get(name) : undefined;
  const line = findLine(years, assetId ? `asset/${period}/${assetId}/${assetFigure}` : key);
  if (line) return toAmount(line.amount);
  // An asset has no lines in a year in which it was not held.
  return year && assetId && (assetFigure === 'allowance' || assetFigure === 'taxWdv')
    ? NIL_AMOUNT
    : undefined;
}

/** What a case gets wrong, a line for each figure. */
export async function wrongFigures(input: Case): Promise<string[]> {
  const loaded = await enterCase(input);
  const { years } = await loadTaxPosition(loaded.books);
  const slips = await payslipFigures(loaded.books);
  await loaded.storage.remove('books');
  return Object.entries(input.expect).flatMap(([key, expected]) => {
    const actual = slips.get(key) ?? figureNamed(key, years, loaded);
    if (actual === expected) return [];
    return [
      actual === undefined
        ? `${key}: there is no such figure`
        : `${key}: expected ${expected}, got ${actual}`,
    ];
  });
}

const filesAt = (path: string): string[] =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .map((name) => join(path, name))
        .flatMap((inner) => (inner.endsWith('.json') || statSync(inner).isDirectory() ? filesAt(inner) : []))
    : [path];

export async function run(paths: string[]): Promise<void> {
  const files = paths.flatMap(filesAt);
  if (files.length === 0) throw new Error('Name at least one case file, or a folder that holds some.');
  let failed = 0;
  for (const file of files) {
    let faults: string[];
    try {
      faults = await wrongFigures(readCase(file));
    } catch (error) {
      faults = [failureText(error)];
    }
    for (const fault of faults) console.log(`${file}: ${fault}`);
    if (faults.length > 0) failed += 1;
  }
  console.log(`${files.length - failed} passed, ${failed} failed`);
  if (failed > 0) process.exitCode = 1;
}
