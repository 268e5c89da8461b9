import { Directory, Paths } from 'expo-file-system';

import { EXPORT_DIRECTORY_NAME } from './shareFile';

/** expo-document-picker copies each picked file here. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export async function deleteCachedFiles(): Promise<void> {
  for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
