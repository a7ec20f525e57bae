import type { PickedFile } from '@/lib/picked-file';
import type { FilePickers } from '@/services/file-pickers';
import { getDocumentAsync } from 'expo-document-picker';

async function pickFile(type: string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type, base64: false });
  const file = assets?.[0]?.file;
  return file ? { uri: URL.createObjectURL(file), byteCount: file.size, formValue: file } : null;
}

export const browserFilePickers: FilePickers = {
  pickPhoto: () => pickFile(['image/jpeg', 'image/png', 'image/webp', 'image/gif']),
  pickSpreadsheet: () => pickFile(['.csv', '.tsv', '.txt', '.xlsx']),
};
