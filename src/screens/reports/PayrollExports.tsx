import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Button, Card, ListRow, Progress, Stack, useNav } from '../../components';
import { useBooks } from '../../contexts';
import { useT } from '../../i18n/useT';
import { Declined } from '../../services/books/books';
import { REPORTS, type ReportId } from '../../services/reports/catalogue';
import type { Month } from '../../utils/dates';
import { useExport } from './useExport';

/** Exports one employee's slip as a PDF. */
export function SlipButton({ month, employeeId }: { month: Month; employeeId: string }): ReactElement {
  const t = useT();
  const books = useBooks();
  const exportFile = useExport();
  return (
    <Button
      icon="download"
      label={t('reports.slip.exportOne')}
      onPress={() => exportFile((reports, printing) => reports.slipFile(books, month, employeeId, printing))}
    />
  );
}

/** Exports a ZIP with a slip for each employee. Cancelling, or leaving the screen, stops it. */
export function AllSlipsButton({ month }: { month: Month }): ReactElement {
  const t = useT();
  const books = useBooks();
  const exportFile = useExport();
  const [progress, setProgress] = useState<{ done: number; total: number } | null>(null);
  const stopped = useRef(false);
  const stop = (): void => void (stopped.current = true);
  useEffect(() => stop, []);

  function onProgress(done: number, total: number): void {
    if (stopped.current) throw new Declined();
    setProgress({ done, total });
  }
  function exportAll(): Promise<void> {
    stopped.current = false;
    return exportFile((reports, printing) =>
      reports.allSlipsFile(books, month, { ...printing, onProgress }).finally(() => setProgress(null)),
    );
  }

  return (
    <Stack>
      <Button kind="secondary" icon="archive" label={t('reports.slip.exportAll')} onPress={exportAll} />
      {progress && (
        <Progress
          label={t('reports.slip.progress', progress)}
          fraction={progress.done / progress.total}
          onCancel={stop}
        />
      )}
    </Stack>
  );
}

/** Everything that can be exported from one run. */
export function RunExports({ month }: { month: Month }): ReactElement {
  const t = useT();
  const nav = useNav();
  const lists = (Object.keys(REPORTS) as ReportId[]).filter((report) => REPORTS[report].period === 'run');
  return (
    <Stack>
      <Card title={t('reports.slip.name')} subtitle={t('reports.slip.zipHint')}>
        <AllSlipsButton month={month} />
      </Card>
      <Card list title={t('reports.screen.runLists')}>
        {lists.map((report) => (
          <ListRow
            key={report}
            title={t(`reports.name.${report}`)}
            onPress={() => nav.navigate('Report', { report, period: month })}
          />
        ))}
      </Card>
    </Stack>
  );
}
