import { Pressable } from 'react-native';

import { Text } from './text';

export function LinkButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Pressable role="button" hitSlop={15} onPress={() => onPress()} className="self-start active:opacity-60">
      <Text variant="label" tone="content" className="underline">
        {label}
      </Text>
    </Pressable>
  );
}
