import type { PrintedBlock, PrintedText, Printout } from '../paper/printout';
import { escapeMarkup } from './shared';

/** Inter's two weights as base64, because a phone's printer reads no file and no network. */
export interface InlineFonts {
  regular: string;
  bold: string;
}

/** A page as tall as its paper spills by a rounding error and prints a blank one. This much is empty margin. */
const FOOT_SPARE = 20;

const points = (value: number): string => `${Math.round(value * 100) / 100}pt`;

const placed = ({ left, top, width }: PrintedBlock | PrintedText): string =>
  `left:${points(left)};top:${points(top)};width:${points(width)}`;

// A border, since a printer may leave backgrounds out. It is scaled down, since none is drawn under a pixel thick.
const blockHtml = (block: PrintedBlock): string =>
  `<div style="${placed(block)};border-top:3pt solid ${block.ink};transform:scaleY(${(block.height / 3).toFixed(3)})"></div>`;

function textHtml(text: PrintedText): string {
  const classes = `${text.bold ? 'bold ' : ''}${text.figures ? 'figures' : ''}`;
  const style = `${placed(text)};font-size:${points(text.size)};color:${text.ink ?? 'black'}`;
  return `<p class="${classes}" style="${style}">${escapeMarkup(text.text)}</p>`;
}

const fontFace = (weight: number, base64: string): string =>
  `@font-face { font-family: Inter; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`;

/** The page that expo-print turns into a PDF on a phone. */
export function writeHtml({ title, width, height, pages }: Printout, fonts: InlineFonts): string {
  const sections = pages.map(
    ({ blocks, texts }) =>
      `<section>${blocks.map(blockHtml).join('')}${texts.map(textHtml).join('\n')}</section>`,
  );
  return `<!DOCTYPE html>
<html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:">
<title>${escapeMarkup(title)}</title>
<style>
${fontFace(400, fonts.regular)}
${fontFace(700, fonts.bold)}
@page { size: ${points(width)} ${points(height)}; margin: 0; }
body { margin: 0; font-family: Inter, sans-serif; text-rendering: geometricPrecision; -webkit-text-size-adjust: none; }
section { position: relative; overflow: hidden; width: ${points(width)}; height: ${points(height - FOOT_SPARE)}; }
section + section { page-break-before: always; }
section > * { position: absolute; margin: 0; white-space: pre; transform-origin: top; }
.bold { font-weight: 700; }
.figures { text-align: right; font-variant-numeric: tabular-nums; }
</style></head><body>${sections.join('\n')}</body></html>`;
}
