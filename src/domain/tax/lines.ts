import type { MessageKey, Translate } from '../../types/message';
import type { Line, Note, YearFigures } from '../../types/yearFigures';
import { money } from '../../utils/money';
import { categoryName } from '../ledger/categories';
import { type LineKind, SECTIONS } from './lineKinds';

/** A line of any year. An id with a leading `-`, as a sum lists it, finds the same line. */
export function findLine(years: readonly YearFigures[], id: string): Line | undefined {
  const key = id.replace(/^-/, '');
  return years.find(({ lines }) => Object.hasOwn(lines, key))?.lines[key];
}

/** A line that the year is known to have. */
export function lineOf({ lines }: YearFigures, id: string): Line {
  const line = lines[id.replace(/^-/, '')];
  if (!line) throw new Error(`The year has no line ${id}.`);
  return line;
}

/** A line's amount as the term of a sum that names it: negative where the sum subtracts it. */
export const signedAmountOf = (line: Line, term: string): string =>
  term.startsWith('-') ? money(line.amount).neg().toFixed() : line.amount;

function wording(line: Line, part: 'label' | 'how', t: Translate): string {
  const values: Record<string, string> = { ...line.values };
  if (values.category !== undefined)
    values.name = categoryName({ id: values.category, name: values.name || null }, t);
  if (values.item !== undefined) values.name = values.item || t('lines.generalStock');
  const key: MessageKey = `lines.${line.kind as LineKind}.${part}`;
  return t(key, values);
}

export const lineLabel = (line: Line, t: Translate): string => wording(line, 'label', t);
/** How the line was reached, in plain words. */
export const lineExplanation = (line: Line, t: Translate): string => wording(line, 'how', t);
/** Where the law says so; empty for a plain bookkeeping total. */
export const lineSection = (line: Line): string => SECTIONS[line.kind as LineKind];

export const noteText = ({ kind, values }: Note, t: Translate): string => t(`lines.notes.${kind}`, values);

export type TaxView = 'pit' | 'vat' | 'wht' | 'cgt' | 'cit';

const INCOME_TAXES: readonly TaxView[] = ['cit', 'pit'];
const EVERY_TAX: readonly TaxView[] = ['pit', 'vat', 'wht', 'cgt', 'cit'];

const CONCERNS: Record<Note['kind'], readonly (TaxView | 'paye')[]> = {
  beganUnderOldLaw: [...EVERY_TAX, 'paye'],
  uncategorised: [...EVERY_TAX, 'paye'],
  openingMissing: EVERY_TAX,
  stockUncounted: INCOME_TAXES,
  capexNotRegistered: INCOME_TAXES,
  startDateMissing: ['cit'],
  personalMissing: ['pit', 'cgt'],
  estimateDecides: ['cit', 'cgt'],
  otherPrint: ['cit'],
  etrShortfall: ['cit'],
  vatOutgrown: ['vat'],
  vatProfessional: ['vat'],
  stateMissing: ['paye'],
};

/** The notes that belong beside any of these taxes' figures. */
export const notesOn = ({ notes }: YearFigures, ...taxes: (TaxView | 'paye')[]): Note[] =>
  notes.filter(({ kind }) => taxes.some((tax) => CONCERNS[kind].includes(tax)));
