/** What a screen shows while a query has no current data. */
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useIsOnline } from '@/hooks/use-is-online';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { hasErrorCode, translateError } from '@/lib/api-error';

import { EmptyState } from './empty-state';
import { Icon } from './icon';
import { ErrorNotice, Notice } from './notice';
import { CardListSkeleton } from './skeleton';
import { Text } from './text';

export interface QueryState<Data = unknown> extends Pick<
  UseQueryResult,
  'error' | 'isFetching' | 'dataUpdatedAt'
> {
  data: Data | undefined;
  refetch: () => Promise<unknown>;
}

/** The state of a record that is missing or out of the user's scope, which a retry cannot load. */
function UnavailableState({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="search"
      title={t('common.notAvailable')}
      message={translateError(t, error)}
      action={navigation.canGoBack() ? { label: t('common.back'), onPress: navigation.goBack } : undefined}
    />
  );
}

/** The offline, error or loading state of a query without data. */
export function QueryPlaceholder({
  query,
  skeleton = <CardListSkeleton />,
  isCompact,
}: {
  query: QueryState;
  skeleton?: ReactNode;
  /** Shows a notice in place of the artwork, for a query that is one section of its screen. */
  isCompact?: boolean;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline && isCompact)
    return <Notice tone="muted" icon="offline" message={t('common.offlineMessage')} />;
  if (!isOnline)
    return (
      <EmptyState icon="offline" title={t('common.offlineTitle')} message={t('common.offlineMessage')} />
    );
  if (!query.error) return skeleton;
  if (isCompact) return <ErrorNotice error={query.error} onRetry={query.refetch} />;
  if (hasErrorCode(query.error, 'not_found', 'forbidden')) return <UnavailableState error={query.error} />;
  return (
    <EmptyState
      icon="warning"
      title={t('common.loadFailed')}
      message={translateError(t, query.error)}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        isPending: query.isFetching,
        onPress: query.refetch,
      }}
    />
  );
}

/** Shown above cached data that could not be refreshed: the cause and the time of the last update. */
export function StaleDataBanner({ query }: { query: QueryState }) {
  const { t } = useTranslation();
  const { formatTime } = useLocaleFormat();
  const isOnline = useIsOnline();
  if (query.dataUpdatedAt === 0 || (isOnline && !query.error)) return null;

  const updateTime = formatTime(new Date(query.dataUpdatedAt).toISOString());
  return (
    <View
      role="status"
      className="min-h-10 flex-row items-center gap-2.5 rounded-[14px] bg-banner px-3.5 py-2"
    >
      <Icon name="offline" size={18} color="white" />
      <View className="flex-1 flex-row flex-wrap gap-x-2">
        <Text variant="label" className="shrink text-white">
          {isOnline ? translateError(t, query.error) : t('common.offline')}
        </Text>
        <Text variant="caption" className="shrink text-white">
          {t('common.lastUpdated', { time: updateTime })}
        </Text>
      </View>
      {isOnline && (
        <Pressable role="button" hitSlop={15} onPress={() => query.refetch()} className="active:opacity-60">
          <Text variant="label" className="text-accent">
            {t('common.retry')}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading, error or offline state. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>) {
  if (query.data === undefined) return <QueryPlaceholder query={query} skeleton={skeleton} />;
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}
