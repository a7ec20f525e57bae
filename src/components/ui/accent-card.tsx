import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { ACCENT_GRADIENT } from '@/constants/palettes';

/** The lime card for a screen's main fact. Its text uses `tone="on-accent"`. */
export function AccentCard({ className, children, ...props }: ViewProps) {
  return (
    <View className={twMerge('overflow-hidden rounded-hero bg-accent px-5 py-4', className)} {...props}>
      <LinearGradient
        colors={ACCENT_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
