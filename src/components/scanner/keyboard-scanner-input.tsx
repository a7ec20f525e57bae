import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

/**
 * An invisible, focused input for scanners that type a code followed by Enter. Its text is never cleared:
 * a clear is asynchronous on a phone, and would race with the next code's keystrokes.
 */
export function KeyboardScannerInput({ onScan }: { onScan: (code: string) => void }) {
  const { t } = useTranslation();
  const reportedLineCount = useRef(0);

  function reportNewLines(text: string): void {
    const completeLines = text.split('\n').slice(0, -1);
    const newLines = completeLines.slice(reportedLineCount.current);
    reportedLineCount.current = completeLines.length;
    newLines.forEach((line) => onScan(line));
  }

  return (
    <TextInput
      aria-label={t('scanner.keyboardScanner')}
      autoFocus
      multiline
      caretHidden
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoCorrect={false}
      onChangeText={reportNewLines}
      className="absolute size-px opacity-0"
    />
  );
}
