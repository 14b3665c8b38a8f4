import { Refusal } from '../../types/message';
import type { PdfMaker } from './types';

export const pdf: PdfMaker = {
  async make(printout) {
    try {
      // pdfmake is large, and most visits print nothing.
      const { drawPdf } = await import('./pdfInBrowser');
      return await drawPdf(printout);
    } catch (cause) {
      throw new Refusal('reports.fault.pdf', {}, { cause });
    }
  },
};
