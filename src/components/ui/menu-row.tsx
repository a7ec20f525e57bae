import { Pressable, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { twJoin } from 'tailwind-merge';

import type { IconName } from '@/constants/icons';
import type { TileTint } from '@/constants/palettes';

import { Icon } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

const ROW_CLASSES = 'min-h-[58px] flex-row items-center gap-3 py-2.5 active:opacity-60';
const KNOB_TRAVEL = 20;
const KNOB_DURATION_MS = 150;

interface RowProps {
  icon: IconName;
  tint: TileTint;
  label: string;
  description?: string;
  value?: string;
}

/** The value moves below the label when both do not fit on one line. */
function RowContent({ icon, tint, label, description, value }: RowProps) {
  return (
    <>
      <IconTile icon={icon} tint={tint} size={38} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="strong" className="shrink">
            {label}
          </Text>
          {value ? (
            <Text tone="muted" numberOfLines={1} className="shrink">
              {value}
            </Text>
          ) : null}
        </View>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
    </>
  );
}

export function MenuRow({ onPress, ...rowProps }: RowProps & { onPress: () => void }) {
  return (
    <Pressable role="button" onPress={onPress} className={ROW_CLASSES}>
      <RowContent {...rowProps} />
      <View className="-mx-1.5">
        <Icon name="chevronRight" size={18} color="muted" />
      </View>
    </Pressable>
  );
}

interface SwitchRowProps extends RowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({ isOn, onChange, disabled, ...rowProps }: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      className={ROW_CLASSES}
    >
      <RowContent {...rowProps} />
      <View
        className={twJoin(
          'h-[30px] w-[50px] items-start justify-center rounded-full border px-[2px]',
          isOn ? 'border-muted/60 bg-banner' : 'border-transparent bg-muted/40',
          disabled && 'opacity-40',
        )}
      >
        <Animated.View
          style={{
            transform: [{ translateX: isOn ? KNOB_TRAVEL : 0 }],
            transitionProperty: 'transform',
            transitionDuration: KNOB_DURATION_MS,
          }}
        >
          <View className={twJoin('size-6 rounded-full', isOn ? 'bg-accent' : 'bg-white')} />
        </Animated.View>
      </View>
    </Pressable>
  );
}
