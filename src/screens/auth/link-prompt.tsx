import { Pressable } from 'react-native';

import { Text } from '@/components/ui/text';

interface LinkPromptProps {
  question: string;
  label: string;
  onPress: () => void;
}

/** A question followed by a link. The whole line is the touch target. */
export function LinkPrompt({ question, label, onPress }: LinkPromptProps) {
  return (
    <Pressable role="button" onPress={() => onPress()} className="min-h-12 justify-center active:opacity-60">
      <Text tone="muted" className="text-center">
        {question}{' '}
        <Text variant="strong" className="underline">
          {label}
        </Text>
      </Text>
    </Pressable>
  );
}
