import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { findOptionLabel } from '@/components/ui/option-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { LANGUAGE_OPTIONS } from '@/locales';
import { usePreferencesStore } from '@/stores/preferences-store';

import { useDisplayLanguage } from './use-display-language';

export function LanguageButton() {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const displayLanguage = useDisplayLanguage();
  const languageName = findOptionLabel(LANGUAGE_OPTIONS, displayLanguage);

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('profile.language')}, ${languageName}`}
        hitSlop={4}
        onPress={sheet.open}
        className="h-11 flex-row items-center gap-2 rounded-full border border-white/25 bg-brand px-4 active:opacity-60"
      >
        <Icon name="language" size={18} color="white" />
        <Text variant="label" className="text-white">
          {languageName}
        </Text>
      </Pressable>
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('profile.language')}
        options={LANGUAGE_OPTIONS}
        value={displayLanguage}
        onChange={(language) => usePreferencesStore.setState({ language })}
      />
    </>
  );
}
