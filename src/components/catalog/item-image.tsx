import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { resolveApiUrl } from '@/api/client';
import { DefaultItemImage } from '@/components/artwork/default-item-image';

const IMAGE_TO_TILE_RATIO = 0.82;

/** An item's picture on a square tile. A missing picture or a failed load shows the default image. */
export function ItemImage({ url, size }: { url: string | null; size: number }) {
  const { t } = useTranslation();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const imageSize = size * IMAGE_TO_TILE_RATIO;

  return (
    <View
      className="items-center justify-center rounded-[14px] bg-image-background"
      style={{ width: size, height: size }}
    >
      {url && url !== failedUrl ? (
        <Image
          source={resolveApiUrl(url)}
          accessibilityLabel={t('catalog.image')}
          contentFit="contain"
          onError={() => setFailedUrl(url)}
          style={{ width: imageSize, height: imageSize, borderRadius: 8 }}
        />
      ) : (
        <View accessible role="img" aria-label={t('catalog.defaultImage')}>
          <DefaultItemImage size={imageSize} />
        </View>
      )}
    </View>
  );
}
