import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { getInitials } from '@/lib/text';

import { Text } from './text';

const VARIANT_CLASSES = {
  fill: { circle: 'size-11 bg-fill', text: '' },
  surface: { circle: 'size-11 bg-surface', text: '' },
  accent: { circle: 'size-[58px] bg-accent', text: 'text-xl text-on-accent' },
};

export function InitialsBadge({
  fullName,
  variant = 'fill',
}: {
  fullName: string;
  variant?: keyof typeof VARIANT_CLASSES;
}) {
  const classes = VARIANT_CLASSES[variant];
  return (
    <View aria-hidden className={twJoin('items-center justify-center rounded-full', classes.circle)}>
      <Text maxFontSizeMultiplier={1} className={twJoin('font-inter-bold', classes.text)}>
        {getInitials(fullName)}
      </Text>
    </View>
  );
}
