import type { MessageKey, Translate } from '../../types/message';
import type { Line, Note, YearFigures } from '../../types/yearFigures';
import type { Month } from '../../utils/dates';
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

const CHARGES: readonly string[] = ['cit.tax', 'cit.sectorTax', 'cit.levy'] satisfies LineKind[];

/** The rate of a line that charges one, where its label does not say it. */
export const rateCharged = ({ kind, values }: Line): string | undefined =>
  CHARGES.includes(kind) ? values?.rate : undefined;

const ACTS = { NTA: 'Nigeria Tax Act 2025', NTAA: 'Nigeria Tax Administration Act 2025' };

/** `lineSection`, with the Act named in full. */
export const lineLaw = (line: Line): string =>
  lineSection(line).replace(/^NTAA?\b/, (act) => `${ACTS[act as keyof typeof ACTS]},`);

/** The month that a line is for, where it is not for a whole year. */
export const lineMonth = ({ id }: Line): Month | undefined => /^\w+\/(\d{4}-\d\d)\//.exec(id)?.[1];

/** The record to open from a line: the one that it was entered in, or else the asset that it is about. */
export function lineSource({ id, record }: Line): Line['record'] {
  const [area, , assetId] = id.split('/');
  return record ?? (area === 'asset' && assetId ? { type: 'asset', id: assetId } : undefined);
}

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
