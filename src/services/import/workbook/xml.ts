import { decode, Parser } from 'saxen';
import type { Pace } from '../pacing';

export type Attributes = Record<string, string | undefined>;

export interface XmlReader {
  /** Attributes are read only when asked for, and their values keep their entities. */
  open(name: string, attributes: () => Attributes): void;
  /** `text` is all that `<v>` and `<t>` have held since the last `<c>` or `<si>` began. */
  close?(name: string, text: string): void;
}

const PIECE = 256 * 1024;

/** Some writers give every name a prefix, as in `x:row`. */
export const localName = (name: string): string => name.slice(name.indexOf(':') + 1);

/** Walks one part of a workbook a piece at a time, so that the screen can draw and the user can cancel. */
export async function walkXml(part: Uint8Array | undefined, reader: XmlReader, pace: Pace): Promise<void> {
  if (!part) return;
  const parser = new Parser();
  let [text, depth, isText, isPronunciation] = ['', 0, false, false];
  parser.on('openTag', (written, attributes) => {
    const name = localName(written);
    depth += 1;
    if (name === 'c' || name === 'si') text = '';
    else if (name === 'rPh') isPronunciation = true;
    isText = name === 'v' || (name === 't' && !isPronunciation);
    reader.open(name, attributes);
  });
  parser.on('text', (found) => void (isText && (text += decode(found))));
  parser.on('cdata', (found) => void (isText && (text += found)));
  parser.on('closeTag', (written) => {
    const name = localName(written);
    depth -= 1;
    isText = false;
    if (name === 'rPh') isPronunciation = false;
    reader.close?.(name, text);
  });

  const decoder = new TextDecoder();
  for (let at = 0; at < part.length; at += PIECE) {
    parser.write(decoder.decode(part.subarray(at, at + PIECE), { stream: true }));
    await pace(at / part.length);
  }
  parser.end();
  if (depth !== 0) throw new Error('A part of the workbook stops before its end.');
}

/** Text as a cell shows it. A workbook writes a character that XML cannot hold as `_x000D_`. */
export const cellText = (text: string): string =>
  (text.includes('_x')
    ? text.replace(/_x([\dA-Fa-f]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
    : text
  ).trim();
