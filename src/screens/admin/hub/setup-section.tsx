import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SetupChecklist } from '@/api/generated';
import { SetupProgress } from '@/components/admin/setup-progress';
import { AccentCard } from '@/components/ui/accent-card';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { MenuRow } from '@/components/ui/menu-row';
import type { MenuAction } from '@/components/ui/overflow-menu';
import { Text } from '@/components/ui/text';
import { listRemainingSteps, SETUP_STEPS, type SetupStep } from '@/lib/setup-checklist';

function CompletedStep({ label }: { label: string }) {
  const { t } = useTranslation();
  return (
    <View accessible className="min-h-12 flex-row items-center gap-3 py-2">
      <View className="w-[38px] items-center">
        <Icon name="checkCircle" color="success" />
      </View>
      <Text tone="muted" className="flex-1">
        {label}
      </Text>
      <Text variant="label" tone="success">
        {t('admin.setup.done')}
      </Text>
    </View>
  );
}

/** The set-up checklist. It renders nothing once every step is done. */
export function SetupSection({ checklist }: { checklist: SetupChecklist }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (listRemainingSteps(checklist).length === 0) return null;

  const stepActions: Record<SetupStep, Omit<MenuAction, 'label'>> = {
    hasSite: { icon: 'site', tint: 'green', onPress: () => navigation.navigate('NewSite') },
    hasStore: { icon: 'store', tint: 'blue', onPress: () => navigation.navigate('Sites') },
    hasSupplier: { icon: 'supplier', tint: 'purple', onPress: () => navigation.navigate('AdminSuppliers') },
    hasItem: {
      icon: 'package',
      tint: 'blue',
      onPress: () => navigation.navigate('Imports', { kind: 'items' }),
    },
    hasStock: {
      icon: 'stock',
      tint: 'cyan',
      onPress: () => navigation.navigate('Imports', { kind: 'stock' }),
    },
    hasOtherUser: { icon: 'userAdd', tint: 'rose', onPress: () => navigation.navigate('InviteUser') },
  };

  return (
    <>
      <AccentCard className="pb-5">
        <SetupProgress checklist={checklist} tone="on-accent" />
      </AccentCard>
      <RowGroup>
        {SETUP_STEPS.map((step) =>
          checklist[step] ? (
            <CompletedStep key={step} label={t(`admin.setup.steps.${step}`)} />
          ) : (
            <MenuRow
              key={step}
              {...stepActions[step]}
              label={t(`admin.setup.steps.${step}`)}
              description={t(`admin.setup.hints.${step}`)}
            />
          ),
        )}
      </RowGroup>
    </>
  );
}
