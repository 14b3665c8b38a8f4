import { type ReactElement, useState } from 'react';
import {
  Button,
  Card,
  EmptyState,
  EstimateNote,
  Fold,
  HeadlineCard,
  IconButton,
  Notice,
  type PillProps,
  QueryView,
  Screen,
  SectionLabel,
  Segmented,
  StatCard,
  StatRow,
  Text,
  useNav,
  YearSwitcher,
} from '../../../components';
import { useActiveYear, useBooks, useBooksQuery } from '../../../contexts';
import { movementLayouts, whtLayout } from '../../../domain/tax/layouts';
import { lineMonth, lineOf, notesOn } from '../../../domain/tax/lines';
import { useT } from '../../../i18n/useT';
import type { LineRecord } from '../../../services/books/lineRecords';
import { loadAwaitedNotes, setWhtNoteReceived } from '../../../services/books/whtCredits';
import type { EntrySlice, YearFigures } from '../../../types/yearFigures';
import { monthOf, monthText } from '../../../utils/dates';
import { Basis } from '../parts/Basis';
import { LineRow, MovementCard } from '../parts/LineCard';
import { Notes, splitNotes } from '../parts/Notes';
import { PagedList } from '../parts/PagedList';
import { RecordRow, useLineRecords } from '../parts/RecordRow';
import { useYearFigures } from '../parts/useYearFigures';

const MEASURES = { suffered: 'whtSuffered', federal: 'whtFederal', state: 'whtState' } as const;
type Register = keyof typeof MEASURES;

function WhtRow({ record, register }: { record: LineRecord; register: Register }): ReactElement {
  const t = useT();
  const books = useBooks();
  const { entry, party } = record;
  const detail = t('tax.wht.rateOn', { rate: entry.whtRate, amount: entry.amount });
  if (register !== 'suffered') {
    const pills: (PillProps | false)[] = [
      !party?.taxId && { label: t('tax.wht.noTaxId'), tone: 'warning' },
      register === 'state' &&
        (party?.state ? { label: party.state } : { label: t('tax.wht.noState'), tone: 'warning' }),
    ];
    return <RecordRow record={record} detail={detail} pills={pills.filter((pill) => pill !== false)} />;
  }
  const received = entry.whtNoteReceived;
  return (
    <RecordRow
      record={record}
      detail={detail}
      pills={[
        received
          ? { label: t('tax.wht.noteReceived'), tone: 'success' }
          : { label: t('tax.wht.noteAwaited'), tone: 'warning' },
      ]}
      trailing={
        <IconButton
          icon={received ? 'check-square' : 'square'}
          tone={received ? 'success' : 'muted'}
          label={t(received ? 'tax.wht.markAwaited' : 'tax.wht.markReceived', { amount: record.amount })}
          onPress={() => setWhtNoteReceived(books, entry.id, !received)}
        />
      }
    />
  );
}

function AwaitedNotes({ slice }: { slice: EntrySlice }): ReactElement {
  const t = useT();
  const query = useBooksQuery([slice], (books) => loadAwaitedNotes(books, slice));
  return (
    <QueryView query={query}>
      {(awaited) => awaited.count > 0 && <Notice tone="warning" text={t('tax.wht.awaited', awaited)} />}
    </QueryView>
  );
}

function Totals({ figures }: { figures: YearFigures }): ReactElement {
  const t = useT();
  const nav = useNav();
  const [deducted, suffered] = [`wht/${figures.yearId}/deducted`, `wht/${figures.yearId}/suffered`];
  return (
    <>
      <StatRow>
        <HeadlineCard
          icon="scissors"
          label={t('lines.wht.deducted.label')}
          amount={lineOf(figures, deducted).amount}
          caption={t('tax.wht.debt')}
          testID="headline"
          onPress={() => nav.push('Explain', { line: deducted })}
        />
        <StatCard
          label={t('lines.wht.suffered.label')}
          amount={lineOf(figures, suffered).amount}
          caption={t('tax.wht.credit')}
          testID="wht-credit"
          onPress={() => nav.push('Explain', { line: suffered })}
        />
      </StatRow>
      <EstimateNote />
      <Notes yearId={figures.yearId} notes={splitNotes(notesOn(figures, 'wht')).before} />
    </>
  );
}

function ByMonth({ figures, register }: { figures: YearFigures; register: Register }): ReactElement {
  const t = useT();
  const { title, rows } = whtLayout(figures, register);
  return (
    <Fold title={t(title)} summary={t('tax.wht.byMonthHint')}>
      <Card gap="none">
        {rows.map((row) => (
          <LineRow
            key={row.line.id}
            row={row}
            label={row.weight === 'item' ? monthText(lineMonth(row.line) ?? '') : undefined}
          />
        ))}
      </Card>
      {register === 'suffered' && (
        <>
          <MovementCard section={movementLayouts(figures).whtCredit} />
          <Notes yearId={figures.yearId} notes={splitNotes(notesOn(figures, 'wht')).after} />
        </>
      )}
      <Basis figures={figures} />
    </Fold>
  );
}

/** Credits, and deductions owed to each authority, as separate registers. */
export function WhtScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const year = useActiveYear();
  const [register, setRegister] = useState<Register>('suffered');
  const query = useYearFigures(year.id);
  const slice: EntrySlice = {
    measure: MEASURES[register],
    from: monthOf(year.startDate),
    to: monthOf(year.endDate),
  };
  const options = (Object.keys(MEASURES) as Register[]).map((value) => ({
    value,
    label: t(`tax.wht.registers.${value}`),
  }));
  const exportRegister = (): void =>
    nav.navigate('Report', {
      period: year.id,
      ...(register === 'suffered'
        ? { report: 'wht-credits' }
        : { report: 'wht-schedule', authority: register }),
    });
  return (
    <Screen
      scroll={false}
      subtitle={query.data && t('tax.ruleSet', { version: query.data.ruleVersion })}
      actions={<YearSwitcher />}
    >
      <PagedList
        pages={useLineRecords(slice)}
        keyOf={({ entry }) => entry.id}
        row={(record) => <WhtRow record={record} register={register} />}
        head={
          <QueryView query={query}>
            {(figures) => (
              <>
                <Totals figures={figures} />
                <Segmented
                  label={t('tax.wht.register')}
                  options={options}
                  value={register}
                  onChange={setRegister}
                />
                <Text variant="small">{t(`lines.wht.${register}.how`)}</Text>
                {register === 'suffered' && <AwaitedNotes slice={slice} />}
                <ByMonth figures={figures} register={register} />
                <SectionLabel
                  action={
                    <Button kind="text" icon="download" label={t('tax.export')} onPress={exportRegister} />
                  }
                >
                  {t('tax.wht.entries')}
                </SectionLabel>
              </>
            )}
          </QueryView>
        }
        empty={<EmptyState icon="scissors" title={t('tax.wht.none')} text={t('tax.wht.noneText')} />}
      />
    </Screen>
  );
}
