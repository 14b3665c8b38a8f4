import { type DecimalMark, readAmountCell } from '../../../domain/import/amountCell';
import { cellAt, type Cells, plainText } from '../../../domain/import/cells';
import { headingKey } from '../../../domain/import/headings';
import type { BankFigures } from './types';
import { figureLabelled } from './words';

/** Reads what a statement says about itself, above and below its table. */

const valueAfter = (cells: Cells, column: number): string =>
  cells.slice(column + 1).find((cell) => cell !== '' && !/^(:|ngn|₦)$/i.test(cell)) ?? '';

/** The figures that a row labels. Each stands in the label's own cell, after it, or beneath it. */
export function figuresIn(cells: Cells, beneath: Cells, mark: DecimalMark): Partial<BankFigures> {
  const figures: Partial<BankFigures> = {};
  cells.forEach((cell, column) => {
    const figure = figureLabelled(cell);
    if (figure === null) return;
    const within =
      /(?:: *|[a-z] +(?=.*\.\d\d))([^a-z:]+(?:[cd]r)?)$/i.exec(cell.replace(/ngn/i, ''))?.[1] ?? '';
    const value = [within.trim(), valueAfter(cells, column), cellAt(beneath, column)]
      // Digits with leading zeros are an account's number.
      .filter((text) => !/^0\d/.test(text))
      .map((text) => readAmountCell(text, mark))
      .find((read) => typeof read === 'bigint');
    if (value !== undefined) figures[figure] = figure === 'statedOut' && value < 0n ? -value : value;
  });
  return figures;
}

function labelledText(titles: readonly Cells[], label: RegExp): string {
  for (const cells of titles) {
    for (const [column, cell] of cells.entries()) {
      const [name = '', within = ''] = cell.split(':');
      if (label.test(headingKey(name))) return within.trim() || valueAfter(cells, column);
    }
  }
  return '';
}

export const accountIn = (titles: readonly Cells[]): string | null =>
  /\d{4}(?=\D*$)/.exec(
    labelledText(titles, /^(account|acct?|ac)(no|num|number)$|^nuban$/).slice(0, 60),
  )?.[0] ?? null;

export const foreignCurrencyIn = (titles: readonly Cells[]): string | undefined =>
  /\b(usd|gbp|eur|cny|cad|ghs|zar|dollars?|pounds?|euros?)\b/i.exec(
    labelledText(titles, /^(account)?(currency|ccy)$/),
  )?.[0];

const DATE_IN_TEXT =
  /\d{4}[-/.]\d\d?[-/.]\d\d?|\d\d?(?:[-/.]\d\d?[-/.]|(?:st|nd|rd|th)?[-/. ][a-z]{3,9}[-/., ]{1,2})(?:\d{4}|\d\d)|[a-z]{3,9} \d\d?, \d{4}/gi;

/** The dates in the titles, as written. The first two are the statement's period, if it gives one. */
export const datesInTitles = (titles: readonly Cells[]): string[] =>
  titles
    .map((cells) => plainText(cells.join(' ').slice(0, 500)))
    .filter((text) => /period|\b(from|to|start|end|date)\b/i.test(text))
    .flatMap((text) => text.replace(/(print|generat|export).*/i, '').match(DATE_IN_TEXT) ?? []);
