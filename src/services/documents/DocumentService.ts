/** `name` is null if the platform does not report it. */
export type PickedFile = { name: string | null; byteCount: number; readText: () => Promise<string> };

export type DocumentService = {
  /** Writes `text` as UTF-8 and opens the share sheet. */
  shareFile: (file: { name: string; mimeType: 'application/json' | 'text/csv'; text: string }) => Promise<void>;
  /** Renders `html` to a PDF and opens the share sheet. */
  sharePdf: (file: { name: string; html: string }) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Resolves with null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Removes the copies that sharing left on the device. */
  deleteSharedFiles: () => void;
};
