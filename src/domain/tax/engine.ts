import type { FiscalYear } from '../../types/year';
import type { YearFigures } from '../../types/yearFigures';
import { firstDayOf, monthOf } from '../../utils/dates';
import { ACT_START } from '../rules/defaults';
import { rulesOn } from '../rules/versions';
import { monthsOfYear, vatRegisteredOn } from '../years';
import { allowanceForYear, assetsForYear } from './allowances';
import { gainsForYear } from './cgt';
import { citForYear } from './cit';
import { broughtForward, type TaxFacts, type YearContext } from './context';
import { LedgerIndex } from './measures';
import { noteMissingFacts } from './missingFacts';
import { payeForYear } from './paye';
import { pitForYear } from './pit';
import { profitForYear } from './profit';
import { incomeTaxBase } from './reliefs';
import { noteVatExemption, sizeForYear } from './size';
import { vatForYear } from './vat';
import { whtForYear } from './wht';
import { less, Worksheet } from './worksheet';

function cashForYear(context: YearContext): void {
  const { sheet, year, span } = context;
  const id = `cash/${year.id}`;
  sheet.sum(`${id}/closing`, 'cash.closing', [
    broughtForward(context, {
      id: `${id}/opening`,
      kind: 'cash.opening',
      carried: ({ yearId }) => `cash/${yearId}/closing`,
      opening: 'cash',
    }),
    sheet.entries(`${id}/in`, 'cash.in', { measure: 'cashIn', ...span }),
    less(sheet.entries(`${id}/out`, 'cash.out', { measure: 'cashOut', ...span })),
  ]);
}

function monthsOf({ facts: { company }, year }: YearContext): YearFigures['months'] {
  return monthsOfYear(year).map((month) => ({
    month,
    vatRegistered:
      vatRegisteredOn(company, firstDayOf(month)) ||
      company.vatChanges.some(({ from, registered }) => registered && monthOf(from) === month),
    oldLaw: firstDayOf(month) < ACT_START,
  }));
}

function workOutYear(
  facts: TaxFacts,
  ledger: LedgerIndex,
  year: FiscalYear,
  earlierYears: readonly YearFigures[],
): YearFigures {
  const { rules, version } = rulesOn(facts.ruleVersions, year.endDate);
  const sheet = new Worksheet(ledger);
  const span = { from: monthOf(year.startDate), to: monthOf(year.endDate) };
  const context: YearContext = { facts, ledger, sheet, year, span, rules, previous: earlierYears.at(-1) };

  noteMissingFacts(context);
  cashForYear(context);
  payeForYear(context);
  const profit = profitForYear(context, vatForYear(context));
  const held = assetsForYear(context);
  const size = sizeForYear(context, profit.turnover, held);
  noteVatExemption(context, size);
  const base = incomeTaxBase(context, {
    profit,
    gains: gainsForYear(context, held, earlierYears),
    allowance: allowanceForYear(context, held, profit),
    whtSuffered: whtForYear(context),
  });
  const incomeTax = facts.company.entityType === 'individual' ? 'pit' : 'cit';
  const rates = incomeTax === 'pit' ? pitForYear(context, base) : citForYear(context, base, size);

  const { lines, notes } = sheet;
  return {
    yearId: year.id,
    incomeTax,
    ruleVersion: version,
    lines,
    notes,
    ...rates,
    months: monthsOf(context),
    assetIds: held.map(({ asset }) => asset.id),
  };
}

/** Every year's figures, oldest first. A closed year keeps its snapshot; an open one builds on the year before as it now stands. */
export function workOutYears(facts: TaxFacts): YearFigures[] {
  const ledger = new LedgerIndex(facts.groups);
  const years: YearFigures[] = [];
  for (const year of facts.years) {
    years.push(
      year.snapshotJson === null
        ? workOutYear(facts, ledger, year, years)
        : (JSON.parse(year.snapshotJson) as YearFigures),
    );
  }
  return years;
}
