import { deflateRawSync } from 'node:zlib';
import XLSX from 'xlsx';

/** `sheets` maps each sheet name to its rows. */
export function buildXlsx(sheets, bookType = 'xlsx') {
  const workbook = XLSX.utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    XLSX.utils.book_append_sheet(workbook, XLSX.utils.aoa_to_sheet(rows), name);
  }
  return XLSX.write(workbook, { type: 'buffer', bookType, bookSST: true, compression: true });
}

/** Returns a ZIP archive of one entry, whose header declares `declaredSize`. */
export function buildZip(content, declaredSize = content.length) {
  const path = Buffer.from('xl/worksheets/sheet1.xml');
  const compressedContent = deflateRawSync(content);
  const header = Buffer.alloc(30);
  header.write('504b0304140000000800', 'hex');
  header.writeUInt32LE(compressedContent.length, 18);
  header.writeUInt32LE(declaredSize, 22);
  header.writeUInt16LE(path.length, 26);
  const endRecord = Buffer.from('504b0506'.padEnd(44, '0'), 'hex');
  return Buffer.concat([header, path, compressedContent, endRecord]);
}
