import type { ReactElement, ReactNode } from 'react';
import { Card, Columns, FigureRow, Section, useNav } from '../../../components';
import type { LayoutRow, LayoutSection } from '../../../domain/tax/layouts';
import { lineLabel } from '../../../domain/tax/lines';
import { useT } from '../../../i18n/useT';

const KINDS = {
  item: 'plain',
  detail: 'detail',
  memo: 'detail',
  subtotal: 'strong',
  total: 'total',
} as const;

/** A line of a computation. Pressing it shows how it was reached. */
export function LineRow({ row, note }: { row: LayoutRow; note?: string }): ReactElement {
  const t = useT();
  const nav = useNav();
  const { line, amount, weight } = row;
  return (
    <FigureRow
      label={lineLabel(line, t)}
      amount={amount}
      note={note}
      kind={KINDS[weight]}
      testID={line.id}
      onPress={() => nav.push('Explain', { line: line.id })}
    />
  );
}

export function LineCard({
  section,
  children,
}: {
  section: LayoutSection;
  children?: ReactNode;
}): ReactElement {
  const t = useT();
  return (
    <Card title={t(section.title, section.values)} gap="none">
      {section.rows.map((row) => (
        <LineRow key={row.line.id} row={row} />
      ))}
      {children}
    </Card>
  );
}

/** The tables of what is brought forward, arises, is used and is carried. */
export function Movements({ sections }: { sections: readonly LayoutSection[] }): ReactElement {
  const t = useT();
  return (
    <Section title={t('tax.carried')}>
      <Columns min={400}>
        {sections.map((section) => (
          <LineCard key={section.title} section={section} />
        ))}
      </Columns>
    </Section>
  );
}
