import { SECTORS } from '../../types/company';
import type { MessageKey, Translate } from '../../types/message';
import { type Rules, WHT_KINDS, WHT_PAYEES } from '../../types/rules';
import { assetClassName, isBuiltInClass } from '../assets';
import { DEFAULT_RULES } from './defaults';
import * as kinds from './valueKinds';

/** Every editable value of the rules, described once, with where the law gives it. The screens are drawn from this. */

// prettier-ignore
export const RULE_SECTIONS = ['pit', 'payroll', 'vat', 'cit', 'sectors', 'assets', 'gains', 'wht', 'due'] as const;
export type RuleSection = (typeof RULE_SECTIONS)[number];

export interface RuleSetting {
  /** Also its field's name in the form. */
  id: string;
  kind: kinds.ValueKind;
  label(t: Translate): string;
  /** Heads the settings that share a row of a table. */
  group?: MessageKey;
  source: string;
  /** Undefined for an asset class that these rules do not have. */
  read(rules: Rules): unknown;
  write(draft: Rules, value: unknown): void;
}

const NTA = 'Nigeria Tax Act 2025';
const NTAA = 'Nigeria Tax Administration Act 2025';
const REGULATIONS = 'Withholding Regulations 2024';
const PENSION_ACT = 'Pension Reform Act 2014';
const NHF_ACT = 'National Housing Fund Act, as amended by the Business Facilitation Act 2022';
const NHIS = 'National Health Insurance scheme, private employers';
const NSITF = 'Nigeria Social Insurance Trust Fund';
const ITF = 'Industrial Training Fund';

type Part = 'pit' | 'payroll' | 'vat' | 'cit' | 'gains' | 'wht' | 'due';
type PlainValues<Name extends Part> = {
  [Key in Exclude<keyof Rules[Name], 'table'>]: [kind: kinds.ValueKind<Rules[Name][Key]>, source: string];
};

const { amount, rate, whole, yesOrNo } = kinds;
const dayOfMonth = whole(1, 31);

/** The type makes a value that is added to the rules fail to compile until it is described here. */
const PLAIN: { [Name in Part]: PlainValues<Name> } = {
  pit: {
    bands: [kinds.bands, `${NTA}, s.58 and Fourth Schedule`],
    rentReliefRate: [rate, `${NTA}, s.30(2)(a)(vi)`],
    rentReliefCap: [amount, `${NTA}, s.30(2)(a)(vi)`],
    monthlyMinimumWage: [amount, `National minimum wage; ${NTA}, ss.58 and 162(1)(t)`],
  },
  payroll: {
    pensionRate: [rate, `${PENSION_ACT}, s.4`],
    employerPensionRate: [rate, `${PENSION_ACT}, s.4`],
    nhfRate: [rate, NHF_ACT],
    nhfBase: [kinds.nhfBase, NHF_ACT],
    nhisRate: [rate, NHIS],
    employerNhisOn: [yesOrNo, NHIS],
    employerNhisRate: [rate, NHIS],
    nsitfOn: [yesOrNo, NSITF],
    nsitfRate: [rate, NSITF],
    itfOn: [yesOrNo, ITF],
    itfRate: [rate, ITF],
  },
  vat: {
    rate: [rate, `${NTA}, s.147`],
    smallTurnover: [amount, `${NTAA}, ss.22 and 147`],
    smallAssets: [amount, `${NTAA}, ss.22 and 147`],
  },
  cit: {
    rate: [rate, `${NTA}, s.56`],
    levyRate: [rate, `${NTA}, s.59`],
    smallTurnover: [amount, `${NTA}, s.201`],
    smallAssets: [amount, `${NTA}, s.201`],
    professionalCanBeSmall: [yesOrNo, `${NTA}, s.201; the July 2025 gazette print says no`],
    otherPrintTurnover: [amount, `${NTA}, July 2025 gazette print, s.202`],
    etrFloor: [rate, `${NTA}, s.57`],
    donationCap: [rate, `${NTA}, s.163`],
    exemptShareThreshold: [rate, `${NTA}, s.27(2) to (4)`],
  },
  gains: {
    shareProceedsLimit: [amount, `${NTA}, s.34(1)(a)`],
    shareGainsLimit: [amount, `${NTA}, s.34(1)(a)`],
    movablesLimit: [amount, `${NTA}, s.52`],
    compensationLimit: [amount, `${NTA}, s.50`],
    vehiclesEachYear: [whole(0, 100), `${NTA}, s.53`],
  },
  wht: { smallPayerLimit: [amount, `${REGULATIONS}, reg. 4(2)`] },
  due: {
    vatDay: [dayOfMonth, `${NTAA}, s.22`],
    whtFederalDay: [dayOfMonth, `${REGULATIONS}, reg. 7(1)`],
    whtStateDay: [dayOfMonth, `${REGULATIONS}, reg. 7(1)`],
    payeDay: [dayOfMonth, `${REGULATIONS}, reg. 7(1)(b)`],
    nhfDay: [dayOfMonth, NHF_ACT],
    nhisDay: [dayOfMonth, 'Assumed to be the month’s end; ask your health insurer'],
    pensionWorkingDays: [dayOfMonth, `${PENSION_ACT}, s.11`],
    employerReturnDay: [dayOfMonth, `${NTAA}, s.14`],
    citMonths: [whole(1, 24), `${NTAA}, ss.11(5) and 49`],
    pitMonth: [whole(1, 12), 'Joint Revenue Board, Personal Income Tax Guidelines 2026, para 11'],
  },
};

/** A setting that is one property of an object somewhere in the rules. */
const propertyOf = (holder: (rules: Rules) => object, key: string): Pick<RuleSetting, 'read' | 'write'> => ({
  read: (rules) => Object.getOwnPropertyDescriptor(holder(rules), key)?.value,
  write: (draft, value) => void Object.assign(holder(draft), { [key]: value }),
});

const plainSettings = (part: Part): RuleSetting[] =>
  Object.entries<[kinds.ValueKind, string]>(PLAIN[part]).map(([key, [kind, source]]) => ({
    id: `${part}/${key}`,
    kind,
    label: (t) => t(`rules.fields.${part}.${key}` as MessageKey),
    source,
    ...propertyOf((rules) => rules[part], key),
  }));

const whtTableSettings = (): RuleSetting[] =>
  WHT_KINDS.flatMap((payment): RuleSetting[] => {
    const group = `rules.whtKinds.${payment}` as const;
    const source = `${REGULATIONS}, First Schedule and reg. 3(c)`;
    const rates = WHT_PAYEES.map((payee): RuleSetting => ({
      id: `wht/${payment}/${payee}`,
      kind: kinds.optionalRate,
      label: (t) => t(`rules.whtPayees.${payee}`),
      group,
      source,
      ...propertyOf((rules) => rules.wht.table[payment].rates, payee),
    }));
    const doubles: RuleSetting = {
      id: `wht/${payment}/doubles`,
      kind: yesOrNo,
      label: (t) => t('rules.fields.wht.doubles'),
      group,
      source,
      ...propertyOf((rules) => rules.wht.table[payment], 'doublesWithoutTaxId'),
    };
    return [...rates, doubles];
  });

const SECTOR_SOURCES: Partial<Record<Rules['sectors'][number]['sector'], string>> = {
  ngo: `${NTA}, s.162(1)(a)`,
  agriculture: `${NTA}, s.162(1)(p) and Thirteenth Schedule`,
};

const sectorSettings = (): RuleSetting[] =>
  (['ngo', ...SECTORS] as const).map((sector) => ({
    id: `sectors/${sector}`,
    kind: kinds.sectorTerms,
    label: (t) => t(sector === 'ngo' ? 'setup.entityTypes.ngo' : `setup.sectors.${sector}`),
    source: SECTOR_SOURCES[sector] ?? `${NTA}, s.162`,
    read(rules) {
      const rule = rules.sectors.find((each) => each.sector === sector);
      if (!rule) return null;
      const { exemptMonths, citRateOverride } = rule;
      return {
        exemptIncomeCategories: [...rule.exemptIncomeCategories].sort(),
        exemptMonths,
        citRateOverride,
      };
    },
    write(draft, terms) {
      draft.sectors = draft.sectors.filter((each) => each.sector !== sector);
      if (terms !== null) draft.sectors.push({ sector, ...(terms as kinds.SectorTerms) });
    },
  }));

const CLASS_TABLE = `${NTA}, First Schedule, Part I, Table I`;

const assetClassSetting = (id: string): RuleSetting => ({
  id: `assets/${id}`,
  kind: rate,
  label: (t) => assetClassName(id, t),
  source:
    isBuiltInClass(id) && DEFAULT_RULES.assetClasses[id] !== '0'
      ? CLASS_TABLE
      : `Not listed in the ${CLASS_TABLE}`,
  ...propertyOf((rules) => rules.assetClasses, id),
});

/** A section's settings. Asset classes differ between versions, so it lists those that any of the given rules has. */
export function settingsOf(section: RuleSection, ...rules: Rules[]): RuleSetting[] {
  if (section === 'sectors') return sectorSettings();
  if (section === 'wht') return [...plainSettings('wht'), ...whtTableSettings()];
  if (section !== 'assets') return plainSettings(section);
  return [...new Set(rules.flatMap((each) => Object.keys(each.assetClasses)))].map(assetClassSetting);
}
