import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import type { ImportKind } from '@/api/generated';
import { Text } from '@/components/ui/text';

/** Decorative: the first rows of a file of this kind. The text above it names the same columns. */
export function ExampleSheet({ kind }: { kind: ImportKind }) {
  const { t } = useTranslation();
  const lines = t(`imports.kinds.${kind}.exampleCsv`).split('\n');

  return (
    <View aria-hidden className="rounded-[14px] bg-white/80 px-3">
      {lines.map((line, lineIndex) => (
        <View
          key={line}
          className={twJoin('flex-row gap-2 py-2', lineIndex > 0 && 'border-t border-on-accent/10')}
        >
          {line.split(';').map((cell, cellIndex) => (
            <Text
              key={cell}
              variant={lineIndex === 0 ? 'label' : 'caption'}
              tone="on-accent"
              numberOfLines={1}
              className={cellIndex < 2 ? 'flex-1' : 'w-14 text-right'}
            >
              {cell}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}
