import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextStyle, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import type { IconName } from '@/constants/icons';

import { BaseInput, type BaseInputProps } from './base-input';
import { Field, FIELD_BOX_CLASSES, type FieldProps } from './field';
import { Icon } from './icon';
import { IconButton } from './icon-button';

const SINGLE_LINE_STYLE: TextStyle = { flex: 1, minHeight: 52 };
const MULTILINE_STYLE: TextStyle = { flex: 1, minHeight: 92, paddingVertical: 14, textAlignVertical: 'top' };

export interface TextFieldProps extends FieldProps, BaseInputProps {
  icon?: IconName;
  trailing?: ReactNode;
}

/** With `secureTextEntry`, it adds a button that reveals the text. */
export function TextField({
  label,
  labelAccessory,
  hint,
  error,
  icon,
  trailing,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={label} labelAccessory={labelAccessory} hint={hint} error={error}>
      <View className={twMerge(FIELD_BOX_CLASSES, isFocused && 'border-content', error && 'border-danger')}>
        {icon && <Icon name={icon} size={20} color={isFocused ? 'content' : 'muted'} />}
        <BaseInput
          aria-label={label}
          secureTextEntry={secureTextEntry && !isRevealed}
          style={inputProps.multiline ? MULTILINE_STYLE : SINGLE_LINE_STYLE}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
        {secureTextEntry && (
          <View className="-me-3">
            <IconButton
              variant="plain"
              icon={isRevealed ? 'hide' : 'show'}
              label={t(isRevealed ? 'common.hideText' : 'common.showText')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}
