import type { EntityType } from '../../types/company';
import { GAIN_RELIEFS, type GainRelief } from '../../types/transaction';

const FOR_INDIVIDUALS: readonly GainRelief[] = ['home', 'movables', 'compensation'];

/** The reasons for an exemption that this business could give for selling an asset of this class. */
export const gainReliefsFor = (entityType: EntityType, assetClass: string | undefined): GainRelief[] =>
  GAIN_RELIEFS.filter((relief) => {
    if (relief === 'taxable' || relief === 'reinvested') return assetClass === 'shares';
    if (relief === 'charity') return entityType === 'ngo';
    return entityType === 'individual' || !FOR_INDIVIDUALS.includes(relief);
  });
