import { View } from 'react-native';

import type { StoreOverview } from '@/api/generated';

export function QuickActions({ overview }: { overview: StoreOverview }) {
  return <View key={overview.store.id} className="flex-row gap-2"></View>;
}
