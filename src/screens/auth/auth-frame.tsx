import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BinShelves } from '@/components/artwork/bin-shelves';
import { Logo } from '@/components/artwork/logo';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { PALETTES } from '@/constants/palettes';

import { LanguageButton } from './language-button';

const FADE_COLORS = [PALETTES.dark.brand, `${PALETTES.dark.brand}00`] as const;
// Keeps the button below the focused field above the keyboard.
const BUTTON_CLEARANCE = 110;

/** Shelves that fade out under the wordmark at the side and under the buttons at the top. */
function ShelfBackdrop() {
  return (
    <>
      <View className="absolute -bottom-3 -end-6">
        <BinShelves variant="signIn" width={280} />
        <LinearGradient
          colors={FADE_COLORS}
          start={{ x: 0.15, y: 0 }}
          end={{ x: 0.85, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View className="absolute inset-x-0 top-0 h-32">
        <LinearGradient colors={FADE_COLORS} locations={[0.4, 1]} style={StyleSheet.absoluteFill} />
      </View>
    </>
  );
}

interface AuthFrameProps {
  title: string;
  description?: string;
  /** Adds a back button and omits the tagline. */
  onBack?: () => void;
}

/** The signed-out layout: a form sheet over the dark brand header. */
export function AuthFrame({ title, description, onBack, children }: PropsWithChildren<AuthFrameProps>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-brand" style={{ paddingTop: insets.top }}>
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bottomOffset={BUTTON_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="w-full max-w-xl grow gap-2 self-center overflow-hidden px-6 pb-7 pt-3">
          <ShelfBackdrop />
          <View className="grow flex-row justify-between pb-4">
            <View>
              {onBack && (
                <IconButton variant="brand" icon="chevronLeft" label={t('common.back')} onPress={onBack} />
              )}
            </View>
            <LanguageButton />
          </View>
          <View className="flex-row items-center gap-2">
            <Logo size={40} />
            <Text variant="title" className="text-4xl text-white">
              Partrun
            </Text>
          </View>
          {!onBack && <Text className="text-lg text-white/80">{t('auth.tagline')}</Text>}
        </View>
        <View
          className="-mx-px rounded-t-[32px] border-x border-t border-border bg-surface"
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="w-full max-w-xl gap-4 self-center px-6 py-7">
            <View className="gap-1">
              <Text role="heading" variant="title">
                {title}
              </Text>
              {description ? <Text tone="muted">{description}</Text> : null}
            </View>
            {children}
          </View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
