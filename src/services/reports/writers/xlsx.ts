import { strToU8, Zip, ZipDeflate } from 'fflate';
import type { Translate } from '../../../types/message';
import { mainTableOf, type Report, type Table } from '../model';
import { columnOf, tableOf } from '../tables';
import { escapeMarkup, inBatches, joinBytes } from './shared';
import { type SharedTexts, SHEET_NAMESPACE, STYLES, textXml, writeSheet, XML_HEAD } from './xlsxSheet';

const PACKAGE = 'http://schemas.openxmlformats.org/package/2006';
const RELATION = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const SPREADSHEET = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
export const XLSX_TYPE = `${SPREADSHEET}.sheet`;

const LONGEST_SHEET_NAME = 31;

/** A sheet's name must be short, unlike any other, and free of a few signs. */
function sheetNames(titles: readonly string[]): string[] {
  const taken = new Set<string>();
  return titles.map((title, index) => {
    const plain = title.replace(/[\s\\/?*[\]:']+/g, ' ').trim();
    const short = plain.slice(0, LONGEST_SHEET_NAME).trim();
    const name = taken.has(short.toLowerCase())
      ? `${short.slice(0, LONGEST_SHEET_NAME - 4)} ${index + 1}`
      : short;
    taken.add(name.toLowerCase());
    return name;
  });
}

/** What a PDF prints around its tables. It has a sheet to itself, so that the others stay clean. */
function aboutTable(report: Report, moreNotes: readonly string[], t: Translate): Table {
  type Fact = readonly [string, string | null];
  const notes = [
    ...(report.stamp ? [report.stamp] : []),
    ...report.warnings,
    ...report.footnotes,
    ...moreNotes,
  ];
  return tableOf<Fact>(
    t('reports.page.about'),
    [
      columnOf(t('reports.page.report'), 'text', ([label]) => label),
      columnOf(report.title, 'text', ([, value]) => value),
    ],
    [
      [t('reports.page.business'), report.issuer.name],
      [t('reports.column.taxId'), report.issuer.taxId ?? t('reports.page.notGiven')],
      [t('reports.column.period'), report.period],
      [t('reports.page.ruleSet'), report.ruleVersion],
      ...(report.facts ?? []),
      ...notes.map((note): Fact => [t('reports.column.note'), note]),
      [t('reports.page.disclaimerLabel'), t('disclaimer.short')],
    ],
  );
}

const relationships = (links: readonly (readonly [type: string, target: string])[]): string =>
  `${XML_HEAD}<Relationships xmlns="${PACKAGE}/relationships">${links
    .map(
      ([type, target], index) =>
        `<Relationship Id="rId${index + 1}" Type="${RELATION}/${type}" Target="${target}"/>`,
    )
    .join('')}</Relationships>`;

const sheetPath = (index: number): string => `worksheets/sheet${index + 1}.xml`;

/** The small parts that tie a workbook together, by path. */
function frameParts(titles: readonly string[]): Record<string, string> {
  const parts = [
    ...titles.map((_, index) => ['worksheet', sheetPath(index)] as const),
    ['styles', 'styles.xml'] as const,
    ['sharedStrings', 'sharedStrings.xml'] as const,
  ];
  const overrides = [['sheet.main', 'workbook.xml'], ...parts].map(
    ([type, path]) => `<Override PartName="/xl/${path}" ContentType="${SPREADSHEET}.${type}+xml"/>`,
  );
  const sheets = sheetNames(titles).map(
    (name, index) => `<sheet name="${escapeMarkup(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return {
    '[Content_Types].xml': `${XML_HEAD}<Types xmlns="${PACKAGE}/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/>${overrides.join('')}</Types>`,
    '_rels/.rels': relationships([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `${XML_HEAD}<workbook ${SHEET_NAMESPACE} xmlns:r="${RELATION}"><bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relationships(parts),
    'xl/styles.xml': STYLES,
  };
}

/** A sheet for each table, the main one first, and a last sheet about the report. */
export async function writeXlsx(report: Report, t: Translate): Promise<Uint8Array> {
  const main = mainTableOf(report);
  const tables = [main, ...report.tables.filter((table) => table !== main)];
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  /** Compresses a part as it is written, so that a whole ledger's XML is never in memory. */
  async function addPart<Result>(
    path: string,
    write: (emit: (xml: string) => void) => Result,
  ): Promise<Awaited<Result>> {
    const part = new ZipDeflate(path, { level: 1 });
    zip.add(part);
    const result = await write((xml) => part.push(strToU8(xml)));
    part.push(new Uint8Array(0), true);
    return result;
  }

  const titles = [...tables.map(({ title }) => title), t('reports.page.about')];
  for (const [path, xml] of Object.entries(frameParts(titles))) await addPart(path, (emit) => emit(xml));

  const texts: SharedTexts = new Map();
  const addSheet = (table: Table, index: number): Promise<boolean> =>
    addPart(`xl/${sheetPath(index)}`, (emit) => writeSheet(table, texts, emit));
  let hasLongAmount = false;
  for (const [index, table] of tables.entries())
    hasLongAmount = (await addSheet(table, index)) || hasLongAmount;
  await addSheet(aboutTable(report, hasLongAmount ? [t('reports.note.longAmounts')] : [], t), tables.length);

  await addPart('xl/sharedStrings.xml', async (emit) => {
    emit(`${XML_HEAD}<sst ${SHEET_NAMESPACE} uniqueCount="${texts.size}">`);
    await inBatches([...texts.keys()], (batch) =>
      emit(batch.map((text) => `<si><t xml:space="preserve">${textXml(text)}</t></si>`).join('')),
    );
    emit('</sst>');
  });
  zip.end();
  return joinBytes(chunks);
}
