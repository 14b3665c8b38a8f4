import type { ReactElement, ReactNode } from 'react';
import { Card, Columns, FigureRow, Section, Stack, useNav } from '../../../components';
import type { LayoutRow, LayoutSection } from '../../../domain/tax/layouts';
import { lineLabel, rateCharged } from '../../../domain/tax/lines';
import { useT } from '../../../i18n/useT';
import { space } from '../../../theme';
import { money } from '../../../utils/money';

const KINDS = {
  item: 'plain',
  detail: 'detail',
  memo: 'detail',
  subtotal: 'strong',
  total: 'total',
} as const;

/** A line of a computation. Pressing it shows how it was reached. */
export function LineRow({
  row,
  label,
  note,
}: {
  row: LayoutRow;
  label?: string;
  note?: string;
}): ReactElement {
  const t = useT();
  const nav = useNav();
  const { line, amount, weight, shortLabel } = row;
  const rate = rateCharged(line);
  return (
    <FigureRow
      label={label ?? (shortLabel ? t(shortLabel) : lineLabel(line, t))}
      amount={amount}
      note={note ?? (rate && t('tax.atRate', { rate }))}
      kind={KINDS[weight]}
      testID={line.id}
      onPress={() => nav.push('Explain', { line: line.id })}
    />
  );
}

interface LineCardProps {
  section: LayoutSection;
  subtitle?: string;
  children?: ReactNode;
}

export function LineCard({ section, subtitle, children }: LineCardProps): ReactElement {
  const t = useT();
  return (
    <Card title={t(section.title, section.values)} subtitle={subtitle} gap="none">
      <Stack gap="none" style={{ marginTop: subtitle ? space.sm : space.xs }}>
        {section.rows.map((row) => (
          <LineRow key={row.line.id} row={row} />
        ))}
      </Stack>
      {children}
    </Card>
  );
}

const isIdle = ({ rows }: LayoutSection): boolean => rows.every(({ amount }) => money(amount).isZero());

/** What is brought forward, arises, is used and is carried. A balance with nothing in it takes one line. */
export function MovementCard({ section }: { section: LayoutSection }): ReactElement {
  const t = useT();
  return isIdle(section) ? (
    <Card title={t(section.title)} subtitle={t('tax.movement.none')} />
  ) : (
    <LineCard section={section} />
  );
}

export function Movements({ sections }: { sections: readonly LayoutSection[] }): ReactElement {
  const t = useT();
  const idleLast = [...sections.filter((section) => !isIdle(section)), ...sections.filter(isIdle)];
  return (
    <Section title={t('tax.carried')}>
      <Columns min={400}>
        {idleLast.map((section) => (
          <MovementCard key={section.title} section={section} />
        ))}
      </Columns>
    </Section>
  );
}
