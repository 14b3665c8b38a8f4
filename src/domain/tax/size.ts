import type { SizeTest } from '../../types/yearFigures';
import { greaterOf } from '../../utils/money';
import { vatRegisteredOn } from '../years';
import type { HeldAsset } from './allowances';
import type { YearContext } from './context';
import type { Figure } from './worksheet';

/** The two figures that the small-company and small-business tests use. */
export interface Size extends Pick<SizeTest, 'turnoverFrom' | 'assetsFrom'> {
  turnover: Figure;
  ledgerTurnover: Figure;
  fixedAssets: Figure;
}

export function sizeForYear(
  { sheet, facts, year }: YearContext,
  ledgerTurnover: Figure,
  held: readonly HeldAsset[],
): Size {
  const id = `size/${year.id}`;
  const record = { type: 'yearSize', id: year.id } as const;
  const estimate = sheet.entered(
    `${id}/estimate`,
    'size.estimate',
    year.turnoverEstimate ?? facts.company.turnoverEstimate,
    record,
  );
  const entered = sheet.entered(
    `${id}/enteredAssets`,
    'size.enteredAssets',
    year.fixedAssetsTotal ?? facts.company.fixedAssetsTotal,
    record,
  );
  const register = sheet.sum(
    `${id}/register`,
    'size.register',
    held.filter(({ asset }) => asset.assetClass !== 'shares').map(({ taxWdv }) => taxWdv),
  );
  return {
    ledgerTurnover,
    turnover: sheet.worked(
      `${id}/turnover`,
      'size.turnover',
      greaterOf(estimate.value, ledgerTurnover.value),
      [estimate, ledgerTurnover],
    ),
    fixedAssets: sheet.worked(
      `${id}/fixedAssets`,
      'size.fixedAssets',
      greaterOf(entered.value, register.value),
      [entered, register],
    ),
    turnoverFrom: estimate.value.gt(ledgerTurnover.value) ? 'estimate' : 'ledger',
    assetsFrom: entered.value.gt(register.value) ? 'entered' : 'register',
  };
}

/** Tells a business that is not registered for VAT when it is not entitled to stay so. */
export function noteVatExemption({ sheet, facts, year, rules }: YearContext, size: Size): void {
  if (vatRegisteredOn(facts.company, year.endDate)) return;
  const { smallTurnover, smallAssets } = rules.vat;
  if (facts.company.sector === 'professional') sheet.note('vatProfessional');
  else if (size.turnover.value.gt(smallTurnover) || size.fixedAssets.value.gt(smallAssets)) {
    sheet.note('vatOutgrown', {
      turnover: size.turnover.value.toFixed(),
      assets: size.fixedAssets.value.toFixed(),
      smallTurnover,
      smallAssets,
    });
  }
}
