import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Dialog, ListRow } from '../../components';
import { useAction, useBooks } from '../../contexts';
import { useT } from '../../i18n/useT';
import {
  EXPORT_FORMATS,
  type ExportFormat,
  MOST_PDF_ROWS,
  REPORTS,
  type ReportRequest,
} from '../../services/reports/catalogue';
import { useExport } from './useExport';

/** Asks for a format, and exports the whole report in it. */
export function ExportButton({ request }: { request: ReportRequest }): ReactElement {
  const t = useT();
  const books = useBooks();
  const exportFile = useExport();
  const [asking, setAsking] = useState(false);
  const [busy, setBusy] = useState(false);
  const exportAs = useAction(async (format: ExportFormat) => {
    setAsking(false);
    setBusy(true);
    await exportFile((reports, printing) => reports.reportFile(books, request, format, printing)).finally(
      () => setBusy(false),
    );
  });

  return (
    <>
      <Button
        icon="download"
        label={t('reports.screen.export')}
        busy={busy}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog title={t('reports.screen.exportAs')} onClose={() => setAsking(false)} list>
          <View>
            {(REPORTS[request.report].formats ?? EXPORT_FORMATS).map((format) => (
              <ListRow
                key={format}
                icon={format === 'pdf' ? 'file-text' : 'grid'}
                title={t(`reports.format.${format}.name`)}
                subtitle={t(`reports.format.${format}.hint`, { most: MOST_PDF_ROWS })}
                chevron={false}
                onPress={() => void exportAs(format)}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
