import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from '@/lib/services/types';

/** Offers every file type, since messengers and mail apps save spreadsheets under arbitrary types. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync();
  const asset = assets?.[0];
  if (!asset) return null;
  const formValue = { uri: asset.uri, name: 'upload', type: 'application/octet-stream' };
  return { name: asset.name, byteCount: asset.size, formValue };
}
