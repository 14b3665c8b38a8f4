import type { Content, ContentText, TDocumentDefinitions } from 'pdfmake/interfaces';
import type { PrintedPage, PrintedText, Printout } from '../paper/printout';

function textContent({ text, left, top, width, size, bold, figures, ink }: PrintedText): Content {
  const lettered: ContentText = { text, fontSize: size, bold, color: ink, noWrap: true };
  const absolutePosition = { x: left, y: top };
  if (!figures) return { ...lettered, absolutePosition };
  // Only a column gives placed text a right edge of its own.
  return { absolutePosition, columns: [{ ...lettered, width, alignment: 'right', fontFeatures: ['tnum'] }] };
}

const pageContent = ({ blocks, texts }: PrintedPage, index: number): Content[] => [
  { text: '', pageBreak: index > 0 ? 'before' : undefined },
  {
    absolutePosition: { x: 0, y: 0 },
    canvas: blocks.map(({ left, top, width, height, ink }) => ({
      type: 'rect',
      x: left,
      y: top,
      w: width,
      h: height,
      color: ink,
    })),
  },
  ...texts.map(textContent),
];

/** The document that pdfmake turns into a PDF in a browser. */
export const pdfDefinition = ({ title, width, height, pages }: Printout): TDocumentDefinitions => ({
  info: { title },
  language: 'en-NG',
  pageSize: { width, height },
  pageOrientation: width > height ? 'landscape' : 'portrait',
  pageMargins: 0,
  defaultStyle: { font: 'Inter' },
  content: pages.flatMap(pageContent),
});
