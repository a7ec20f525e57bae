import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, View } from 'react-native';

import { ItemImage } from '@/components/catalog/item-image';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { usePalette } from '@/hooks/use-palette';
import type { ItemFormControl, PhotoChange } from '@/lib/item-form';
import { validatePhotoSize } from '@/lib/picked-file';
import { useServices } from '@/providers/services-context';
import { CameraPermissionError, type PhotoSource } from '@/services/file-pickers';

import { PhotoSourceSheet } from './photo-source-sheet';

const PREVIEW_SIZE = 84;

function PhotoPreview({ photo, storedUrl }: { photo: PhotoChange; storedUrl: string | null }) {
  const { t } = useTranslation();
  if (photo === 'unchanged') return <ItemImage url={storedUrl} size={PREVIEW_SIZE} />;
  if (photo === 'removed') return <ItemImage url={null} size={PREVIEW_SIZE} />;
  return (
    <Image
      source={photo.uri}
      accessibilityLabel={t('catalog.image')}
      style={{ width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: 14 }}
    />
  );
}

function PickerErrorNotice({ error }: { error: Error | null }) {
  const { t } = useTranslation();
  if (!(error instanceof CameraPermissionError)) return <ErrorNotice error={error} />;
  return (
    <Notice
      tone="warning"
      message={t('itemEditor.photo.cameraDenied')}
      action={{ label: t('itemEditor.photo.settings'), onPress: () => Linking.openSettings() }}
    />
  );
}

/** The picked photo is a form value, which is uploaded when the item is saved. */
export function PhotoField({ control, storedUrl }: { control: ItemFormControl; storedUrl: string | null }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { pickPhoto } = useServices().filePickers;
  const sheet = useDisclosure();
  const { value: photo, onChange } = useController({ control, name: 'photo' }).field;
  const hasPhoto = photo === 'unchanged' ? storedUrl !== null : photo !== 'removed';
  const label = t(hasPhoto ? 'itemEditor.photo.change' : 'itemEditor.photo.add');

  const pickMutation = useMutation({
    onMutate: sheet.close,
    mutationFn: async (source: PhotoSource) => {
      const pickedPhoto = await pickPhoto(source);
      if (!pickedPhoto) return;
      validatePhotoSize(pickedPhoto);
      onChange(pickedPhoto);
    },
  });

  function removePhoto(): void {
    sheet.close();
    onChange(storedUrl ? 'removed' : 'unchanged');
  }

  return (
    <>
      <Card aria-label={label} onPress={sheet.open} className="flex-row items-center gap-5 p-3 pe-4">
        <View>
          <PhotoPreview photo={photo} storedUrl={storedUrl} />
          <View className="absolute -bottom-1.5 -end-2.5 size-9 items-center justify-center rounded-full border-2 border-surface bg-accent">
            {pickMutation.isPending ? (
              <ActivityIndicator aria-hidden color={palette['on-accent']} />
            ) : (
              <Icon name="camera" size={18} color="on-accent" />
            )}
          </View>
        </View>
        <View className="flex-1">
          <Text variant="strong">{label}</Text>
          <Text variant="caption">{t('itemEditor.photo.hint')}</Text>
        </View>
      </Card>
      <PickerErrorNotice error={pickMutation.error} />
      <PhotoSourceSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        onSelect={pickMutation.mutate}
        onRemove={hasPhoto ? removePhoto : undefined}
      />
    </>
  );
}
