import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';

import { ItemImage } from './item-image';

const NARROW_THUMBNAIL_SIZE = 52;

interface ThumbnailLayoutProps {
  thumbnailUrl: string | null;
  thumbnailSize: number;
  heading: ReactNode;
}

/** A thumbnail beside `heading` and the children. In a narrow layout, the children span the full width. */
export function ThumbnailLayout({
  thumbnailUrl,
  thumbnailSize,
  heading,
  children,
}: PropsWithChildren<ThumbnailLayoutProps>) {
  const isNarrow = useIsNarrowLayout();
  return (
    <View className="gap-2">
      <View className="flex-row gap-3">
        <ItemImage url={thumbnailUrl} size={isNarrow ? NARROW_THUMBNAIL_SIZE : thumbnailSize} />
        <View className="flex-1 justify-center gap-1">
          {heading}
          {!isNarrow && children}
        </View>
      </View>
      {isNarrow && children}
    </View>
  );
}
