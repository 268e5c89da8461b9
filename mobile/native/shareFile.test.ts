import { File } from 'expo-file-system';

import { shareFile } from './shareFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: jest.fn(() => ({ create: jest.fn(), write: jest.fn() })),
}));

it.each([
  ['고객_중동/상동.txt', '고객_중동_상동.txt'],
  ['고객_[1단지].txt', '고객__1단지_.txt'],
])('writes %j as %j', async (name, expected) => {
  await shareFile({ name, mimeType: 'text/plain', content: '' });

  expect(File).toHaveBeenLastCalledWith(expect.anything(), expected);
});
