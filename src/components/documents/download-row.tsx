import type { PropsWithChildren } from 'react';

import { MenuRow } from '@/components/ui/menu-row';
import type { IconName } from '@/constants/icons';
import type { TileTint } from '@/constants/palettes';
import { useDisclosure } from '@/hooks/use-disclosure';

import { type ExportRequests, ExportSheet } from './export-sheet';

interface DownloadRowProps {
  icon: IconName;
  tint: TileTint;
  label: string;
  description: string;
  requests: ExportRequests;
}

/** A menu row and its ExportSheet. `children` are the sheet's options. */
export function DownloadRow({ requests, children, ...rowProps }: PropsWithChildren<DownloadRowProps>) {
  const sheet = useDisclosure();
  return (
    <>
      <MenuRow {...rowProps} onPress={sheet.open} />
      <ExportSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={rowProps.label}
        description={rowProps.description}
        requests={requests}
      >
        {children}
      </ExportSheet>
    </>
  );
}
