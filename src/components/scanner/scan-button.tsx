import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { useDisclosure } from '@/hooks/use-disclosure';

import { ScannerSheet } from './scanner-sheet';
import type { ScanOptions } from './use-scan-session';

interface ScanButtonProps extends ScanOptions {
  /** `field` is the dark square inside a search field. The others are title bar buttons. */
  variant?: 'field' | 'accent' | 'surface';
}

export function ScanButton({ variant = 'surface', ...scanOptions }: ScanButtonProps) {
  const { t } = useTranslation();
  const scanner = useDisclosure();
  return (
    <>
      {variant === 'field' ? (
        <Pressable
          role="button"
          aria-label={t('scanner.title')}
          onPress={scanner.open}
          hitSlop={4}
          className="me-px size-[42px] items-center justify-center rounded-xl bg-content active:opacity-70"
        >
          <Icon name="scan" color="surface" />
        </Pressable>
      ) : (
        <IconButton icon="scan" variant={variant} label={t('scanner.title')} onPress={scanner.open} />
      )}
      <ScannerSheet isOpen={scanner.isOpen} onClose={scanner.close} {...scanOptions} />
    </>
  );
}

/** The scan button of a catalog search field. It opens the scanned item. */
export function SearchScanButton() {
  const navigation = useNavigation();
  return <ScanButton variant="field" onItem={(item) => navigation.navigate('Item', { itemId: item.id })} />;
}
