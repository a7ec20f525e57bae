import type { DocumentFile, DocumentService } from '@/services/documents';

async function saveToDownloads({ filename, mimeType, content }: DocumentFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = filename;
  link.click();
}

/** The browser preview downloads a file where a phone shares or prints it. */
export const browserDocuments: DocumentService = {
  shareDocument: saveToDownloads,
  printDocument: saveToDownloads,
};
