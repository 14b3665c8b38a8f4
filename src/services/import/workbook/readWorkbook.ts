import { decode } from 'saxen';
import type { Sheet } from '../../../domain/import/cells';
import { Refusal } from '../../../types/message';
import { MOST_CELLS } from '../limits';
import { Cancelled, type Pace, partOf } from '../pacing';
import { type Shared, sheetRows } from './sheetRows';
import { type Parts, unpack } from './unpack';
import { type Attributes, cellText, localName, walkXml } from './xml';

const DAYS_FROM_1900_TO_1904 = 1462;
/** The built-in number formats that show a date or a time. */
const DATE_FORMAT_ID = /^(1[4-9]|2[0-27-9]|3[0-6]|4[5-7]|5[0-8])$/;

type Element = Attributes & { tag: string };

/** The elements of a small part, in order, with their attributes. */
async function elementsOf(part: Uint8Array | undefined, pace: Pace): Promise<Element[]> {
  const elements: Element[] = [];
  const open = (tag: string, attributes: () => Attributes): void => {
    const own = Object.entries(attributes()).map(([name, value = '']) => [localName(name), decode(value)]);
    elements.push({ ...Object.fromEntries(own), tag });
  };
  await walkXml(part, { open }, pace);
  return elements;
}

/** Quoted words, colours and escaped letters aside, only a date's format has `d`, `m`, `y`, `h` or `s` and no digit. */
function showsDate(format: string): boolean {
  const code = format.replace(/"[^"]*"|\[[^\]]*\]|[\\_*].|s\.0+/gi, '');
  return /[dmyhs]/i.test(code) && !/[0#?]/.test(code);
}

function dateStylesIn(styles: readonly Element[]): Set<string> {
  const start = styles.findIndex(({ tag }) => tag === 'cellXfs');
  const formats = new Map(
    styles
      .slice(0, start)
      .map(({ tag, numFmtId, formatCode }) => [tag === 'numFmt' ? numFmtId : '', formatCode]),
  );
  const ofCells = styles.slice(start).filter(({ tag }) => tag === 'xf');
  return new Set(
    ofCells.flatMap(({ numFmtId = '0' }, index) => {
      const format = formats.get(numFmtId);
      return (format === undefined ? DATE_FORMAT_ID.test(numFmtId) : showsDate(format))
        ? [String(index)]
        : [];
    }),
  );
}

async function sheetsIn(parts: Parts, pace: Pace): Promise<Sheet[]> {
  const elements = (part?: Uint8Array): Promise<Element[]> => elementsOf(part, partOf(pace, 0, 0));
  const workbook = await elements(parts['xl/workbook.xml']);
  const links = await elements(parts['xl/_rels/workbook.xml.rels']);
  const partAt = (link?: Element): Uint8Array | undefined =>
    parts[`xl/${link?.Target?.replace(/^\/xl\//, '')}`];
  const common = (name: string): Uint8Array | undefined =>
    partAt(links.find(({ Type }) => Type?.endsWith(`/${name}`))) ?? parts[`xl/${name}.xml`];

  const strings: string[] = [];
  const close = (name: string, text: string): void => void (name === 'si' && strings.push(cellText(text)));
  await walkXml(common('sharedStrings'), { open: () => undefined, close }, partOf(pace, 0, 0.2));
  const shared: Shared = {
    strings,
    dateStyles: dateStylesIn(await elements(common('styles'))),
    epochShift: workbook.some(({ date1904 }) => date1904 === '1' || date1904 === 'true')
      ? DAYS_FROM_1900_TO_1904
      : 0,
  };

  const listed = workbook.filter(({ tag }) => tag === 'sheet');
  const sheets: Sheet[] = [];
  let cellsLeft = MOST_CELLS;
  for (const [index, { name = '', id }] of listed.entries()) {
    const part = partAt(links.find(({ Id }) => Id === id));
    // A sheet that is listed twice would be read, and counted, twice.
    if (!part || listed.findIndex((other) => other.id === id) < index)
      throw new Error(`The workbook lacks its sheet ${name}.`);
    const share = partOf(partOf(pace, 0.2, 1), index / listed.length, (index + 1) / listed.length);
    const rows = await sheetRows(part, shared, cellsLeft, share);
    cellsLeft -= rows.length * (rows[0]?.length ?? 0);
    sheets.push({ name, rows });
  }
  return sheets;
}

export async function readWorkbook(bytes: Uint8Array, pace: Pace): Promise<Sheet[]> {
  try {
    return await sheetsIn(await unpack(bytes, partOf(pace, 0, 0.3)), partOf(pace, 0.3, 1));
  } catch (cause) {
    if (cause instanceof Refusal || cause instanceof Cancelled) throw cause;
    throw new Refusal('importing.file.damaged', undefined, { cause });
  }
}
