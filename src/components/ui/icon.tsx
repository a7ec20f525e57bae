import { SymbolView } from 'expo-symbols';
import { PixelRatio, Platform, View } from 'react-native';

import { type IconName, ICONS } from '@/constants/icons';
import type { ColorName } from '@/constants/palettes';
import { usePalette } from '@/hooks/use-palette';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A color outside the palette, which overrides `color`. */
  tintColor?: string;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'content', tintColor }: IconProps) {
  const palette = usePalette();
  const [sfSymbol, materialSymbol] = ICONS[name];
  // Android draws the symbol as text, which the system font scale would enlarge past its box.
  const glyphSize = Platform.OS === 'android' ? size / PixelRatio.getFontScale() : size;

  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios: sfSymbol, android: materialSymbol, web: materialSymbol }}
        size={glyphSize}
        tintColor={tintColor ?? palette[color]}
        style={{ width: size, height: size }}
      />
    </View>
  );
}
