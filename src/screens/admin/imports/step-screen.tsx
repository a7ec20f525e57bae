import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import type { ImportResponse } from '@/api/generated';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

const STEPS = ['mapping', 'preview', 'import'] as const;

type Step = (typeof STEPS)[number];

function StepIndicator({ currentStep }: { currentStep: Step }) {
  const { t } = useTranslation();
  const currentIndex = STEPS.indexOf(currentStep);
  const label = t('imports.stepLabel', {
    stepNumber: currentIndex + 1,
    stepCount: STEPS.length,
    name: t(`imports.steps.${currentStep}`),
  });

  return (
    <View accessible role="status" aria-label={label} className="flex-row gap-2">
      {STEPS.map((step, index) => (
        <View key={step} className="flex-1 gap-1.5">
          <View
            className={twJoin('h-1.5 rounded-full', index <= currentIndex ? 'bg-content' : 'bg-border')}
          />
          <Text variant="label" tone={step === currentStep ? 'content' : 'muted'} numberOfLines={1}>
            {t(`imports.steps.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface StepScreenProps {
  job: ImportResponse;
  step: Step;
  footer?: ReactNode;
}

/** The frame that the steps of an import share. */
export function StepScreen({ job, step, footer, children }: PropsWithChildren<StepScreenProps>) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t(`imports.kinds.${job.kind}.screenTitle`)}
      subtitle={job.fileName}
      toolbar={<StepIndicator currentStep={step} />}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
