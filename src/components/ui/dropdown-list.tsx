import { type PropsWithChildren, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StatusBar, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, GUTTER, MAX_CONTENT_WIDTH } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { PaletteScope } from '@/providers/palette-scope';

import { type Option, OptionRow } from './option-row';
import { SearchField } from './search-field';
import { Text } from './text';

// Dropdown adds Android's status bar height to a position that includes it in an edge-to-edge window.
const ANCHORED_STYLE: ViewStyle = { top: -(StatusBar.currentHeight ?? 0) };

export interface OptionListProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Adds a search field and moves the list to the top, clear of the keyboard. The caller filters `options`. */
  search?: { text: string; onChangeText: (text: string) => void };
  onEndReached?: () => void;
  emptyMessage?: string;
}

/** A list of options anchored to its child. */
export function DropdownList<Value extends string>({
  isOpen,
  onClose,
  options,
  value,
  onChange,
  search,
  onEndReached,
  emptyMessage,
  children,
}: PropsWithChildren<OptionListProps<Value> & { isOpen: boolean; onClose: () => void }>) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const anchorRef = useRef<View>(null);
  const dropdownRef = useRef<IDropdownRef>(null);
  const [position, setPosition] = useState<'top' | 'bottom'>('bottom');
  const width = Math.min(windowWidth, MAX_CONTENT_WIDTH) - 2 * GUTTER;

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    anchorRef.current?.measureInWindow((_x, y) => {
      setPosition(y > windowHeight / 2 ? 'top' : 'bottom');
      dropdownRef.current?.open();
    });
  }, [isOpen, windowHeight]);

  function selectOption(option: Option<Value>): void {
    dropdownRef.current?.close();
    onChange(option.value);
  }

  return (
    <View ref={anchorRef} collapsable={false}>
      {children}
      <Dropdown
        ref={dropdownRef}
        // Dropdown writes an index into each option, so it gets copies.
        data={options.map((option) => ({ ...option }))}
        labelField="label"
        valueField="value"
        onChange={selectOption}
        onBlur={onClose}
        placeholder=""
        renderRightIcon={() => null}
        style={{ height: 0, overflow: 'hidden' }}
        dropdownPosition={position}
        inverted={false}
        autoScroll={false}
        backgroundColor="rgba(0, 0, 0, 0.4)"
        containerStyle={{
          ...(search ? { position: 'absolute', top: insets.top + GAP } : ANCHORED_STYLE),
          width,
          left: (windowWidth - width) / 2,
          padding: 6,
          borderRadius: 22,
          borderColor: palette.border,
          backgroundColor: palette.surface,
        }}
        renderItem={(option: Option<Value>) => (
          <PaletteScope>
            <OptionRow
              {...option}
              isPlain
              isSelected={option.value === value}
              onPress={() => selectOption(option)}
            />
          </PaletteScope>
        )}
        search={search !== undefined}
        renderInputSearch={() => (
          <PaletteScope className="pb-1.5">
            {search && (
              <SearchField
                placeholder={t('common.search')}
                value={search.text}
                onChangeText={search.onChangeText}
              />
            )}
          </PaletteScope>
        )}
        flatListProps={{
          role: 'radiogroup',
          accessibilityLabel: t('common.options'),
          onEndReached,
          ListEmptyComponent: (
            <PaletteScope className="p-4">
              <Text tone="muted">{emptyMessage ?? t('common.noResults')}</Text>
            </PaletteScope>
          ),
        }}
      />
    </View>
  );
}
