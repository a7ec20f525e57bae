import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportKind, ImportStatus, ImportSummary } from '@/api/generated';
import { useImportsQuery } from '@/api/imports';
import { createTemplateRequests } from '@/api/spreadsheets';
import { DownloadRow } from '@/components/documents/download-row';
import { AccentCard } from '@/components/ui/accent-card';
import { Card, RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { CardListSkeleton } from '@/components/ui/skeleton';
import { Text, type Tone } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import type { TileTint } from '@/constants/palettes';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { MAX_IMPORT_MEGABYTES } from '@/lib/picked-file';
import { joinParts } from '@/lib/text';

import { ExampleSheet } from './example-sheet';
import { UploadFooter } from './upload-footer';

const KINDS: ImportKind[] = ['items', 'stock', 'users'];

const STATUS_STYLES: Record<ImportStatus, { icon: IconName; tint: TileTint; tone: Tone }> = {
  mapping: { icon: 'spreadsheet', tint: 'orange', tone: 'warning' },
  previewing: { icon: 'clock', tint: 'blue', tone: 'muted' },
  previewed: { icon: 'checklist', tint: 'orange', tone: 'warning' },
  importing: { icon: 'clock', tint: 'blue', tone: 'muted' },
  completed: { icon: 'check', tint: 'green', tone: 'success' },
  failed: { icon: 'warning', tint: 'rose', tone: 'danger' },
};

function ImportCard({ job }: { job: ImportSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatElapsedTime } = useLocaleFormat();
  const { icon, tint, tone } = STATUS_STYLES[job.status];

  return (
    <Card
      className="flex-row items-center"
      onPress={() => navigation.navigate('Import', { importId: job.id })}
    >
      <IconTile icon={icon} tint={tint} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {job.fileName}
        </Text>
        <Text variant="caption">
          {joinParts(t(`imports.kinds.${job.kind}.label`), formatElapsedTime(job.createdAt))}
        </Text>
        <Text variant="label" tone={tone}>
          {t(`imports.statuses.${job.status}`)}
        </Text>
      </View>
      <Icon name="chevronRight" size={18} color="muted" />
    </Card>
  );
}

function KindIntroduction({ kind }: { kind: ImportKind }) {
  const { t } = useTranslation();
  return (
    <AccentCard className="gap-3 py-5">
      <View className="gap-0.5">
        <Text role="heading" variant="subtitle" tone="on-accent">
          {t(`imports.kinds.${kind}.title`)}
        </Text>
        <Text tone="on-accent">{t(`imports.kinds.${kind}.description`)}</Text>
      </View>
      <ExampleSheet kind={kind} />
      <Text variant="caption" tone="on-accent">
        {t('imports.fileLimits', { maxMegabytes: MAX_IMPORT_MEGABYTES })}
      </Text>
    </AccentCard>
  );
}

/** Starts an import, and lists the recent ones so that each can be resumed. */
export function ImportsScreen({ route }: StaticScreenProps<{ kind?: ImportKind } | undefined>) {
  const { t } = useTranslation();
  const [kind, setKind] = useState(KINDS.find((value) => value === route.params?.kind) ?? 'items');
  const importsQuery = useImportsQuery();

  return (
    <Screen
      title={t('imports.title')}
      toolbar={
        <SegmentedControl
          options={KINDS.map((value) => ({ value, label: t(`imports.kinds.${value}.label`) }))}
          value={kind}
          onChange={setKind}
        />
      }
      footer={<UploadFooter kind={kind} />}
    >
      <QueryList
        query={importsQuery}
        getKey={(job) => job.id}
        renderItem={(job) => <ImportCard job={job} />}
        skeleton={<CardListSkeleton cardCount={2} hasIconTile />}
        isCompact
        header={
          <>
            <KindIntroduction kind={kind} />
            <RowGroup>
              <DownloadRow
                icon="download"
                tint="green"
                label={t('imports.template')}
                description={t('imports.templateDescription')}
                requests={createTemplateRequests(kind)}
              />
            </RowGroup>
            <SectionTitle title={t('imports.history')} />
          </>
        }
        emptyState={<Text tone="muted">{t('imports.historyEmpty')}</Text>}
      />
    </Screen>
  );
}
