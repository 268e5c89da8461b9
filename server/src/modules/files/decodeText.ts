import { DomainError } from '@chanjang/core';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';

export function decodeText(content: Buffer): string {
  const { encoding } = detect(content, { detectEncodings: ['utf-8', 'utf-16', 'cp949'] });
  if (!encoding) throw new DomainError('import_file_unreadable');
  return iconv.decode(content, encoding);
}
