import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BinShelves } from '@/components/artwork/bin-shelves';
import type { IconName } from '@/constants/icons';

import { Button, type ButtonProps } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Replaces the shelf artwork. */
  icon?: IconName;
  action?: ButtonProps;
}

export function EmptyState({ title, message, icon, action }: EmptyStateProps) {
  return (
    <View className="items-center gap-3 px-3 pb-8 pt-14">
      <View className="mb-2 size-44 items-center justify-center rounded-full bg-accent-soft">
        {icon ? <Icon name={icon} size={72} color="on-accent" /> : <BinShelves variant="empty" width={124} />}
      </View>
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
