import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { resolveApiUrl } from '@/api/client';
import { DefaultItemImage } from '@/components/artwork/default-item-image';

const IMAGE_TO_TILE_RATIO = 0.82;

interface ItemImageProps {
  url: string | null;
  size: number;
  /** A smaller picture that is shown while `url` loads. */
  placeholderUrl?: string | null;
  /** Omits the tile's color, for a parent that is already light. */
  isPlain?: boolean;
}

/** An item's picture on a square tile. A missing picture or a failed load shows the default image. */
export function ItemImage({ url, size, placeholderUrl, isPlain }: ItemImageProps) {
  const { t } = useTranslation();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const imageSize = size * IMAGE_TO_TILE_RATIO;

  return (
    <View
      className={twJoin('items-center justify-center rounded-[14px]', !isPlain && 'bg-image-background')}
      style={{ width: size, height: size }}
    >
      {url && url !== failedUrl ? (
        <Image
          source={resolveApiUrl(url)}
          placeholder={placeholderUrl && resolveApiUrl(placeholderUrl)}
          placeholderContentFit="contain"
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
