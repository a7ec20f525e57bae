import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

export interface DocumentFile {
  filename: string;
  mimeType: string;
  content: ArrayBuffer;
}

export interface DocumentService {
  shareDocument: (file: DocumentFile) => Promise<void>;
  /** `file` is a PDF. */
  printDocument: (file: DocumentFile) => Promise<void>;
}

/** Returns the file's URI. The system deletes cached files when storage is low. */
function writeCacheFile({ filename, content }: DocumentFile): string {
  const directory = new Directory(Paths.cache, 'documents');
  directory.create({ idempotent: true });
  const cacheFile = new File(directory, filename);
  cacheFile.create({ overwrite: true });
  cacheFile.write(new Uint8Array(content));
  return cacheFile.uri;
}

/** iOS rejects printAsync with this code when the user cancels the print dialog. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const deviceDocuments: DocumentService = {
  shareDocument: (file) =>
    Sharing.shareAsync(writeCacheFile(file), { mimeType: file.mimeType, dialogTitle: file.filename }),
  printDocument: async (file) => {
    try {
      await Print.printAsync({ uri: writeCacheFile(file) });
    } catch (error) {
      if (!isPrintCancellation(error)) throw error;
    }
  },
};
