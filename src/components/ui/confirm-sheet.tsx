import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from './button';
import { ErrorNotice } from './notice';
import { Sheet, type SheetProps } from './sheet';

export interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isPending?: boolean;
  error?: Error | null;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isPending,
  error,
  children,
  ...sheetProps
}: PropsWithChildren<ConfirmSheetProps>) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      {children}
      <ErrorNotice error={error} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={sheetProps.onClose}
          className="grow"
        />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isPending={isPending}
          onPress={onConfirm}
          className="grow"
        />
      </ButtonRow>
    </Sheet>
  );
}
