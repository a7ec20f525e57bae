import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { SourcedItem } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { InlineMessage, Notice } from '@/components/ui/notice';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { usePalette } from '@/hooks/use-palette';
import { useIsAdmin } from '@/stores/session-store';

import { CodeAttachmentForm } from './code-attachment-form';
import { ItemMatches } from './item-matches';
import { KeyboardScannerInput } from './keyboard-scanner-input';
import { type ScannerProps, type ScanResult, useScanSession } from './use-scan-session';
import { Viewfinder } from './viewfinder';

function ScanResultNotice({ result, onAttach }: { result: ScanResult; onAttach: (code?: string) => void }) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  return (
    <>
      <Notice tone={result.tone} message={result.message} />
      {isAdmin && result.isUnknownCode && (
        <Button
          variant="secondary"
          icon="label"
          label={t('scanner.attach.start')}
          onPress={() => onAttach(result.failedCode)}
        />
      )}
    </>
  );
}

function Scanner(props: ScannerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { lastResult, isResolving, submitCode, submitItem } = useScanSession(props);
  const [typedText, setTypedText] = useState('');
  const [codeToAttach, setCodeToAttach] = useState<string>();

  function selectItem(item: SourcedItem): void {
    setTypedText('');
    setCodeToAttach(undefined);
    submitItem(item);
  }

  /** Text that is not a code stays in the field, since it may be a name. */
  async function submitTypedCode(): Promise<void> {
    if (await submitCode(typedText)) setTypedText('');
  }

  if (codeToAttach) {
    return (
      <CodeAttachmentForm
        code={codeToAttach}
        onAttached={selectItem}
        onCancel={() => setCodeToAttach(undefined)}
      />
    );
  }

  const resultNotice = lastResult && <ScanResultNotice result={lastResult} onAttach={setCodeToAttach} />;
  const noMatchesNotice =
    lastResult?.failedCode === typedText.trim() ? (
      resultNotice
    ) : (
      <InlineMessage tone="muted" message={t('scanner.noMatches')} />
    );
  return (
    <>
      {typedText === '' && (
        <View className="gap-3">
          <KeyboardScannerInput onScan={submitCode} />
          <Viewfinder onScan={submitCode} />
          {resultNotice}
        </View>
      )}
      <SearchField
        placeholder={t('scanner.typeCode')}
        value={typedText}
        onChangeText={setTypedText}
        onSubmitEditing={submitTypedCode}
        trailing={
          isResolving && (
            <ActivityIndicator aria-label={t('common.loading')} color={palette.muted} className="px-3" />
          )
        }
      />
      {typedText !== '' && (
        <ItemMatches searchText={typedText} emptyState={noMatchesNotice} onSelect={selectItem} />
      )}
      {props.isContinuous && <Button label={t('common.done')} onPress={props.onClose} />}
    </>
  );
}

/** Identifies an item by camera, keyboard-type scanner, typed code or name. */
export function ScannerSheet({ title, ...scannerProps }: ScannerProps & { title?: string }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={scannerProps.isOpen}
      onClose={scannerProps.onClose}
      title={title ?? t('scanner.title')}
      description={t(scannerProps.isContinuous ? 'scanner.continuousHint' : 'scanner.hint')}
    >
      <Scanner {...scannerProps} />
    </Sheet>
  );
}
