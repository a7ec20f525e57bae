import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InboxEntry } from '@/api/generated';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { useOpenInboxEntry } from '@/hooks/use-open-inbox-entry';
import { describeInboxEntry, getRefOrderNo } from '@/lib/inbox-entries';
import { joinParts } from '@/lib/text';

export function InboxEntryCard({ entry }: { entry: InboxEntry }) {
  const { t } = useTranslation();
  const localeFormat = useLocaleFormat();
  const openEntry = useOpenInboxEntry();
  const { icon, tint, title, detail } = describeInboxEntry(t, localeFormat, entry.payload);
  const caption = joinParts(getRefOrderNo(entry), localeFormat.formatElapsedTime(entry.createdAt));

  return (
    <Card
      aria-label={joinParts(entry.unread && t('inbox.unread'), title, detail, caption)}
      onPress={() => openEntry(entry)}
      className="flex-row"
    >
      <IconTile icon={icon} tint={entry.unread ? tint : 'grey'} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-2">
          <Text variant="strong" className="flex-1">
            {title}
          </Text>
          {entry.unread && <View className="mt-1.5 size-2.5 rounded-full bg-content" />}
        </View>
        <Text tone={entry.unread ? 'content' : 'muted'} numberOfLines={3} className="text-[14px]">
          {detail}
        </Text>
        <Text variant="caption" className="mt-0.5">
          {caption}
        </Text>
      </View>
    </Card>
  );
}
