import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/hooks/use-is-online';
import { presentToast } from '@/stores/active-toast';

import { Button } from './button';
import { ErrorNotice, OfflineHint } from './notice';
import { Screen } from './screen';
import { ScreenScrollView } from './screen-scroll-view';
import { UnsavedChangesPrompt } from './unsaved-changes-prompt';

interface FormScreenProps<Result> {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  isDirty: boolean;
  /** The mutation that `onSubmit` starts. */
  mutation: { isPending: boolean; error: Error | null } & (
    { isSuccess: true; data: Result } | { isSuccess: false }
  );
  onSubmit: () => void;
  submitLabel?: string;
  savedMessage?: string;
  /** Leaves the screen after the save. The default goes back. */
  onSaved?: (result: Result) => void;
}

/** A screen of fields with a save button, the save's error, and the unsaved-changes prompt. */
export function FormScreen<Result>({
  isDirty,
  mutation,
  onSubmit,
  submitLabel,
  savedMessage,
  onSaved,
  children,
  ...titleBarProps
}: PropsWithChildren<FormScreenProps<Result>>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  const leaveIfSaved = useEffectEvent(() => {
    if (!mutation.isSuccess) return;
    presentToast({ message: savedMessage ?? t('forms.saved') });
    if (onSaved) {
      onSaved(mutation.data);
    } else {
      navigation.goBack();
    }
  });
  // An effect runs after the render that disables the prompt; a mutation callback would run before it.
  useEffect(() => leaveIfSaved(), [mutation.isSuccess]);

  const footer = (
    <>
      <OfflineHint />
      <ErrorNotice error={mutation.error} />
      <Button
        label={submitLabel ?? t('common.save')}
        isPending={mutation.isPending || mutation.isSuccess}
        disabled={!isOnline}
        onPress={onSubmit}
      />
    </>
  );

  return (
    <Screen {...titleBarProps} footer={footer}>
      <ScreenScrollView>
        <View className="gap-4">{children}</View>
      </ScreenScrollView>
      <UnsavedChangesPrompt hasUnsavedChanges={isDirty && !mutation.isSuccess} />
    </Screen>
  );
}
