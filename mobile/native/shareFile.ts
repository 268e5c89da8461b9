import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile } from '@/lib/services/types';

export const EXPORT_DIRECTORY_NAME = 'exports';

/** Reserved by file systems or in a URI. Android rejects a file URI with square brackets, which `File` does not encode. */
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%[\]]/g;

/** The receiving app can read the file after the share sheet closes, so the next export or a sign-out deletes it. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (exportDirectory.exists) exportDirectory.delete();
  exportDirectory.create();

  const file = new File(exportDirectory, name.replace(RESERVED_FILE_NAME_CHARACTERS, '_'));
  file.create();
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
