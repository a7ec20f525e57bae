import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_SEARCH_LENGTH } from '@/constants/limits';

import { BaseInput, type BaseInputProps } from './base-input';
import { FIELD_BOX_CLASSES } from './field';
import { Icon } from './icon';
import { IconButton } from './icon-button';

interface SearchFieldProps extends BaseInputProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  trailing?: ReactNode;
}

export function SearchField({ trailing, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View className={FIELD_BOX_CLASSES}>
      <Icon name="search" color="muted" />
      <BaseInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_SEARCH_LENGTH}
        style={{ flex: 1, minHeight: 52 }}
        {...inputProps}
      />
      <View className="-mx-3 flex-row items-center">
        {inputProps.value !== '' && (
          <IconButton
            variant="plain"
            icon="close"
            label={t('common.clearSearch')}
            onPress={() => inputProps.onChangeText('')}
          />
        )}
        {trailing}
      </View>
    </View>
  );
}
