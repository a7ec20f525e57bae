import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportKind } from '@/api/generated';
import { useUploadImportMutation } from '@/api/imports';
import { Button } from '@/components/ui/button';
import { ErrorNotice, OfflineHint } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';
import type { PickedFile } from '@/lib/picked-file';
import { useServices } from '@/providers/services-context';

/** Picks a file, uploads it, and opens the new import. */
export function UploadFooter({ kind }: { kind: ImportKind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [sentFraction, setSentFraction] = useState(0);
  const pickMutation = useMutation({ mutationFn: useServices().filePickers.pickSpreadsheet });
  const uploadMutation = useUploadImportMutation();
  const [abortController, setAbortController] = useState(() => new AbortController());

  function uploadFile(file: PickedFile | null): void {
    if (!file) return;
    setSentFraction(0);
    uploadMutation.mutate(
      { kind, file, signal: abortController.signal, onProgress: setSentFraction },
      { onSuccess: (job) => navigation.navigate('Import', { importId: job.id }) },
    );
  }

  function cancelUpload(): void {
    uploadMutation.reset();
    abortController.abort();
    setAbortController(new AbortController());
  }

  if (uploadMutation.isPending)
    return (
      <>
        <Text variant="strong" role="status">
          {sentFraction < 1
            ? t('imports.uploading', { percentage: Math.floor(sentFraction * 100) })
            : t('imports.reading')}
        </Text>
        <ProgressBar value={sentFraction} max={1} />
        <Button variant="secondary" label={t('common.cancel')} onPress={cancelUpload} />
      </>
    );
  return (
    <>
      <OfflineHint />
      <ErrorNotice error={pickMutation.error ?? uploadMutation.error} />
      <Button
        icon="upload"
        label={t('imports.chooseFile')}
        isPending={pickMutation.isPending}
        disabled={!isOnline}
        onPress={() => pickMutation.mutate(undefined, { onSuccess: uploadFile })}
      />
    </>
  );
}
