import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isImportRunning } from '@/lib/import-status';
import { type PickedFile, validateImportSize } from '@/lib/picked-file';

import { invalidateCatalogQueries } from './admin-items';
import { readBody } from './client';
import {
  confirmImport,
  getImport,
  type ImportConfirmRequest,
  type ImportKind,
  type ImportPreviewRequest,
  type ImportResponse,
  type ImportRowResponse,
  type ImportSheetRequest,
  type ImportSummary,
  listImportRows,
  listImports,
  previewImport,
  type RowAction,
  selectImportSheet,
  sendImportInvitations,
  uploadImport,
} from './generated';
import { type PagedQuery, usePagedQuery } from './paged-query';
import { invalidateResources, queryClient } from './query-client';
import { createUploadOptions } from './uploads';

const POLL_INTERVAL_MS = 1000;

export type ImportMutation<Variables = void> = UseMutationResult<ImportResponse, Error, Variables>;

interface ImportUpload {
  kind: ImportKind;
  file: PickedFile;
  signal: AbortSignal;
  onProgress: (sentFraction: number) => void;
}

function getImportQueryKey(importId: string): string[] {
  return ['imports', 'detail', importId];
}

export function useImportsQuery(): PagedQuery<ImportSummary> {
  return usePagedQuery({
    queryKey: ['imports', 'list'],
    fetchPage: (cursor, signal) => listImports({ query: { cursor }, signal }),
  });
}

/** Polls while the worker runs, and refreshes the imported resources when it completes. */
export function useImportQuery(importId: string): UseQueryResult<ImportResponse> {
  const query = useQuery({
    queryKey: getImportQueryKey(importId),
    queryFn: ({ signal }) => readBody(getImport({ path: { import_id: importId }, signal })),
    refetchInterval: ({ state }) => (state.data && isImportRunning(state.data) ? POLL_INTERVAL_MS : false),
  });
  const isCompleted = query.data?.status === 'completed';

  useEffect(() => {
    if (isCompleted) invalidateCatalogQueries();
  }, [isCompleted]);

  return query;
}

export function useImportRowsQuery(importId: string, action: RowAction): PagedQuery<ImportRowResponse> {
  return usePagedQuery({
    queryKey: ['imports', 'rows', importId, action],
    fetchPage: (cursor, signal) =>
      listImportRows({ path: { import_id: importId }, query: { action, cursor }, signal }),
  });
}

/** A mutation that returns the changed import. A failure also refreshes, since its status may have changed. */
function useImportMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<ImportResponse>,
): ImportMutation<Variables> {
  return useMutation({
    mutationFn,
    onSuccess: (job) => queryClient.setQueryData(getImportQueryKey(job.id), job),
    onSettled: () => invalidateResources('imports'),
  });
}

export function useUploadImportMutation(): ImportMutation<ImportUpload> {
  return useImportMutation(async ({ kind, file, signal, onProgress }) => {
    validateImportSize(file);
    return readBody(
      uploadImport({
        ...createUploadOptions(file),
        body: { kind, file: file.formValue },
        signal,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      }),
    );
  });
}

export function useSelectSheetMutation(importId: string): ImportMutation<ImportSheetRequest> {
  return useImportMutation((body) => readBody(selectImportSheet({ path: { import_id: importId }, body })));
}

export function usePreviewImportMutation(importId: string): ImportMutation<ImportPreviewRequest> {
  return useImportMutation((body) => {
    queryClient.removeQueries({ queryKey: ['imports', 'rows', importId] });
    return readBody(previewImport({ path: { import_id: importId }, body }));
  });
}

export function useConfirmImportMutation(importId: string): ImportMutation<ImportConfirmRequest> {
  return useImportMutation((body) => readBody(confirmImport({ path: { import_id: importId }, body })));
}

export function useSendImportInvitationsMutation(importId: string): ImportMutation {
  return useImportMutation(() => readBody(sendImportInvitations({ path: { import_id: importId } })));
}
