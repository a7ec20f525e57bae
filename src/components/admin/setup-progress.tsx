import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SetupChecklist } from '@/api/generated';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { listRemainingSteps, SETUP_STEPS } from '@/lib/setup-checklist';

export function SetupProgress({
  checklist,
  tone,
}: {
  checklist: SetupChecklist;
  tone: 'content' | 'on-accent';
}) {
  const { t } = useTranslation();
  const stepCount = SETUP_STEPS.length;
  const doneCount = stepCount - listRemainingSteps(checklist).length;
  return (
    <View className="gap-0.5">
      <Text role="heading" variant="heading" tone={tone}>
        {t('admin.setup.title')}
      </Text>
      <Text variant="caption" tone={tone} className="mb-2">
        {t('admin.setup.progress', { doneCount, stepCount })}
      </Text>
      <ProgressBar
        value={doneCount}
        max={stepCount}
        color={tone}
        className={tone === 'on-accent' ? 'bg-on-accent/15' : undefined}
      />
    </View>
  );
}
