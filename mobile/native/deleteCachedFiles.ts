import { Directory, Paths } from 'expo-file-system';

import { EXPORT_DIRECTORY_NAME } from './shareFile';

/** expo-document-picker, expo-image-picker and expo-image-manipulator write their results here. */
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

export async function deleteCachedFiles(): Promise<void> {
  for (const name of [EXPORT_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
