/** The books as plain data, with the few rules that carry figures between years. It uses none of the app's code. */

export interface ModelEntry {
  id: string;
  /** `bank` is an imported row with no category, and `payroll` a run's cost. */
  kind: 'sales' | 'rent' | 'stock' | 'capex' | 'disposal' | 'loan-in' | 'bank' | 'payroll' | 'net-pay';
  isIn: boolean;
  date: string;
  paidOn: string | null;
  /** Kobo, as are all the sums here. */
  amount: number;
  vat: number;
  wht: number;
  importId?: string;
  /** The capex entry whose asset a disposal sells. */
  sells?: string;
}

export interface Model {
  years: number[];
  entries: Map<string, ModelEntry>;
  /** By the capex entry that bought each. */
  assetIds: Map<string, string>;
  stockCounts: Map<number, number>;
  /** Each closed year's figures, and each locked month's slips, as they read at that moment. */
  closed: Map<number, string>;
  locked: Map<string, string>;
  /** For each import, the entry that each of its rows stands for, and the day if it marked that entry paid. */
  imports: Map<string, { row: string; entryId: string; paidOn?: string }[]>;
}

export const emptyModel = (): Model => ({
  years: [2026, 2027],
  entries: new Map(),
  assetIds: new Map(),
  stockCounts: new Map(),
  closed: new Map(),
  locked: new Map(),
  imports: new Map(),
});

export const yearOf = (day: string) => Number(day.slice(0, 4));
export const isClosedOn = (model: Model, day: string | null) => day !== null && model.closed.has(yearOf(day));
export const isOpenOn = (model: Model, day: string) =>
  model.years.includes(yearOf(day)) && !isClosedOn(model, day);
export const isFrozen = (model: Model, { kind, date, paidOn }: ModelEntry) =>
  kind === 'payroll' || kind === 'net-pay' || isClosedOn(model, date) || isClosedOn(model, paidOn);
export const saleOf = (model: Model, capexId: string) =>
  [...model.entries.values()].find(({ sells }) => sells === capexId);

export const naira = (kobo: number) =>
  `${kobo < 0 ? '-' : ''}${Math.floor(Math.abs(kobo) / 100)}.${String(Math.abs(kobo) % 100).padStart(2, '0')}`;
export const kobo = (amount: string) => Number(amount.replace('.', ''));

export const cashOf = ({ kind, isIn, amount, vat, wht }: ModelEntry) =>
  kind === 'payroll' ? 0 : (isIn ? 1 : -1) * (amount + vat - wht);

const sum = <Item>(items: Item[], valueOf: (item: Item) => number) =>
  items.reduce((total, item) => total + valueOf(item), 0);

/** Equipment loses a fifth of its cost a year, from the year of purchase. */
const writtenDownBefore = ({ amount, date }: ModelEntry, year: number) =>
  amount - (amount / 5) * Math.min(5, year - yearOf(date));

/** Line id to kobo, for a small company. It pays no CIT, so WHT credit only grows. */
export function expectedFigures(model: Model): Record<string, number> {
  const entries = [...model.entries.values()];
  const figures: Record<string, number> = {};
  let [cash, vatCredit, stock, loss, capitalLoss, allowances, whtCredit] = [0, 0, 0, 0, 0, 0, 0];
  for (const year of model.years) {
    Object.assign(figures, {
      [`cash/${year}/opening`]: cash,
      [`vat/${year}-01/creditBroughtForward`]: vatCredit,
      [`stock/${year}/opening`]: stock,
      [`relief/${year}/lossBroughtForward`]: loss,
      [`cgt/${year}/lossBroughtForward`]: capitalLoss,
      [`relief/${year}/allowanceBroughtForward`]: allowances,
      [`cit/${year}/whtBroughtForward`]: whtCredit,
    });
    const dated = (...kinds: ModelEntry['kind'][]) =>
      entries.filter(({ kind, date }) => kinds.includes(kind) && yearOf(date) === year);
    const total = (...kinds: ModelEntry['kind'][]) => sum(dated(...kinds), ({ amount }) => amount);
    const paid = entries.filter(({ paidOn }) => paidOn !== null && yearOf(paidOn) === year);
    cash += sum(paid, cashOf);
    whtCredit += sum(paid, ({ isIn, wht }) => (isIn ? wht : 0));

    for (let number = 1; number <= 12; number++) {
      const month = `${year}-${String(number).padStart(2, '0')}`;
      const due = entries.filter(({ date, paidOn }) =>
        (paidOn !== null && paidOn < date ? paidOn : date).startsWith(month),
      );
      const net = sum(due, ({ isIn, vat }) => (isIn ? vat : -vat)) - vatCredit;
      figures[`vat/${month}/payable`] = Math.max(0, net);
      vatCredit = Math.max(0, -net);
    }

    const closingStock = model.stockCounts.get(year) ?? stock;
    const profit = total('sales') - total('rent', 'payroll', 'stock') - stock + closingStock;
    stock = closingStock;
    const gains = sum(
      dated('disposal'),
      ({ amount, sells }) => amount - writtenDownBefore(model.entries.get(sells!)!, year),
    );
    const held = entries.filter(
      ({ id, kind, date }) =>
        kind === 'capex' && yearOf(date) <= year && yearOf(saleOf(model, id)?.date ?? '9999') > year,
    );
    allowances += sum(held, (asset) => writtenDownBefore(asset, year) - writtenDownBefore(asset, year + 1));
    const remainder = Math.max(0, profit - loss) + Math.max(0, gains - capitalLoss);
    figures[`cit/${year}/taxableProfit`] = Math.max(0, remainder - allowances);
    figures[`cash/${year}/closing`] = cash;
    loss = Math.max(0, loss - profit);
    capitalLoss = Math.max(0, capitalLoss - gains);
    allowances = Math.max(0, allowances - remainder);
  }
  return figures;
}
