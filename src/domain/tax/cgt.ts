import type { YearFigures } from '../../types/yearFigures';
import { atLeastNil, lesserOf } from '../../utils/money';
import type { HeldAsset } from './allowances';
import { broughtForward, type YearContext } from './context';
import { exemptionOf, type Sale } from './gainReliefs';
import { type Figure, figureOf, less } from './worksheet';

export interface Gains {
  chargeable: Figure;
  lossBroughtForward: Figure;
  /** This year's losses beyond its gains. */
  lossArising: Figure;
  lossAgainstGains: Figure;
}

/** Disposals of earlier years still count towards the share thresholds and the once-only home exemption. */
function earlierSales({ facts }: YearContext, earlierYears: readonly YearFigures[]): Sale[] {
  const shares = new Set(
    facts.assets.filter((asset) => asset.assetClass === 'shares').map((asset) => asset.id),
  );
  return earlierYears.flatMap(({ yearId, lines }) =>
    facts.disposals.flatMap((entry) => {
      const id = `asset/${yearId}/${entry.assetId}`;
      const [proceeds, gain] = [lines[`${id}/proceeds`], lines[`${id}/gain`]];
      const isShares = shares.has(entry.assetId ?? '');
      return proceeds && gain
        ? [{ entry, isShares, proceeds: figureOf(proceeds), gain: figureOf(gain) }]
        : [];
    }),
  );
}

/** Ties go to the larger gain, so that the order of entry never decides an exemption. */
const oldestFirst = (a: Sale, b: Sale): number =>
  a.entry.date === b.entry.date
    ? b.gain.value.comparedTo(a.gain.value)
    : a.entry.date < b.entry.date
      ? -1
      : 1;

function taxedGains(
  context: YearContext,
  held: readonly HeldAsset[],
  earlierYears: readonly YearFigures[],
): Figure[] {
  const { sheet, facts, year } = context;
  const entries = new Map(
    facts.disposals.filter((entry) => entry.fiscalYearId === year.id).map((entry) => [entry.assetId, entry]),
  );
  const sold = held.flatMap(({ asset, taxCost }) => {
    const entry = entries.get(asset.id);
    if (!entry) return [];
    const id = `asset/${year.id}/${asset.id}`;
    const values = { name: asset.name, date: entry.date };
    const record = { type: 'transaction', id: entry.id } as const;
    const proceeds = sheet.entered(`${id}/proceeds`, 'gain.proceeds', entry.amount, record, values);
    const gain = sheet.sum(
      `${id}/gain`,
      'gain.gain',
      [
        proceeds,
        less(sheet.entered(`${id}/sellingCosts`, 'gain.sellingCosts', entry.sellingCosts, record, values)),
        less(taxCost),
      ],
      values,
    );
    return [{ entry, isShares: asset.assetClass === 'shares', proceeds, gain, id, values, record }];
  });

  const sales = [...earlierSales(context, earlierYears), ...sold].sort(oldestFirst);
  return sold.sort(oldestFirst).map((sale) => {
    const { kind, amount, values, tested = [] } = exemptionOf(context, sale, sales);
    const exempt = sheet.worked(
      `${sale.id}/exempt`,
      kind,
      amount,
      [sale.gain, ...tested],
      { ...sale.values, ...values },
      sale.record,
    );
    return sheet.sum(`${sale.id}/taxedGain`, 'gain.taxed', [sale.gain, less(exempt)], sale.values);
  });
}

/** The year's chargeable gains. The income tax that they cause is worked out with CIT or PIT. */
export function gainsForYear(
  context: YearContext,
  held: readonly HeldAsset[],
  earlierYears: readonly YearFigures[],
): Gains {
  const { sheet, year } = context;
  const id = `cgt/${year.id}`;
  const net = sheet.sum(`${id}/netGains`, 'cgt.netGains', taxedGains(context, held, earlierYears));
  const lossBroughtForward = broughtForward(context, {
    id: `${id}/lossBroughtForward`,
    kind: 'cgt.lossBroughtForward',
    carried: ({ yearId }) => `cgt/${yearId}/lossCarried`,
    opening: 'capitalLoss',
  });
  const lossArising = sheet.worked(`${id}/lossArising`, 'cgt.lossArising', atLeastNil(net.value.neg()), [
    net,
  ]);
  const lossAgainstGains = sheet.worked(
    `${id}/lossAgainstGains`,
    'cgt.lossAgainstGains',
    lesserOf(lossBroughtForward.value, atLeastNil(net.value)),
    [lossBroughtForward, net],
  );
  const chargeable = sheet.sum(`${id}/chargeableGains`, 'cgt.chargeableGains', [
    net,
    lossArising,
    less(lossAgainstGains),
  ]);
  return { chargeable, lossBroughtForward, lossArising, lossAgainstGains };
}
