import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  type Column,
  DataTable,
  EstimateNote,
  FigureRow,
  Notice,
  Section,
  Stack,
  Text,
} from '../../components';
import { useT } from '../../i18n/useT';
import {
  isFigure,
  type Report,
  rowCountOf,
  type ShownRow,
  shownTable,
  type Table,
} from '../../services/reports/model';
import { space, useViewport } from '../../theme';

/** Rough widths in px, for sizing a column to its longest cell. */
const LETTER = 8.5;
const PADDING = 18;
const WIDEST_TEXT = 144;
const LONGEST_CELL = 160;

const FIGURE_KINDS = { detail: 'plain', subtotal: 'strong', total: 'total' } as const;

/** A label and a figure to each row, which needs no sideways scrolling on a phone. */
function Statement({ rows }: { rows: readonly ShownRow[] }): ReactElement {
  return (
    <Card gap="none">
      {rows.map(({ texts: [label = '', ...rest], style }, index) =>
        style === 'heading' ? (
          <Text key={index} variant="overline" tone="primary" level={3} style={index > 0 && styles.heading}>
            {label}
          </Text>
        ) : (
          <View key={index} style={style === 'detail' && styles.detail}>
            <FigureRow
              label={label}
              text={rest.at(-1)}
              kind={style && FIGURE_KINDS[style]}
              tone={style === 'detail' ? 'muted' : undefined}
            />
          </View>
        ),
      )}
    </Card>
  );
}

function TablePreview({ table }: { table: Table }): ReactElement {
  const t = useT();
  const { fontScale } = useViewport();
  const [room, setRoom] = useState(Infinity);
  const { columns, rows } = useMemo(() => {
    const shown = shownTable(table);
    const sized = shown.columns.map(({ heading, kind }, index): Column<ShownRow> => {
      const text = ({ texts }: ShownRow): string => {
        const whole = texts[index] ?? '';
        return whole.length > LONGEST_CELL ? `${whole.slice(0, LONGEST_CELL)}…` : whole;
      };
      const longest = Math.max(
        ...[...heading.split(' '), ...shown.rows.map(text)].map(({ length }) => length),
      );
      const width = longest * LETTER + PADDING;
      return isFigure(kind)
        ? { title: heading, text, width, align: 'right' }
        : { title: heading, text, width: Math.min(width, WIDEST_TEXT) };
    });
    return { columns: sized, rows: shown.rows };
  }, [table]);

  if (rows.length === 0) return <Notice text={t('reports.page.noRows')} />;
  if (table.statement) return <Statement rows={rows} />;
  const [shown, all] = [table.rows.length, rowCountOf(table)];
  const overflows = columns.reduce((sum, { width = 0 }) => sum + width, 0) * fontScale > room;
  return (
    <Stack gap="sm" onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      {overflows && <Text variant="small">{t('reports.screen.scrollHint')}</Text>}
      <DataTable
        label={table.title}
        columns={columns}
        rows={rows}
        isStrong={({ style }) => style !== undefined && style !== 'detail'}
      />
      {shown < all && <Text variant="small">{t('reports.screen.firstRows', { shown, all })}</Text>}
    </Stack>
  );
}

/** A report as its PDF will read, with only the first rows of a long list. */
export function ReportPreview({ report }: { report: Report }): ReactElement {
  const t = useT();
  const { issuer, period, ruleVersion: version, stamp, facts = [] } = report;
  return (
    <Stack gap="lg" testID="report-preview">
      <Card gap="xs">
        <Text variant="heading">{issuer.name}</Text>
        {issuer.taxId ? (
          <Text variant="small">{t('reports.page.taxId', { taxId: issuer.taxId })}</Text>
        ) : null}
        <Text variant="small">{t('reports.page.periodAndRules', { period, version })}</Text>
        {facts.map(([label, value]) => (
          <Text key={label} variant="small">
            {t('reports.screen.fact', { label, value })}
          </Text>
        ))}
      </Card>
      {stamp ? <Notice tone="warning" title={stamp} /> : null}
      {report.warnings.map((warning) => (
        <Notice key={warning} tone="warning" text={warning} />
      ))}
      {report.tables.map((table) => (
        <Section key={table.title} title={table.title}>
          <TablePreview table={table} />
        </Section>
      ))}
      {report.footnotes.map((note) => (
        <Text key={note} variant="small">
          {note}
        </Text>
      ))}
      <EstimateNote />
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.xl },
  detail: { paddingLeft: space.lg },
});
