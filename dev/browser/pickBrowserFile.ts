import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from '@/lib/services/types';

/** A browser uploads the File object, where a phone uploads from a URI. */
export async function pickBrowserFile(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync()).assets?.[0]?.file;
  return file ? { name: file.name, byteCount: file.size, formValue: file } : null;
}
