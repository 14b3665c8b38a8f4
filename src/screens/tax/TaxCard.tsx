import type { ReactElement } from 'react';
import {
  Amount,
  Card,
  type IconName,
  Pill,
  type PillProps,
  Row,
  Stack,
  Text,
  useNav,
} from '../../components';
import { lineOf, notesOn, type TaxView } from '../../domain/tax/lines';
import { useT } from '../../i18n/useT';
import type { Tone } from '../../theme';
import type { Translate } from '../../types/message';
import type { YearFigures } from '../../types/yearFigures';
import { money } from '../../utils/money';

export const TAXES: readonly TaxView[] = ['pit', 'vat', 'wht', 'cgt', 'cit'];

const LOOKS = {
  pit: { route: 'Pit', icon: 'users', tone: 'info' },
  vat: { route: 'Vat', icon: 'percent', tone: 'success' },
  wht: { route: 'Wht', icon: 'scissors', tone: 'accent' },
  cgt: { route: 'Cgt', icon: 'trending-up', tone: 'warning' },
  cit: { route: 'Cit', icon: 'briefcase', tone: 'info' },
} as const satisfies Record<TaxView, { route: string; icon: IconName; tone: Tone }>;

/** No amount where the tax does not apply; the caption then says why. */
interface Summary {
  amount?: string;
  caption: string;
}

function summaryOf(tax: TaxView, figures: YearFigures, t: Translate): Summary {
  const amountOf = (area: string, name: string): string =>
    lineOf(figures, `${area}/${figures.yearId}/${name}`).amount;
  const isCompany = figures.incomeTax === 'cit';
  switch (tax) {
    case 'pit':
      return isCompany
        ? { amount: amountOf('paye', 'total'), caption: t('tax.cards.payeOnly') }
        : {
            amount: amountOf('pit', 'payable'),
            caption: t('tax.cards.pit', { paye: amountOf('paye', 'total') }),
          };
    case 'vat': {
      const [output, input] = [amountOf('vat', 'output'), amountOf('vat', 'input')];
      const applies = figures.months.some((month) => month.vatRegistered) || !money(output).isZero();
      return applies
        ? { amount: amountOf('vat', 'payable'), caption: t('tax.cards.vat', { output, input }) }
        : { caption: t('tax.why.vat') };
    }
    case 'wht':
      return {
        amount: amountOf('wht', 'deducted'),
        caption: t('tax.cards.wht', { credit: amountOf('wht', 'suffered') }),
      };
    case 'cgt':
      return {
        amount: amountOf('cgt', 'tax'),
        caption: t(`tax.cards.cgt.${figures.incomeTax}`, { gains: amountOf('cgt', 'chargeableGains') }),
      };
    case 'cit':
      return isCompany
        ? {
            amount: amountOf('cit', 'payable'),
            caption: t(figures.sizeTest?.small ? 'tax.cards.citSmall' : 'tax.cards.cit', {
              profit: amountOf('cit', 'taxableProfit'),
            }),
          }
        : { caption: t('tax.why.cit') };
  }
}

function pillsOf(tax: TaxView, figures: YearFigures, t: Translate): PillProps[] {
  return notesOn(figures, tax).flatMap(({ kind }): PillProps[] =>
    kind === 'estimateDecides' ||
    kind === 'stockUncounted' ||
    kind === 'etrShortfall' ||
    kind === 'otherPrint'
      ? [{ label: t(`tax.cards.pills.${kind}`), tone: 'warning' }]
      : [],
  );
}

export function TaxCard({ tax, figures }: { tax: TaxView; figures: YearFigures }): ReactElement {
  const t = useT();
  const nav = useNav();
  const { route, icon, tone } = LOOKS[tax];
  const { amount, caption } = summaryOf(tax, figures, t);
  const isOtherEntitys = (tax === 'cit' || tax === 'pit') && tax !== figures.incomeTax;
  const pills = isOtherEntitys ? [] : pillsOf(tax, figures, t);
  return (
    <Card
      fill
      title={t(`tax.short.${tax}`)}
      subtitle={t(`tax.names.${tax}`)}
      icon={icon}
      tone={tone}
      gap="md"
      testID={`tax-${tax}`}
      onPress={() => nav.navigate(route)}
    >
      <Stack gap="xs">
        {amount === undefined ? (
          <Text variant="title" tone="muted">
            {t('tax.notApplicable')}
          </Text>
        ) : (
          <Amount value={amount} variant="title" />
        )}
        <Text variant="small">{caption}</Text>
      </Stack>
      {pills.length > 0 && (
        <Row wrap gap="xs">
          {pills.map((pill) => (
            <Pill key={pill.label} {...pill} />
          ))}
        </Row>
      )}
    </Card>
  );
}
