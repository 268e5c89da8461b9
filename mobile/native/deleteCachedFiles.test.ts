import { deleteCachedFiles } from './deleteCachedFiles';

const mockDirectoryNames = new Set();

jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn((_parent, name) => ({
    exists: mockDirectoryNames.has(name),
    delete: () => mockDirectoryNames.delete(name),
  })),
}));

it('deletes exported and picked files, and no other cache', async () => {
  for (const name of ['exports', 'DocumentPicker', 'fonts']) mockDirectoryNames.add(name);

  await deleteCachedFiles();

  expect([...mockDirectoryNames]).toEqual(['fonts']);
});
