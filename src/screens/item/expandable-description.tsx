import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { LinkButton } from '@/components/ui/link-button';
import { Text } from '@/components/ui/text';
import { MAX_FONT_SCALE } from '@/constants/layout';

const LINE_HEIGHT = 20;
const COLLAPSED_LINE_COUNT = 3;

export function ExpandableDescription({ description }: { description: string }) {
  const { t } = useTranslation();
  const lineHeight = LINE_HEIGHT * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const collapsedHeight = COLLAPSED_LINE_COUNT * lineHeight;
  const [fullHeight, setFullHeight] = useState(collapsedHeight);
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = Math.round(fullHeight / lineHeight) > COLLAPSED_LINE_COUNT;
  const height = isLong && !isExpanded ? collapsedHeight : fullHeight;

  return (
    <View className="gap-2">
      <Animated.View
        style={{ height, overflow: 'hidden', transitionProperty: 'height', transitionDuration: 200 }}
      >
        {/* Absolute, so that the text is measured at its full height. */}
        <View
          onLayout={(event) => setFullHeight(event.nativeEvent.layout.height)}
          className="absolute w-full"
        >
          <Text selectable>{description}</Text>
        </View>
      </Animated.View>
      {isLong && (
        <LinkButton
          label={t(isExpanded ? 'item.showLess' : 'item.showMore')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
