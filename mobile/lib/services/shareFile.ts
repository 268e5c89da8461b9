import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile } from './types';

/** Reserved by file systems or in a URI. Android rejects a file URI with square brackets, which `File` does not encode. */
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%[\]]/g;

/** The receiving app can read the file after the share sheet closes, so it is deleted by the next export. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const exportDirectory = new Directory(Paths.cache, 'exports');
  if (exportDirectory.exists) exportDirectory.delete();
  exportDirectory.create();

  const file = new File(exportDirectory, name.replace(RESERVED_FILE_NAME_CHARACTERS, '_'));
  file.create();
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
