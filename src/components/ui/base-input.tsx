import { createContext, type Ref, use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { useServices } from '@/providers/services-context';

export const IsInSheetContext = createContext(false);

export type BaseInputProps = Omit<TextInputProps, 'className'> & { ref?: Ref<TextInput> };

/** An unboxed text input in the app's typeface, which also works inside a sheet. */
export function BaseInput({ style, ...props }: BaseInputProps) {
  const palette = usePalette();
  const { SheetTextInput } = useServices();
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;

  return (
    <Input
      placeholderTextColor={palette.muted}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        {
          color: palette.content,
          minWidth: 0,
          paddingHorizontal: 0,
          fontFamily: 'Inter_400Regular',
          fontSize: 16,
        },
        style,
      ]}
      {...props}
    />
  );
}
