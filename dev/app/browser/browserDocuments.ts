import type { DocumentService } from '@/services/documents/DocumentService';

function downloadFile(name: string, type: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type }));
  link.download = name;
  link.click();
  return Promise.resolve();
}

/** Downloads replace the share sheet. A browser cannot write a PDF from a script, so it gets the printable HTML. */
export const browserDocuments: DocumentService = {
  shareFile: ({ name, mimeType, text }) => downloadFile(name, mimeType, text),
  sharePdf: ({ name, html }) => downloadFile(name.replace(/\.pdf$/, '.html'), 'text/html', html),
  shareText: (text) => downloadFile('gallwise.txt', 'text/plain', text),
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null);
      };
      input.click();
    }),
  // Downloads belong to the user and leave no copy in the app.
  deleteSharedFiles: () => undefined,
};
