import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { DocumentService } from './DocumentService';

/** In points. iOS ignores the `@page` rule that Android uses. */
const IOS_PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

function deleteSharedFiles(): void {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}

/** A shared file stays until the next share, because an Android target may read it after `shareAsync` resolves. */
function prepareSharedFile(name: string): File {
  deleteSharedFiles();
  getShareDirectory().create();
  return new File(getShareDirectory(), name);
}

/** On Android, `name` is the end of a content URI: `primary:diary.json`, or an id such as `msf:1024`. */
function getDisplayName({ name }: File): string | null {
  return /[^:]+\.\w+$/.exec(name)?.[0] ?? null;
}

export const nativeDocuments: DocumentService = {
  shareFile: async ({ name, mimeType, text }) => {
    const file = prepareSharedFile(name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  sharePdf: async ({ name, html }) => {
    const { uri } = await printToFileAsync({ html, margins: IOS_PAGE_MARGINS });
    const file = prepareSharedFile(name);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
  shareText: async (message) => {
    await Share.share({ message });
  },
  pickFile: async () => {
    const { result: file } = await File.pickFileAsync();
    return file && { name: getDisplayName(file), byteCount: file.size, readText: () => file.text() };
  },
  deleteSharedFiles,
};
