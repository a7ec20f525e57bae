import { vars } from 'nativewind';
import { View, type ViewProps } from 'react-native';

import { type Palette, PALETTES } from '@/constants/palettes';
import { useActiveColorScheme } from '@/hooks/use-palette';

/** Converts `#rrggbb` to `r g b`, the form that Tailwind's opacity modifiers need. */
function convertHexToChannels(color: string): string {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16)).join(' ');
}

function createColorVariables(palette: Palette): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(
      Object.entries(palette).map(([name, color]) => [`--${name}`, convertHexToChannels(color)]),
    ),
  );
}

const COLOR_VARIABLES = {
  light: createColorVariables(PALETTES.light),
  dark: createColorVariables(PALETTES.dark),
};

/** A view that defines the color variables behind classes such as `bg-surface`. */
export function PaletteScope(props: Omit<ViewProps, 'style'>) {
  return <View {...props} style={COLOR_VARIABLES[useActiveColorScheme()]} />;
}
