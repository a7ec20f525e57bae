import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AxiosResponse } from 'axios';

import { ApiError } from '@/lib/api-error';
import { useServices } from '@/providers/services-context';
import type { DocumentFile } from '@/services/documents';

// The timeout covers the whole transfer, and an export can be many megabytes.
const DOWNLOAD_OPTIONS = { responseType: 'arraybuffer', timeout: 120_000 } as const;

/** Calls a generated request function with `options` spread into its argument. */
export type DocumentRequest = (options: typeof DOWNLOAD_OPTIONS) => Promise<AxiosResponse>;

export interface DocumentJob {
  action: 'share' | 'print';
  request: DocumentRequest;
}

export async function downloadDocument(request: DocumentRequest): Promise<DocumentFile> {
  const { data, headers } = await request(DOWNLOAD_OPTIONS);
  const filename = /filename="?([^"/;]+)/.exec(headers['content-disposition'])?.[1];
  if (!filename) throw new ApiError('unreachable', 'The Content-Disposition header has no filename');
  return {
    filename: decodeURI(filename),
    mimeType: String(headers['content-type']).replace(/;.*/, ''),
    content: data,
  };
}

/** Downloads a file from the API, then opens the system's share or print dialog. */
export function useDocumentMutation(): UseMutationResult<void, Error, DocumentJob> {
  const { shareDocument, printDocument } = useServices().documents;
  return useMutation({
    mutationFn: async ({ action, request }) => {
      const file = await downloadDocument(request);
      await (action === 'print' ? printDocument(file) : shareDocument(file));
    },
  });
}
