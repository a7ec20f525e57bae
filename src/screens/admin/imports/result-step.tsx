import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportCounts, ImportResponse } from '@/api/generated';
import { useSendImportInvitationsMutation } from '@/api/imports';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useOpenTab } from '@/hooks/use-open-tab';

import { CountTiles } from './count-tiles';
import { RefusedRowsDownload } from './refused-rows-download';
import { StepScreen } from './step-screen';

function InvitationNotice({ invitedUserCount }: Pick<ImportResponse, 'invitedUserCount'>) {
  const { t } = useTranslation();
  if (invitedUserCount === null)
    return <Notice tone="warning" icon="email" message={t('imports.invitations.notSent')} />;
  if (invitedUserCount === 0) return <Notice tone="muted" message={t('imports.invitations.notNeeded')} />;
  return <Notice tone="success" message={t('imports.invitations.sent', { count: invitedUserCount })} />;
}

/** The button disappears once the invitations are sent. */
function InvitationButton({ job }: { job: ImportResponse }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { mutate: sendInvitations, isPending, error } = useSendImportInvitationsMutation(job.id);
  return (
    <>
      {job.invitedUserCount === null && (
        <Button icon="send" label={t('imports.invitations.open')} onPress={sheet.open} />
      )}
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('imports.invitations.title')}
        description={t('imports.invitations.description')}
        confirmLabel={t('imports.invitations.confirm')}
        isPending={isPending}
        error={error}
        onConfirm={() => sendInvitations(undefined, { onSuccess: sheet.close })}
      />
    </>
  );
}

export function ResultStep({ job, counts }: { job: ImportResponse; counts: ImportCounts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();

  useEffect(() => {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }, []);

  const footer = (
    <>
      {job.kind === 'items' && (
        <Button icon="search" label={t('catalog.searchAction')} onPress={() => openTab('Catalog')} />
      )}
      {job.kind === 'stock' && (
        <Button icon="stock" label={t('imports.result.openStock')} onPress={() => openTab('Stock')} />
      )}
      {job.kind === 'users' && <InvitationButton job={job} />}
      <Button variant="secondary" label={t('common.done')} onPress={navigation.goBack} />
    </>
  );

  return (
    <StepScreen job={job} step="import" footer={footer}>
      <ScreenScrollView>
        <View className="items-center gap-1 px-3 py-5">
          <View className="mb-3 size-24 items-center justify-center rounded-full bg-accent">
            <Icon name="check" size={48} color="on-accent" />
          </View>
          <Text role="heading" variant="subtitle" className="text-center">
            {t('imports.result.title')}
          </Text>
          <Text tone="muted" className="text-center">
            {t(`imports.kinds.${job.kind}.completed`)}
          </Text>
        </View>
        <CountTiles counts={counts} />
        {job.kind === 'users' && <InvitationNotice invitedUserCount={job.invitedUserCount} />}
        {counts.newSuppliers > 0 && (
          <Notice
            tone="warning"
            icon="supplier"
            message={t('imports.newSuppliers', { count: counts.newSuppliers })}
          />
        )}
        {counts.refused > 0 && <RefusedRowsDownload importId={job.id} />}
      </ScreenScrollView>
    </StepScreen>
  );
}
