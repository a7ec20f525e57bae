import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type DocumentRequest, useDocumentMutation } from '@/api/documents';
import { Button, ButtonRow } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ErrorNotice, OfflineHint } from '@/components/ui/notice';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useIsOnline } from '@/hooks/use-is-online';

const EXPORT_CHOICES = [
  { name: 'sharePdf', format: 'pdf', action: 'share', icon: 'share' },
  { name: 'print', format: 'pdf', action: 'print', icon: 'print' },
  { name: 'shareXlsx', format: 'xlsx', action: 'share', icon: 'spreadsheet' },
  { name: 'shareCsv', format: 'csv', action: 'share', icon: 'document' },
] as const;

type ExportChoice = (typeof EXPORT_CHOICES)[number];

/** The request for each format that is offered. */
export type ExportRequests = Partial<Record<ExportChoice['format'], DocumentRequest>>;

interface ExportActionsProps {
  requests: ExportRequests;
  onExported?: () => void;
}

/** One button for each way to export, with its progress and error. */
export function ExportActions({ requests, onExported }: ExportActionsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useDocumentMutation();
  const [pressedName, setPressedName] = useState<ExportChoice['name']>();
  const choices = EXPORT_CHOICES.flatMap((choice) => {
    const request = requests[choice.format];
    return request ? [{ ...choice, request }] : [];
  });

  return (
    <>
      <OfflineHint />
      <ErrorNotice error={error} />
      <ButtonRow>
        {choices.map(({ name, icon, action, request }, index) => (
          <Button
            key={name}
            variant={index === 0 ? 'primary' : 'secondary'}
            icon={icon}
            label={t(`documents.${name}`)}
            isPending={isPending && name === pressedName}
            disabled={!isOnline || (isPending && name !== pressedName)}
            onPress={() => {
              setPressedName(name);
              mutate({ action, request }, { onSuccess: onExported });
            }}
            className="grow"
          />
        ))}
      </ButtonRow>
    </>
  );
}

/** `children` are options that apply to every format. */
export function ExportSheet({
  requests,
  children,
  ...sheetProps
}: PropsWithChildren<SheetProps & { requests: ExportRequests }>) {
  return (
    <Sheet {...sheetProps}>
      {children}
      <ExportActions requests={requests} onExported={sheetProps.onClose} />
    </Sheet>
  );
}

/** The title bar's export button and its sheet. */
export function ExportButton(
  props: Pick<SheetProps, 'title' | 'description'> & { requests: ExportRequests },
) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <IconButton icon="share" label={t('documents.export')} onPress={sheet.open} />
      <ExportSheet {...props} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}
