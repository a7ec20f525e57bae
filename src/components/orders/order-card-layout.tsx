import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { OrderStatus } from '@/api/generated';
import { Card } from '@/components/ui/card';
import { SplitRow } from '@/components/ui/detail-row';
import { Text } from '@/components/ui/text';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';

import { StatusBadge } from './status-badge';

interface OrderCardLayoutProps {
  title: string;
  status: OrderStatus;
  caption: string;
  amount: string;
  onPress: () => void;
}

/** The card of an order or a draft. In a narrow layout, the status is beside the amount, not the title. */
export function OrderCardLayout({
  title,
  status,
  caption,
  amount,
  onPress,
  children,
}: PropsWithChildren<OrderCardLayoutProps>) {
  if (useIsNarrowLayout()) {
    return (
      <Card onPress={onPress} className="gap-2">
        <View>
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{caption}</Text>
        </View>
        {children}
        <SplitRow>
          <StatusBadge status={status} />
          <Text variant="amount" className="grow text-right">
            {amount}
          </Text>
        </SplitRow>
      </Card>
    );
  }

  return (
    <Card onPress={onPress} className="gap-2">
      <SplitRow>
        <Text variant="strong" className="shrink">
          {title}
        </Text>
        <StatusBadge status={status} />
      </SplitRow>
      {children}
      <View className="flex-row items-center gap-3">
        <Text variant="caption" className="flex-1">
          {caption}
        </Text>
        <Text variant="amount">{amount}</Text>
      </View>
    </Card>
  );
}
