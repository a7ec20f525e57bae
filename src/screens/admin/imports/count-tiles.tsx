import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import type { ImportCounts, RowAction } from '@/api/generated';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import type { TileTint } from '@/constants/palettes';
import { useLocaleFormat } from '@/hooks/use-locale-format';

const TILES: { action: RowAction; icon: IconName; tint: TileTint }[] = [
  { action: 'created', icon: 'plus', tint: 'green' },
  { action: 'updated', icon: 'edit', tint: 'blue' },
  { action: 'unchanged', icon: 'check', tint: 'grey' },
  { action: 'refused', icon: 'block', tint: 'rose' },
];

interface CountTilesProps {
  counts: ImportCounts;
  /** Turns the tiles into tabs. */
  selection?: { value: RowAction; onChange: (action: RowAction) => void };
}

/** The number of rows with each action. */
export function CountTiles({ counts, selection }: CountTilesProps) {
  const { t } = useTranslation();
  const { formatNumber } = useLocaleFormat();
  const getLabel = (action: RowAction) => t(`imports.actions.${action}`, { count: counts[action] });

  return (
    <View role={selection ? 'tablist' : 'list'} className="flex-row flex-wrap gap-2">
      {TILES.map(({ action, icon, tint }) => (
        <Card
          key={action}
          accessible
          role={selection ? 'tab' : 'listitem'}
          aria-label={`${getLabel(action)}, ${counts[action]}`}
          aria-selected={selection && action === selection.value}
          onPress={selection && (() => selection.onChange(action))}
          className={twJoin(
            'grow basis-[45%] flex-row items-center gap-2 border-2 p-2',
            action === selection?.value ? 'border-content' : 'border-surface',
          )}
        >
          <IconTile icon={icon} tint={counts[action] > 0 ? tint : 'grey'} size={38} />
          <View className="flex-1">
            <Text variant="heading">{formatNumber(counts[action])}</Text>
            <Text variant="caption">{getLabel(action)}</Text>
          </View>
        </Card>
      ))}
    </View>
  );
}
