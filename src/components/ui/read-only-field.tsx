import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Field, FIELD_BOX_CLASSES } from './field';
import { Icon } from './icon';
import { Text } from './text';

/** A form value that cannot be edited. Unlike an input, it wraps a long value. */
export function ReadOnlyField({ label, value, hint }: { label: string; value: string; hint?: string }) {
  return (
    <Field label={label} hint={hint}>
      <View className={twMerge(FIELD_BOX_CLASSES, 'bg-fill py-2')}>
        <Text tone="muted" className="min-w-0 flex-1 text-lg">
          {value}
        </Text>
        <Icon name="lock" size={18} color="muted" />
      </View>
    </Field>
  );
}
