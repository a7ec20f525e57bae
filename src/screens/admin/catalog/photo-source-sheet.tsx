import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { PhotoSource } from '@/services/file-pickers';

const SOURCES = [
  { source: 'camera', icon: 'camera' },
  { source: 'library', icon: 'photo' },
] as const;

interface PhotoSourceSheetProps extends SheetProps {
  onSelect: (source: PhotoSource) => void;
  /** Omitted when there is no photo to remove. */
  onRemove?: () => void;
}

export function PhotoSourceSheet({ onSelect, onRemove, ...sheetProps }: PhotoSourceSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <View className="flex-row gap-3">
        {SOURCES.map(({ source, icon }) => (
          <Card
            key={source}
            onPress={() => onSelect(source)}
            className="flex-1 items-center gap-2.5 bg-fill px-2 py-5"
          >
            <View className="size-14 items-center justify-center rounded-full bg-accent">
              <Icon name={icon} size={26} color="on-accent" />
            </View>
            <Text variant="strong" className="text-center">
              {t(`itemEditor.photo.${source}`)}
            </Text>
          </Card>
        ))}
      </View>
      {onRemove && (
        <Button
          variant="dangerSecondary"
          icon="delete"
          label={t('itemEditor.photo.remove')}
          onPress={onRemove}
        />
      )}
      <Button variant="secondary" label={t('common.cancel')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
