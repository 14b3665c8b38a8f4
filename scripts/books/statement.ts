import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { inEnglish } from '../../src/i18n';
import { readTables } from '../../src/services/import/readTables';
import { shortfallOf } from '../../src/services/import/statement/balances';
import { readStatement } from '../../src/services/import/statement/readStatement';
import { ANSWERS, type Answers, type Question, Unsettled } from '../../src/services/import/statement/types';
import { Refusal } from '../../src/types/message';
import { amountOfKobo } from '../../src/utils/money';

const QUESTIONS = Object.keys(ANSWERS) as Question[];
const optionFor = (question: Question): string => `--${question} ${ANSWERS[question].join('|')}`;
const usage = (): Refusal =>
  new Refusal('importing.script.usage', { options: QUESTIONS.map(optionFor).join('] [') });
const amountOrNull = (kobo: bigint | null): string | null => (kobo === null ? null : amountOfKobo(kobo));

function readArguments(args: string[]): { file: string; answers: Answers } {
  const options = Object.fromEntries(QUESTIONS.map((question) => [question, { type: 'string' } as const]));
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true, strict: false });
  const isAnswer = ([name, value]: [string, unknown]): boolean =>
    QUESTIONS.some((question) => question === name && ANSWERS[question].some((answer) => answer === value));
  const [file, ...extra] = positionals;
  if (file === undefined || extra.length > 0 || !Object.entries(values).every(isAnswer)) throw usage();
  return { file, answers: values as Answers };
}

/** Reads a bank statement as the import screen would. Where the screen would ask or warn of a lost row, this refuses. */
export async function run(args: string[]): Promise<void> {
  const { file, answers } = readArguments(args);
  const statement = await readStatement(await readTables(await readFile(file)), answers).catch(
    (error: unknown) => {
      if (!(error instanceof Unsettled)) throw error;
      const question = inEnglish(error.reason.key, error.reason.values);
      throw new Refusal('importing.script.unsettled', { question, option: optionFor(error.question) });
    },
  );
  const problems = statement.skipped.filter(({ isProblem }) => isProblem);
  if (problems[0]) {
    const { row, reason } = problems[0];
    throw new Refusal('importing.script.unreadable', {
      count: problems.length,
      row,
      reason: inEnglish(reason.key, reason.values),
    });
  }

  const shortfall = shortfallOf(statement);
  if (shortfall !== null) console.error(inEnglish('importing.balance.out', { amount: shortfall }));
  console.log(
    JSON.stringify({
      rows: statement.lines.length,
      total_in: amountOfKobo(statement.totalIn),
      total_out: amountOfKobo(statement.totalOut),
      first_date: statement.firstDay,
      last_date: statement.lastDay,
      opening_balance: amountOrNull(statement.opening),
      closing_balance: amountOrNull(statement.closing),
      ...(statement.otherSheets.length > 0 && { sheets_left_out: statement.otherSheets }),
    }),
  );
}
