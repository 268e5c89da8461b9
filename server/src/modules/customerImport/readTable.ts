import { DomainError } from '@chanjang/core';
import { readCsvTable } from './readCsvTable';
import { readXlsxTable } from './readXlsxTable';
import type { Table } from './table';

const ZIP_SIGNATURE = '504b0304';

/** The container of an .xls file, and of an .xlsx file that has a password. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const ENCRYPTED_STREAM_NAME = Buffer.from('EncryptedPackage', 'utf16le');

/** The content decides the format, since a file that came through a messenger can have any name and type. */
export async function readTable(content: Buffer): Promise<Table> {
  const signature = content.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new DomainError(content.includes(ENCRYPTED_STREAM_NAME) ? 'import_file_encrypted' : 'import_file_xls');
  }
  return signature === ZIP_SIGNATURE ? readXlsxTable(content) : readCsvTable(content);
}
