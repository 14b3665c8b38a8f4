import { addBusinessDays } from 'date-fns/addBusinessDays';
import type { Message } from '../../types/message';
import type { Rules } from '../../types/rules';
import type { Transaction } from '../../types/transaction';
import type { Filing } from '../../types/year';
import type { YearFigures } from '../../types/yearFigures';
import {
  calendarYearOf,
  dateOfDay,
  type Day,
  dayInMonth,
  dayOfDate,
  lastDayOf,
  type Month,
  monthAt,
  monthOf,
  shiftMonth,
} from '../../utils/dates';
import { NIL_AMOUNT, sumOf, toAmount } from '../../utils/money';
import type { Profile } from '../profile';
import { rulesOn } from '../rules/versions';
import { listsBy } from './context';

export type DueKind =
  'vat' | 'whtFederal' | 'whtState' | 'paye' | 'pension' | 'nhf' | 'nhis' | 'employerReturn' | 'cit' | 'pit';

/** A return to file or a sum to pay over. */
export interface Obligation {
  /** Such as `vat/2026-03`. */
  id: string;
  kind: DueKind;
  title: Message;
  /** A month, a fiscal year's id or, for the employer's return, a calendar year. */
  period: string;
  /** The period's last month. */
  lastMonth: Month;
  dueOn: Day;
  amount: string;
  /** The line that explains the amount; null where nothing is paid. */
  lineId: string | null;
  /** What the return declares, by line id, as displayed. */
  figures: Filing['figures'];
}

/** The ledger entry that pays each kind. */
export const PAID_BY: Record<DueKind, (Pick<Transaction, 'whtAuthority'> & { category: string }) | null> = {
  vat: { category: 'vat-paid', whtAuthority: 'federal' },
  whtFederal: { category: 'wht-paid', whtAuthority: 'federal' },
  whtState: { category: 'wht-paid', whtAuthority: 'state' },
  paye: { category: 'paye-paid', whtAuthority: 'federal' },
  pension: { category: 'pension-paid', whtAuthority: 'federal' },
  nhf: { category: 'nhf-paid', whtAuthority: 'federal' },
  nhis: { category: 'nhis-paid', whtAuthority: 'federal' },
  employerReturn: null,
  cit: { category: 'income-tax-paid', whtAuthority: 'federal' },
  pit: { category: 'income-tax-paid', whtAuthority: 'federal' },
};

const declared = ({ lines }: YearFigures, ids: readonly string[]): Filing['figures'] =>
  Object.fromEntries(ids.map((id) => [id, toAmount(lines[id]?.amount ?? NIL_AMOUNT)]));

function monthlyObligations(figures: YearFigures, month: Month, due: Rules['due']): Obligation[] {
  const next = shiftMonth(month, 1);
  const item = (kind: DueKind, dueOn: Day, lineId: string, ...others: string[]): Obligation => {
    const shown = declared(figures, [lineId, ...others]);
    const title: Message = { key: `due.title.${kind}`, values: { month } };
    return {
      id: `${kind}/${month}`,
      kind,
      title,
      period: month,
      lastMonth: month,
      dueOn,
      amount: shown[lineId] ?? NIL_AMOUNT,
      lineId,
      figures: shown,
    };
  };
  const vatLines = ['output', 'input', 'creditCarried', 'standard', 'zero', 'exempt'].map(
    (name) => `vat/${month}/${name}`,
  );
  return [
    item('vat', dayInMonth(next, due.vatDay), `vat/${month}/payable`, ...vatLines),
    item('whtFederal', dayInMonth(next, due.whtFederalDay), `wht/${month}/federal`),
    item('whtState', dayInMonth(next, due.whtStateDay), `wht/${month}/state`),
    item('paye', dayInMonth(next, due.payeDay), `paye/${month}/total`),
    item(
      'pension',
      dayOfDate(addBusinessDays(dateOfDay(lastDayOf(month)), due.pensionWorkingDays)),
      `paye/${month}/pension`,
    ),
    item('nhf', dayInMonth(next, due.nhfDay), `paye/${month}/nhf`),
    item('nhis', dayInMonth(next, due.nhisDay), `paye/${month}/nhis`),
  ];
}

function incomeTaxObligation(
  figures: YearFigures,
  label: string,
  lastMonth: Month,
  due: Rules['due'],
): Obligation {
  const { incomeTax: kind, yearId } = figures;
  const lineId = `${kind}/${yearId}/payable`;
  const base = `${kind}/${yearId}/${kind === 'cit' ? 'taxableProfit' : 'chargeableIncome'}`;
  const shown = declared(figures, [
    lineId,
    base,
    `profit/${yearId}/turnover`,
    `profit/${yearId}/adjusted`,
    `relief/${yearId}/allowanceCarried`,
  ]);
  const dueMonth =
    kind === 'cit'
      ? shiftMonth(lastMonth, due.citMonths)
      : monthAt(calendarYearOf(lastMonth) + 1, due.pitMonth);
  const title: Message = { key: `due.title.${kind}`, values: { year: label } };
  return {
    id: `incomeTax/${yearId}`,
    kind,
    title,
    period: yearId,
    lastMonth,
    dueOn: lastDayOf(dueMonth),
    amount: shown[lineId] ?? NIL_AMOUNT,
    lineId,
    figures: shown,
  };
}

/** One for each calendar year with a locked run. It declares the year's PAYE and pays nothing. */
function employerReturns(profile: Profile, runs: readonly Obligation[]): Obligation[] {
  return [...listsBy(runs, ({ period }) => period.slice(0, 4))].map(([year, months]) => {
    const lastMonth = monthAt(Number(year), 12);
    const { due } = rulesOn(profile.ruleVersions, lastDayOf(lastMonth)).rules;
    return {
      id: `employerReturn/${year}`,
      kind: 'employerReturn',
      title: { key: 'due.title.employerReturn', values: { year } },
      period: year,
      lastMonth,
      dueOn: dayInMonth(shiftMonth(lastMonth, 1), due.employerReturnDay),
      amount: NIL_AMOUNT,
      lineId: null,
      figures: { [`employerReturn/${year}`]: toAmount(sumOf(months.map(({ amount }) => amount))) },
    };
  });
}

/**
 * Everything that the books' years give rise to, soonest first. Months under the old law are not for filing.
 * A nil amount is listed only for a VAT return that has fallen due or is under way, or where `isWanted` says so.
 */
export function obligationsOf(
  profile: Profile,
  years: readonly YearFigures[],
  today: Day,
  isWanted: (item: Obligation) => boolean,
): Obligation[] {
  const dueRulesFor = (month: Month): Rules['due'] =>
    rulesOn(profile.ruleVersions, lastDayOf(month)).rules.due;
  const began = monthOf(profile.company.businessStartedOn ?? '');
  const runs: Obligation[] = [];

  const listed = years.flatMap((figures, index) => {
    const monthly = figures.months.flatMap(({ month, oldLaw, vatRegistered }) =>
      oldLaw
        ? []
        : monthlyObligations(figures, month, dueRulesFor(month)).filter((item) => {
            if (item.kind === 'paye' && item.lineId !== null && item.lineId in figures.lines) runs.push(item);
            const isNilReturn =
              item.kind === 'vat' && vatRegistered && began <= month && month <= monthOf(today);
            return item.amount !== NIL_AMOUNT || isNilReturn || isWanted(item);
          }),
    );
    const year = profile.years[index];
    if (!year) return monthly;
    const lastMonth = monthOf(year.endDate);
    const annual = incomeTaxObligation(figures, year.label, lastMonth, dueRulesFor(lastMonth));
    return began <= lastMonth || annual.amount !== NIL_AMOUNT || isWanted(annual)
      ? [...monthly, annual]
      : monthly;
  });
  return [...listed, ...employerReturns(profile, runs)].sort((a, b) =>
    a.dueOn === b.dueOn ? 0 : a.dueOn < b.dueOn ? -1 : 1,
  );
}
