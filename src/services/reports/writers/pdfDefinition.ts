import type { Content, ContentText, TDocumentDefinitions } from 'pdfmake/interfaces';
import type { PrintedPage, PrintedText, Printout } from '../paper/printout';

/**
 * Reading Inter's kerning and alternate letters is most of the cost of a PDF, and pages are measured without
 * them. pdfmake hands this to fontkit, which takes switches by name, though pdfmake's types list only additions.
 */
function fontFeatures({ text, figures = false }: PrintedText): ContentText['fontFeatures'] {
  const hasMarks = /\p{M}/u.test(text);
  const off = { kern: false, calt: false, frac: false, numr: false, dnom: false };
  const switches: object = { ...off, tnum: figures, ccmp: hasMarks, mark: hasMarks, mkmk: hasMarks };
  return switches as ContentText['fontFeatures'];
}

function textContent(printed: PrintedText): Content {
  const { text, left, top, width, size, bold, figures, ink } = printed;
  const lettered: ContentText = {
    text,
    fontSize: size,
    bold,
    color: ink,
    noWrap: true,
    fontFeatures: fontFeatures(printed),
  };
  const absolutePosition = { x: left, y: top };
  if (!figures) return { ...lettered, absolutePosition };
  // Only a column gives placed text a right edge of its own.
  return { absolutePosition, columns: [{ ...lettered, width, alignment: 'right' }] };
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
  // Lines are already broken, so pdfmake need not measure their spaces to trim them.
  defaultStyle: { font: 'Inter', preserveTrailingSpaces: true },
  content: pages.flatMap(pageContent),
});
