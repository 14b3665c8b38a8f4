import type { ReactElement, ReactNode } from 'react';
import {
  Button,
  Card,
  EstimateNote,
  FigureRow,
  HeadlineCard,
  ListRow,
  QueryView,
  Screen,
  type ScreenProps,
  Section,
  SectionLabel,
  Stack,
  Text,
  useNav,
  type Nav,
} from '../../components';
import { useBooksQuery } from '../../contexts';
import { lineExplanation, lineLabel, lineLaw, lineMonth, lineSource } from '../../domain/tax/lines';
import { useT } from '../../i18n/useT';
import { type ExplainedLine, loadExplainedLine } from '../../services/books/lineRecords';
import { loadLineSlips } from '../../services/books/lineSlips';
import type { Translate } from '../../types/message';
import type { EntrySlice, Line } from '../../types/yearFigures';
import { monthText } from '../../utils/dates';
import { Paged } from '../ledger/import/Paged';
import { LineRow } from './parts/LineCard';
import { PagedList } from './parts/PagedList';
import { RecordRow, useLineRecords } from './parts/RecordRow';

const FIRST_TERMS = 50;

type Source = NonNullable<Line['record']>;

const OPENERS: Record<Exclude<Source['type'], 'adjustment'>, (nav: Nav, id: string) => void> = {
  transaction: (nav, id) => nav.push('Entry', { id }),
  asset: (nav, id) => nav.push('Asset', { id }),
  run: (nav, month) => nav.push('PayrollRun', { month }),
  item: (nav) => nav.push('Inventory'),
  opening: (nav) => nav.push('OpeningBalances'),
  personal: (nav, year) => nav.push('Personal', { year }),
  yearSize: (nav) => nav.push('Years'),
};

/** The asset and the month that a line is about, where neither its label nor the line that lists it says so. */
function subjectOf(line: Line, t: Translate, listedIn?: Line): string[] {
  const label = lineLabel(line, t);
  const partsOf = (each: Line): (string | undefined)[] => {
    const month = lineMonth(each);
    return [each.values?.name, month && monthText(month)];
  };
  const known = listedIn ? partsOf(listedIn) : [];
  return partsOf(line).flatMap((part) =>
    part && !label.includes(part) && !known.includes(part) ? part : [],
  );
}

function Head({
  explained: { line, yearLabel, ruleVersion },
  children,
}: {
  explained: ExplainedLine;
  children?: ReactNode;
}): ReactElement {
  const t = useT();
  const nav = useNav();
  const record = lineSource(line);
  // An accountant's own adjustment is edited on the computation that shows it.
  const source = record?.type === 'adjustment' ? undefined : record?.type;
  const section = lineLaw(line);
  const about = [...subjectOf(line, t), ...(lineMonth(line) ? [] : [yearLabel])];
  return (
    <>
      <HeadlineCard
        label={lineLabel(line, t)}
        amount={line.amount}
        caption={[...about, t('tax.ruleSet', { version: ruleVersion })].join(' · ')}
        testID="explained"
      />
      <Card gap="sm">
        <Text>{lineExplanation(line, t)}</Text>
        {section !== '' && <Text variant="small">{t('tax.explain.law', { section })}</Text>}
        {source && (
          <Button
            kind="secondary"
            label={t(`tax.explain.open.${source}`)}
            onPress={() => OPENERS[source](nav, record?.id ?? '')}
          />
        )}
      </Card>
      {children}
    </>
  );
}

function FromLines({ explained }: { explained: ExplainedLine }): ReactElement {
  const t = useT();
  const { line, terms } = explained;
  const noteOn = (term: (typeof terms)[number]): string | undefined =>
    [...subjectOf(term.line, t, line), lineMonth(term.line) ? undefined : term.otherYear]
      .filter(Boolean)
      .join(' · ') || undefined;
  return (
    <Screen width="form">
      <Head explained={explained} />
      {terms.length > 0 && (
        <Section title={t(line.sum ? 'tax.explain.madeUpOf' : 'tax.explain.workedFrom')}>
          <Card gap="none">
            <Paged items={terms} first={FIRST_TERMS}>
              {(shown) => (
                <Stack gap="none">
                  {shown.map((term) => (
                    <LineRow key={term.line.id} row={{ ...term, weight: 'item' }} note={noteOn(term)} />
                  ))}
                </Stack>
              )}
            </Paged>
            {line.sum && <FigureRow kind="total" label={t('common.total')} amount={line.amount} />}
          </Card>
        </Section>
      )}
      {line.sum && terms.length === 0 && <Text variant="small">{t('tax.explain.nothing')}</Text>}
      <EstimateNote />
    </Screen>
  );
}

function FromEntries({ explained, slice }: { explained: ExplainedLine; slice: EntrySlice }): ReactElement {
  const t = useT();
  return (
    <Screen width="form" scroll={false}>
      <PagedList
        pages={useLineRecords(slice)}
        keyOf={({ entry }) => entry.id}
        row={(record) => <RecordRow record={record} />}
        head={
          <Head explained={explained}>
            <EstimateNote />
            <SectionLabel>{t('tax.explain.entries')}</SectionLabel>
          </Head>
        }
        empty={<Text variant="small">{t('tax.explain.nothing')}</Text>}
      />
    </Screen>
  );
}

function FromSlips({ explained, month }: { explained: ExplainedLine; month: string }): ReactElement {
  const t = useT();
  const nav = useNav();
  const slips = useBooksQuery([explained.line.id], (books) => loadLineSlips(books, explained.line));
  return (
    <Screen width="form" scroll={false}>
      <PagedList
        pages={slips}
        keyOf={({ slip }) => slip.id}
        row={({ slip, amount }) => (
          <ListRow
            card
            title={slip.employee.name}
            subtitle={slip.employee.staffId}
            amount={amount}
            onPress={() => nav.push('Payslip', { month, employeeId: slip.employeeId })}
          />
        )}
        head={
          <Head explained={explained}>
            <EstimateNote />
            <SectionLabel>{t('tax.explain.slips')}</SectionLabel>
          </Head>
        }
        empty={<Text variant="small">{t('tax.explain.nothing')}</Text>}
      />
    </Screen>
  );
}

/** Any line: how it was reached, where the law says so, and the lines or records behind it. */
export function ExplainScreen({ route }: ScreenProps<'Explain'>): ReactElement {
  const id = route.params.line;
  const query = useBooksQuery([id], (books) => loadExplainedLine(books, id));
  const explained = query.error ? undefined : query.data;
  if (!explained) {
    return (
      <Screen width="form">
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  const { entries, record } = explained.line;
  if (entries) return <FromEntries explained={explained} slice={entries} />;
  return record?.type === 'run' ? (
    <FromSlips explained={explained} month={record.id} />
  ) : (
    <FromLines explained={explained} />
  );
}
