import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import type { IconName } from '@/constants/icons';

import { Icon } from './icon';
import { InlineMessage } from './notice';
import { Text } from './text';

export const FIELD_BOX_CLASSES =
  'min-h-[54px] flex-row items-center gap-2.5 rounded-control border border-border bg-surface px-4';

export interface FieldProps {
  label: string;
  /** Shown opposite the label, such as a link. */
  labelAccessory?: ReactNode;
  hint?: string;
  error?: string;
}

/** The label above a control, and the error or hint below it. */
export function Field({ label, labelAccessory, hint, error, children }: PropsWithChildren<FieldProps>) {
  return (
    <View className="gap-1.5">
      <View className="flex-row justify-between gap-3">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {labelAccessory}
      </View>
      {children}
      {error ? <InlineMessage tone="danger" message={error} /> : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

interface FieldButtonProps {
  label: string;
  valueLabel: string | undefined;
  placeholder: string;
  icon?: IconName;
  hasError?: boolean;
  onPress: () => void;
}

/** The box of a field whose value is chosen in a picker. */
export function FieldButton({ label, valueLabel, placeholder, icon, hasError, onPress }: FieldButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${valueLabel ?? placeholder}`}
      onPress={onPress}
      className={twMerge(FIELD_BOX_CLASSES, 'active:opacity-70', hasError && 'border-danger')}
    >
      {icon && <Icon name={icon} size={20} color="muted" />}
      <Text tone={valueLabel ? 'content' : 'muted'} numberOfLines={1} className="flex-1 text-lg">
        {valueLabel ?? placeholder}
      </Text>
      <Icon name="chevronDown" size={18} />
    </Pressable>
  );
}
