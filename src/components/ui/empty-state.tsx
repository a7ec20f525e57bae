import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { BinShelves } from '@/components/artwork/bin-shelves';
import type { IconName } from '@/constants/icons';

import { Button, type ButtonProps } from './button';
import { Icon } from './icon';
import { Text } from './text';

const MIN_TALL_WINDOW_HEIGHT = 780;

function EmptyArtwork({ icon }: { icon: IconName | undefined }) {
  return (
    <View className="mb-2 size-44 items-center justify-center rounded-full bg-accent-soft">
      <BinShelves variant="empty" width={124} />
      {icon && (
        <View className="absolute -bottom-1 -end-2 size-[68px] items-center justify-center rounded-full border-4 border-background bg-banner">
          <Icon name={icon} size={28} color="accent" />
        </View>
      )}
    </View>
  );
}

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Adds a badge to the shelf artwork. */
  icon?: IconName;
  action?: ButtonProps;
  /** Reduces the top padding, for a list that starts in the lower half of its screen. */
  isCompact?: boolean;
}

export function EmptyState({ title, message, icon, action, isCompact }: EmptyStateProps) {
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  return (
    <View className={twJoin('items-center gap-3 px-3 pb-8', isTallWindow && !isCompact ? 'pt-20' : 'pt-4')}>
      <EmptyArtwork icon={icon} />
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} className="mt-2 px-7" />}
    </View>
  );
}

/** The empty state of a list that a search or filter has narrowed to nothing. */
export function NoResultsState({ message, onClear }: { message?: string; onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('common.noResults')}
      message={message ?? t('common.noResultsHint')}
      action={{ label: t('common.clearFilters'), variant: 'secondary', onPress: onClear }}
    />
  );
}
