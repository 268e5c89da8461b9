import { strToU8, Zip, ZipDeflate } from 'fflate';

/** A string is always written as text, never as a formula or a number. null is an empty cell. At most 26 cells. */
export type WorkbookRow = (string | number | null)[];

/** `name` has at most 31 characters and none of : \ / ? * [ ]. */
export type WorkbookSheet = {
  name: string;
  header: string[];
  rowBatches: Iterable<WorkbookRow[]> | AsyncIterable<WorkbookRow[]>;
};

/** The index of each text in the workbook's table of strings. */
type SharedStrings = Map<string, number>;

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIP_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const COLUMN_NAMES = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Style 1 has the built-in number format 3, which is #,##0. */
const STYLES_XML = `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
  <fonts count="1"><font><sz val="11"/><name val="Calibri"/></font></fonts>
  <fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
  <borders count="1"><border/></borders>
  <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
  <cellXfs count="2">
    <xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
    <xf numFmtId="3" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
  </cellXfs>
  <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

const SHEET_START_XML = `<worksheet xmlns="${SPREADSHEET_NAMESPACE}">
  <sheetViews><sheetView workbookViewId="0">
    <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
  </sheetView></sheetViews>
  <cols><col min="1" max="${COLUMN_NAMES.length}" width="20" customWidth="1"/></cols>
  <sheetData>`;

/** The format writes a character that XML forbids as _xHHHH_, so text that has this form is escaped too. */
function escapeText(text: string): string {
  return text
    .replace(/[\p{Cc}\uFFFE\uFFFF]|_(?=x[\dA-F]{4}_)/giu, (character) => {
      return `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
    })
    .replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatRow(row: WorkbookRow, rowNumber: number, strings: SharedStrings): string {
  const cells = row.map((value, columnIndex) => {
    const reference = `${COLUMN_NAMES[columnIndex]}${rowNumber}`;
    if (value === null) return '';
    if (typeof value === 'number') return `<c r="${reference}" s="1"><v>${value}</v></c>`;
    if (!strings.has(value)) strings.set(value, strings.size);
    return `<c r="${reference}" t="s"><v>${strings.get(value)}</v></c>`;
  });
  return `<row r="${rowNumber}">${cells.join('')}</row>`;
}

async function* formatSheet({ header, rowBatches }: WorkbookSheet, strings: SharedStrings): AsyncIterable<string> {
  let rowNumber = 1;
  yield SHEET_START_XML + formatRow(header, rowNumber, strings);
  for await (const rows of rowBatches) yield rows.map((row) => formatRow(row, ++rowNumber, strings)).join('');
  yield '</sheetData></worksheet>';
}

function formatSharedStrings(strings: SharedStrings): string {
  const items = [...strings.keys()].map((text) => `<si><t xml:space="preserve">${escapeText(text)}</t></si>`);
  return `<sst xmlns="${SPREADSHEET_NAMESPACE}">${items.join('')}</sst>`;
}

/** A file under xl/. `type` ends both its content type and its relationship type. */
type Part = { path: string; type: string };

/** The relationship of the sheet at an index is the one at the same index. */
function formatSheetList(sheets: WorkbookSheet[]): string {
  const items = sheets.map(
    ({ name }, index) => `<sheet name="${escapeText(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
    <bookViews><workbookView/></bookViews><sheets>${items.join('')}</sheets>
  </workbook>`;
}

function formatRelationships(targets: Part[]): string {
  const items = targets.map(
    ({ path, type }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">${items.join('')}</Relationships>`;
}

function formatContentTypes(parts: Part[]): string {
  const items = parts.map(
    ({ path, type }) =>
      `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`,
  );
  return `<Types xmlns="${PACKAGE_NAMESPACE}/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>${items.join('')}
  </Types>`;
}

/**
 * Yields the bytes of an .xlsx file. Each batch of rows is compressed before the next is read. The xlsx package would
 * hold every cell in memory and block the event loop until the whole file is written.
 */
export async function* writeWorkbook(sheets: WorkbookSheet[]): AsyncIterable<Uint8Array> {
  const zipChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    zipChunks.push(chunk);
  });

  async function* addFile(path: string, xmlChunks: string[] | AsyncIterable<string>): AsyncIterable<Uint8Array> {
    const file = new ZipDeflate(path, { level: 3 });
    zip.add(file);
    file.push(strToU8(XML_DECLARATION));
    for await (const xml of xmlChunks) {
      file.push(strToU8(xml));
      yield* zipChunks.splice(0);
    }
    file.push(new Uint8Array(), true);
  }

  const strings: SharedStrings = new Map();
  const sheetParts = sheets.map((sheet, index) => ({
    sheet,
    path: `worksheets/sheet${index + 1}.xml`,
    type: 'worksheet',
  }));
  const parts = [
    ...sheetParts,
    { path: 'sharedStrings.xml', type: 'sharedStrings' },
    { path: 'styles.xml', type: 'styles' },
  ];
  yield* addFile('[Content_Types].xml', [formatContentTypes([...parts, { path: 'workbook.xml', type: 'sheet.main' }])]);
  yield* addFile('_rels/.rels', [formatRelationships([{ path: 'xl/workbook.xml', type: 'officeDocument' }])]);
  yield* addFile('xl/_rels/workbook.xml.rels', [formatRelationships(parts)]);
  yield* addFile('xl/workbook.xml', [formatSheetList(sheets)]);
  yield* addFile('xl/styles.xml', [STYLES_XML]);
  for (const { sheet, path } of sheetParts) yield* addFile(`xl/${path}`, formatSheet(sheet, strings));
  yield* addFile('xl/sharedStrings.xml', [formatSharedStrings(strings)]);
  zip.end();
  yield* zipChunks;
}
