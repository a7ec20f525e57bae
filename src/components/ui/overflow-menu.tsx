import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { TileTint } from '@/constants/palettes';
import { useDisclosure } from '@/hooks/use-disclosure';

import { IconButton } from './icon-button';
import { MenuRow } from './menu-row';
import { Sheet } from './sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  tint: TileTint;
  onPress: () => void;
}

/** The "more" button and its sheet of secondary actions. */
export function OverflowMenu({ title, actions }: { title: string; actions: MenuAction[] }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  function runAction(action: MenuAction): void {
    sheet.close();
    action.onPress();
  }

  return (
    <>
      <IconButton icon="more" label={t('common.moreActions')} onPress={sheet.open} />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={title}>
        <View>
          {actions.map((action) => (
            <MenuRow key={action.label} {...action} onPress={() => runAction(action)} />
          ))}
        </View>
      </Sheet>
    </>
  );
}
