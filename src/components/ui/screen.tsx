import { useNavigation } from '@react-navigation/native';
import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP } from '@/constants/layout';
import { useIsTabScreen } from '@/hooks/use-screen-scroll';

import { IconButton } from './icon-button';
import { Text } from './text';

export const FooterHeightContext = createContext(0);

interface TitleBarProps {
  title?: string;
  subtitle?: ReactNode;
  /** IconButtons at the end of the title bar. */
  actions?: ReactNode;
}

function Subtitle({ children }: PropsWithChildren) {
  return typeof children === 'string' ? (
    <Text variant="caption" numberOfLines={1}>
      {children}
    </Text>
  ) : (
    children
  );
}

function TabTitleBar({ title, subtitle, actions }: TitleBarProps) {
  return (
    <View className="min-h-[50px] flex-row items-center gap-2.5">
      <View className="flex-1">
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
        <Subtitle>{subtitle}</Subtitle>
      </View>
      {actions}
    </View>
  );
}

function StackTitleBar({ title, subtitle, actions }: TitleBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-[50px] flex-row items-center gap-2">
      <IconButton icon="chevronLeft" label={t('common.back')} onPress={navigation.goBack} />
      <View className="flex-1 items-center">
        <Text role="heading" variant="heading" numberOfLines={2} className="text-center">
          {title}
        </Text>
        <Subtitle>{subtitle}</Subtitle>
      </View>
      <View className="min-w-11 flex-row gap-2.5">{actions}</View>
    </View>
  );
}

interface ScreenProps extends TitleBarProps {
  /** Replaces the title bar. */
  titleBar?: ReactNode;
  /** Stays under the title while the content scrolls: a search field, chips or segments. */
  toolbar?: ReactNode;
  /** The main action, kept above the keyboard and the safe area. */
  footer?: ReactNode;
}

/** The frame of every screen. Its child is a ScreenScrollView, ScreenList or QueryList. */
export function Screen({
  titleBar,
  toolbar,
  footer,
  children,
  ...titleBarProps
}: PropsWithChildren<ScreenProps>) {
  const insets = useSafeAreaInsets();
  const TitleBar = useIsTabScreen() ? TabTitleBar : StackTitleBar;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="w-full max-w-xl flex-1 self-center">
        <View className="gap-3 px-5 pb-3 pt-2">
          {titleBar ?? <TitleBar {...titleBarProps} />}
          {toolbar}
        </View>
        <FooterHeightContext value={footer ? footerHeight : 0}>{children}</FooterHeightContext>
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            className="border-t border-border bg-surface"
            style={{ paddingBottom: insets.bottom + GAP }}
          >
            <View className="w-full max-w-xl gap-2.5 self-center px-5 pt-3">{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
