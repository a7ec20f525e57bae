import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Logo } from '@/components/artwork/logo';
import { CartButton } from '@/components/cart/cart-button';
import { InitialsBadge } from '@/components/ui/initials-badge';
import { useOpenTab } from '@/hooks/use-open-tab';
import { InboxButton } from '@/screens/inbox/inbox-button';
import { useCurrentUser } from '@/stores/session-store';

export function HomeTitleBar() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const user = useCurrentUser();

  return (
    <View className="min-h-[50px] flex-row items-center">
      <View className="flex-1 items-start">
        <Pressable
          role="button"
          aria-label={t('common.tabs.profile')}
          hitSlop={4}
          onPress={() => openTab('Profile')}
          className="active:opacity-60"
        >
          <InitialsBadge fullName={user.fullName} variant="surface" />
        </Pressable>
      </View>
      <Logo size={28} />
      <View className="flex-1 flex-row justify-end gap-2.5">
        <InboxButton />
        <CartButton />
      </View>
    </View>
  );
}
