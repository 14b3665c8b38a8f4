import { useBooks, useDevice, useToast } from '../../contexts';
import { inEnglish } from '../../i18n';
import { useT } from '../../i18n/useT';
import { countMilestone } from '../../services/books/milestones';
import type { OutgoingFile } from '../../services/device/types';
import type * as Reports from '../../services/reports';

type ReportServices = typeof Reports;

export const loadReports = (): Promise<ReportServices> => import('../../services/reports');

type MakeFile = (reports: ReportServices, printing: Reports.Printing) => Promise<OutgoingFile>;

/** Makes a file, in English whatever the screens show, and hands it to the share sheet or the browser. */
export function useExport(): (make: MakeFile) => Promise<void> {
  const t = useT();
  const books = useBooks();
  const device = useDevice();
  const toast = useToast();
  return async (make) => {
    const file = await make(await loadReports(), { pdf: device.pdf, t: inEnglish });
    // A share sheet reports a cancel as it does a share, so nothing is claimed for it.
    if ((await device.files.handOver(file)) === 'downloaded')
      toast(t('reports.screen.downloading', { name: file.name }));
    void countMilestone(books, device);
  };
}
