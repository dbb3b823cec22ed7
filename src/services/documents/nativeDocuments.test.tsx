import { File } from 'expo-file-system';
import { nativeDocuments } from './nativeDocuments';

jest.mock('expo-file-system', () => ({ File: { pickFileAsync: jest.fn() } }));

test.each([
  ['my diary.json', 'my diary.json'],
  ['primary:diary.json', 'diary.json'],
  ['msf:1000001024', null],
  ['acc=1;doc=encoded=Zm9v', null],
])('a picked file whose URI ends in %s is named %s', async (name, expectedName) => {
  File.pickFileAsync.mockResolvedValue({ result: { name, size: 2 } });
  expect(await nativeDocuments.pickFile()).toMatchObject({ name: expectedName, byteCount: 2 });
});
