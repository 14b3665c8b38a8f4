import { useState, type ReactElement } from 'react';
import { Columns, EmptyState, QueryView, Screen, type ScreenProps } from '../../components';
import { useActiveYear, useBooksQuery, useProfile } from '../../contexts';
import { useT } from '../../i18n/useT';
import { loadRuns } from '../../services/books/payrollRuns';
import {
  PREVIEW_ROWS,
  REPORTS,
  type ReportId,
  type ReportRequest,
  reportsFor,
} from '../../services/reports/catalogue';
import { periodsFor } from '../../services/reports/periods';
import { Choice, NoRuns } from './choices';
import { ExportButton } from './ExportButton';
import { ReportPreview } from './ReportPreview';
import { loadReports } from './useExport';

const EVERY_AUTHORITY = '';
/** These are mostly labels with figures, which are hard to follow across a wide page. */
const NARROW: readonly ReportId[] = ['company-tax', 'personal-tax', 'profit-and-loss', 'cash-flow'];

function OneReport({ report, ...start }: ScreenProps<'Report'>['route']['params']): ReactElement {
  const t = useT();
  const profile = useProfile();
  const activeYear = useActiveYear();
  const [chosen, setChosen] = useState(start);
  const runs = useBooksQuery([], loadRuns);

  const periods = periodsFor(REPORTS[report].period, profile, runs.data ?? [], t);
  const offered = (wanted?: string): string | undefined =>
    periods.find(({ value }) => value === wanted)?.value;
  const period = offered(chosen.period) ?? offered(activeYear.id) ?? periods[0]?.value;
  const request: ReportRequest | null =
    period === undefined ? null : { report, period, authority: chosen.authority || undefined };

  const title = t(`reports.name.${report}`);
  const preview = useBooksQuery([request], async (books) =>
    request ? (await loadReports()).buildReport(books, request, t, PREVIEW_ROWS) : null,
  );
  if (!request) {
    return (
      <Screen title={title}>
        <QueryView query={runs}>{() => <NoRuns />}</QueryView>
      </Screen>
    );
  }

  const authorities = preview.data?.authorities ?? [];
  return (
    <Screen
      title={title}
      width={NARROW.includes(report) ? 'form' : 'page'}
      footer={<ExportButton request={request} />}
    >
      <Columns min={240}>
        <Choice
          label={t('reports.column.period')}
          options={periods}
          value={request.period}
          onChange={(value) => setChosen({ ...chosen, period: value })}
        />
        {authorities.length > 0 && (
          <Choice
            label={t('reports.column.owedTo')}
            options={[{ value: EVERY_AUTHORITY, label: t('common.all') }, ...authorities]}
            value={request.authority ?? EVERY_AUTHORITY}
            onChange={(value) => setChosen({ ...chosen, authority: value })}
          />
        )}
      </Columns>
      <QueryView query={preview}>{(built) => built && <ReportPreview report={built} />}</QueryView>
    </Screen>
  );
}

export function ReportScreen({ route: { params } }: ScreenProps<'Report'>): ReactElement {
  const t = useT();
  // The name may come from a browser's address bar.
  if (reportsFor(useProfile()).includes(params.report))
    return <OneReport key={JSON.stringify(params)} {...params} />;
  return (
    <Screen>
      <EmptyState
        icon="file-text"
        title={t('reports.screen.noSuchReport')}
        text={t('reports.screen.noSuchReportText')}
      />
    </Screen>
  );
}
