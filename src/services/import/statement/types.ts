import type { DecimalMark } from '../../../domain/import/amountCell';
import type { DateOrder } from '../../../domain/import/dateCell';
import type { Columns } from '../../../domain/import/headings';
import { type Message, type MessageValues, Refusal } from '../../../types/message';
import type { Day } from '../../../utils/dates';
import type { Role } from './roles';

/** What the reader may have to ask, with the answers that it takes. */
export const ANSWERS = {
  order: ['dayFirst', 'monthFirst'] satisfies DateOrder[],
  mark: ['point', 'comma'] satisfies DecimalMark[],
  /** Which way an amount goes when neither its column, its sign nor the balance says. */
  unmarked: ['in', 'out'],
  sides: ['asWritten', 'swapped'],
  fees: ['included', 'extra'],
} as const;
export type Question = keyof typeof ANSWERS;
export type Answers = { [Asked in Question]?: (typeof ANSWERS)[Asked][number] };

/** The user's word on how to read a file. Whatever is left out is worked out from the file. */
export interface ReadingChoices extends Answers {
  /** Reads this sheet alone. */
  sheet?: number;
  columns?: Columns<Role>;
}

/** The file can be read in two ways, and nothing in it proves which. */
export class Unsettled extends Refusal {
  constructor(
    readonly question: Question,
    values?: MessageValues,
  ) {
    super(`importing.ask.${question}.text`, values);
  }
}

export interface Place {
  /** Blank where the file has one table. */
  sheet: string;
  /** Counted from 1, as a spreadsheet shows it. */
  row: number;
}

/** A row that moved money. */
export interface BankLine extends Place {
  day: Day;
  /** Kobo, negative for money out. */
  cash: bigint;
  description: string;
  payee: string;
  category: string;
  reference: string;
  balance: bigint | null;
}

export interface SkippedRow extends Place {
  /** The row's own words, to know it by. */
  text: string;
  reason: Message;
  /** It may have moved money, unlike a heading or a total. */
  isProblem: boolean;
}

/** What the bank says, to hold the rows against. All in kobo, and null where the file does not say. */
export interface BankFigures {
  opening: bigint | null;
  closing: bigint | null;
  statedIn: bigint | null;
  statedOut: bigint | null;
}

export interface Statement extends BankFigures {
  /** Oldest first, as the bank posted them. */
  lines: BankLine[];
  skipped: SkippedRow[];
  totalIn: bigint;
  totalOut: bigint;
  firstDay: Day;
  lastDay: Day;
  /** The first row whose balance does not follow from the rows before it. */
  firstBreak: Place | null;
  /** The last four digits of the account, if the titles give it. */
  account: string | null;
  /** How it was read, whether by proof or by the user's word. */
  answers: Answers;
  /** Sheets that hold transactions too, but do not carry on from these. */
  otherSheets: string[];
}
