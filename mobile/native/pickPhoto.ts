import { LIMITS } from '@chanjang/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import type { PhotoSource, PickedFile } from '@/lib/services/types';

const JPEG_QUALITY = 0.85;

/** Also converts HEIC, which the server cannot read. Returns the URI of the result. */
async function resizePhoto(uri: string, format: SaveFormat): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's width and height can be 0, so the decoded image is measured.
  const original = await context.renderAsync();
  const longerSide = original.width >= original.height ? 'width' : 'height';
  const resized = await context
    .resize({ [longerSide]: Math.min(original[longerSide], LIMITS.photoSide) })
    .renderAsync();
  const result = await resized.saveAsync({ format, compress: JPEG_QUALITY });
  for (const sharedObject of [original, resized, context]) sharedObject.release();
  return result.uri;
}

/** The system's photo picker needs no permission. */
export async function pickPhoto(source: PhotoSource): Promise<PickedFile | 'permissionDenied' | null> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'permissionDenied';
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: ['images'] })).assets?.[0];
  if (!asset) return null;

  // JPEG would turn the transparent background of a logo black.
  const format = asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const name = `photo.${format}`;
  return { name, formValue: { uri: await resizePhoto(asset.uri, format), name, type: `image/${format}` } };
}
