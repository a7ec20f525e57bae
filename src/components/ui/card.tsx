import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

const CARD_CLASSES = 'gap-3 rounded-card bg-surface p-4';

/** With `onPress`, the card is one button and must contain no other control. */
export function Card({ onPress, className, ...props }: ViewProps & { onPress?: () => void }) {
  if (!onPress) return <View className={twMerge(CARD_CLASSES, className)} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={twMerge(CARD_CLASSES, 'active:opacity-70', className)}
      {...props}
    />
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}

/** A card whose children are rows, with a divider between each two. */
export function RowGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card className="gap-0 py-0">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
