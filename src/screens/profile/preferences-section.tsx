import { useTranslation } from 'react-i18next';

import { useUpdateProfileMutation } from '@/api/profile';
import { useStoreOptions } from '@/components/stores/use-store-options';
import { RowGroup } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { findOptionLabel } from '@/components/ui/option-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import { SelectMenu } from '@/components/ui/select-menu';
import { useDisclosure } from '@/hooks/use-disclosure';
import { LANGUAGE_OPTIONS } from '@/locales';
import { usePreferencesStore } from '@/stores/preferences-store';
import { useCurrentUser } from '@/stores/session-store';

const APPEARANCE_SETTINGS = ['system', 'light', 'dark'] as const;

function HomeStoreRow() {
  const { t } = useTranslation();
  const { homeStore } = useCurrentUser();
  const { mutate, isPending } = useUpdateProfileMutation();
  const storeOptions = useStoreOptions(homeStore?.id, (store) => mutate({ homeStoreId: store.id }));
  const value = isPending ? t('common.saving') : (homeStore?.name ?? t('common.choose'));

  return (
    <SelectMenu
      {...storeOptions}
      renderTrigger={(openMenu) => (
        <MenuRow icon="store" tint="blue" label={t('profile.homeStore')} value={value} onPress={openMenu} />
      )}
    />
  );
}

function LanguageRow() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const sheet = useDisclosure();
  const { mutate, isPending } = useUpdateProfileMutation();
  const value = isPending ? t('common.saving') : findOptionLabel(LANGUAGE_OPTIONS, user.language);

  return (
    <>
      <MenuRow
        icon="language"
        tint="purple"
        label={t('profile.language')}
        value={value}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('profile.language')}
        options={LANGUAGE_OPTIONS}
        value={user.language}
        onChange={(language) => mutate({ language })}
      />
    </>
  );
}

function AppearanceRow() {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const setting = usePreferencesStore((preferences) => preferences.appearance);
  const options = APPEARANCE_SETTINGS.map((value) => ({ value, label: t(`profile.appearances.${value}`) }));

  return (
    <>
      <MenuRow
        icon="appearance"
        tint="grey"
        label={t('profile.appearance')}
        value={findOptionLabel(options, setting)}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('profile.appearance')}
        options={options}
        value={setting}
        onChange={(appearance) => usePreferencesStore.setState({ appearance })}
      />
    </>
  );
}

export function PreferencesSection() {
  return (
    <RowGroup>
      <HomeStoreRow />
      <LanguageRow />
      <AppearanceRow />
    </RowGroup>
  );
}
