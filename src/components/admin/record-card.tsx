import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface RecordCardProps {
  /** An IconTile or InitialsBadge. */
  leading: ReactNode;
  title: string;
  description: string;
  detail?: string;
  badge?: ReactNode;
  onPress: () => void;
}

/** A row of an administration list, which opens its record. */
export function RecordCard({ leading, title, description, detail, badge, onPress }: RecordCardProps) {
  return (
    <Card onPress={onPress} className="flex-row items-center py-3.5 pe-2.5">
      {leading}
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="caption">{description}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
        {badge ? <View className="mt-1.5 flex-row">{badge}</View> : null}
      </View>
      <Icon name="chevronRight" size={18} color="muted" />
    </Card>
  );
}
