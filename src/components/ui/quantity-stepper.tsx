import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { twJoin, twMerge } from 'tailwind-merge';

import type { IconName } from '@/constants/icons';
import { MAX_QTY } from '@/constants/limits';

import { BaseInput } from './base-input';
import { Icon } from './icon';

const DIGIT_WIDTH = 13;

function StepButton({
  icon,
  label,
  disabled,
  onPress,
}: {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      hitSlop={5}
      className={twJoin('w-[38px] items-center justify-center active:opacity-50', disabled && 'opacity-30')}
    >
      <Icon name={icon} size={18} />
    </Pressable>
  );
}

interface QuantityStepperProps {
  /** Names what is counted, for screen readers. */
  name: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
  /** Called when the user steps below `min`. The minus button then shows a trash icon. */
  onRemove?: () => void;
  className?: string;
}

export function QuantityStepper({
  name,
  value,
  onChange,
  min = 1,
  max = MAX_QTY,
  step = 1,
  onRemove,
  className,
}: QuantityStepperProps) {
  const { t } = useTranslation();
  // Typed text that `value` does not mirror yet: an emptied field, or a quantity that rounds up to a step.
  const [incompleteText, setIncompleteText] = useState<string | null>(null);
  const text = incompleteText ?? String(value);
  const isAtMinimum = value - step < min;

  function stepValue(delta: number): void {
    void Haptics.selectionAsync();
    setIncompleteText(null);
    onChange(value + delta);
  }

  function handleChangeText(typedText: string): void {
    if (!/^\d*$/.test(typedText)) return;
    const isComplete = typedText !== '' && Number(typedText) >= min;
    setIncompleteText(isComplete && step === 1 ? null : typedText);
    if (isComplete) onChange(Math.min(Number(typedText), max));
  }

  return (
    <View
      className={twMerge('min-h-11 flex-row justify-between self-start rounded-[14px] bg-fill', className)}
    >
      {isAtMinimum && onRemove ? (
        <StepButton icon="delete" label={t('common.quantity.remove', { name })} onPress={onRemove} />
      ) : (
        <StepButton
          icon="minus"
          label={t('common.quantity.decrease', { name })}
          disabled={isAtMinimum}
          onPress={() => stepValue(-step)}
        />
      )}
      <BaseInput
        aria-label={t('common.quantity.label', { name })}
        value={text}
        onChangeText={handleChangeText}
        onBlur={() => setIncompleteText(null)}
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={1.2}
        style={{
          width: Math.max(text.length, 2) * DIGIT_WIDTH,
          textAlign: 'center',
          fontFamily: 'Inter_600SemiBold',
        }}
      />
      <StepButton
        icon="plus"
        label={t('common.quantity.increase', { name })}
        disabled={value + step > max}
        onPress={() => stepValue(step)}
      />
    </View>
  );
}
