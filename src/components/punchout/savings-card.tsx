import { View } from 'react-native';

import { AccentCard } from '@/components/ui/accent-card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export function SavingsCard({ title, message }: { title: string; message: string }) {
  return (
    <AccentCard aria-live="polite" className="flex-row items-center gap-3 px-4">
      <Icon name="savings" size={32} color="on-accent" />
      <View className="flex-1">
        <Text variant="heading" tone="on-accent">
          {title}
        </Text>
        <Text variant="caption" tone="on-accent">
          {message}
        </Text>
      </View>
    </AccentCard>
  );
}
