import { cellAt } from '../../../domain/import/cells';
import { DATE_ORDERS, type DateOrder, provenOrder, weighDates } from '../../../domain/import/dateCell';
import { Refusal } from '../../../types/message';
import { dateOfDay, type Day, isDay } from '../../../utils/dates';
import { runsUpwards } from './balances';
import { type Movement, quoted } from './movements';
import type { Table } from './scanRows';
import { datesInTitles } from './titles';
import { Unsettled } from './types';

interface Scanned {
  table: Table;
  movements: readonly Movement[];
}

const daysIn = (movements: readonly Movement[], order: DateOrder): Day[] =>
  movements.flatMap(({ dates }) => dates?.[order] ?? []);

function onlyOrderWhere(holds: (order: DateOrder) => boolean): DateOrder | null {
  const [first = null, second] = DATE_ORDERS.filter(holds);
  return second ? null : first;
}

/** The order in which every row falls inside the period that the titles give. */
function orderByPeriod({ table, movements }: Scanned): DateOrder | null {
  const period = datesInTitles(table.sheet.rows.slice(0, Math.max(0, table.row)));
  return onlyOrderWhere((order) => {
    const [from, to] = period.map((written) => table.readDate(written)[order]);
    return !!from && !!to && daysIn(movements, order).every((day) => from <= day && day <= to);
  });
}

/** Running balances prove the order in which rows were posted, and time does not run backwards. */
function orderByBalances({ movements }: Scanned): DateOrder | null {
  const upwards = runsUpwards(movements);
  if (upwards === null) return null;
  return onlyOrderWhere((order) => {
    const days = daysIn(movements, order);
    if (upwards) days.reverse();
    return days.every((day, index) => day >= (days[index - 1] ?? day));
  });
}

function spanOf(days: readonly Day[]): number {
  const sorted = [...new Set(days)].sort();
  return dateOfDay(sorted.at(-1) ?? '').getTime() - dateOfDay(sorted[0] ?? '').getTime();
}

/**
 * A spreadsheet set to the other order turns 04/05 into the wrong date and leaves 13/05 as text.
 * The mark of it is that the real dates all have a day of 12 or less, and sit closer to the rest when turned round.
 */
function refuseTurnedDates({ table, movements }: Scanned, order: DateOrder): void {
  const isText = ({ dates }: Movement): boolean => dates?.dayFirst !== dates?.monthFirst;
  const converted = movements.filter((movement) => movement.dates && !isText(movement));
  const [example] = converted.filter(({ dates }) => dates?.[order]?.slice(5, 7) !== dates?.[order]?.slice(8));
  if (!example || converted.length === movements.length) return;
  const asText = daysIn(movements.filter(isText), order);
  const asRead = daysIn(converted, order);
  const turned = asRead.map((day) => `${day.slice(0, 4)}-${day.slice(8)}-${day.slice(5, 7)}`);
  if (
    asText.length > 0 &&
    turned.every(isDay) &&
    spanOf([...asText, ...turned]) < spanOf([...asText, ...asRead])
  ) {
    throw new Refusal('importing.statement.turnedDates', {
      row: example.index + 1,
      ...quoted(cellAt(example.cells, table.columns.date)),
    });
  }
}

/** Settles day or month order once for the whole file. Undefined where no date depends on it. */
export function settleOrder(
  main: Scanned,
  all: readonly Scanned[],
  given?: DateOrder,
): DateOrder | undefined {
  const weigh = (role: 'date' | 'valueDate'): ReturnType<typeof weighDates> =>
    weighDates(
      all.flatMap(({ table, movements }) => movements.map(({ cells }) => cellAt(cells, table.columns[role]))),
      main.table.readDate,
    );
  const evidence = weigh('date');
  const { doubtful, proof } = evidence;
  if ((doubtful ?? proof.dayFirst ?? proof.monthFirst) === undefined) return undefined;
  if (!given && proof.dayFirst !== undefined && proof.monthFirst !== undefined) {
    throw new Unsettled('order', quoted(`${proof.dayFirst}, ${proof.monthFirst}`));
  }
  const order =
    given ??
    provenOrder(evidence) ??
    provenOrder({ ...weigh('valueDate'), doubtful }) ??
    orderByPeriod(main) ??
    orderByBalances(main);
  if (!order) throw new Unsettled('order', quoted(doubtful ?? ''));
  if (doubtful === undefined) refuseTurnedDates(main, order);
  return order;
}
