import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { pickPhoto } from './pickPhoto';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

function mockLibraryPhoto({ width = 4000, height = 3000, mimeType = 'image/heic' }) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: async ({ format }) => ({ uri: `file:///resized.${format}` }),
  };
  const context = { renderAsync: async () => image, resize: jest.fn().mockReturnThis(), release: jest.fn() };
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///original', mimeType }] });
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

it.each([
  [4000, 3000, { width: 1200 }],
  [3000, 4000, { height: 1200 }],
  [600, 400, { width: 600 }],
])('resizes %i x %i pixels to %j', async (width, height, expected) => {
  const context = mockLibraryPhoto({ width, height });

  await pickPhoto('library');

  expect(context.resize).toHaveBeenCalledWith(expected);
});

it.each([
  ['image/heic', 'file:///resized.jpeg'],
  ['image/png', 'file:///resized.png'],
])('saves %s as %s', async (mimeType, uri) => {
  mockLibraryPhoto({ mimeType });

  expect((await pickPhoto('library')).formValue.uri).toBe(uri);
});

it('does not open the camera without permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await pickPhoto('camera')).toBe('permissionDenied');
  expect(launchCameraAsync).not.toHaveBeenCalled();
});
