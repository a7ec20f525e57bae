import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/layout';
import { useAndroidBackButton } from '@/hooks/use-android-back-button';

import { IsInSheetContext } from './base-input';
import { Text } from './text';

// Even the tallest sheet leaves a touch target that closes it.
const MIN_BACKDROP_HEIGHT = 48;

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.closeSheetHint')}
    />
  );
}

// The library's own background and handle have English accessibility labels.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="rounded-t-[28px] bg-surface" />;
}

function SheetHandle() {
  return <View className="my-2.5 h-[5px] w-10 self-center rounded-full bg-muted/30" />;
}

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  description?: string;
}

/** A bottom sheet as high as its content. Its children are mounted only while it is shown. */
export function Sheet({ isOpen, onClose, title, description, children }: PropsWithChildren<SheetProps>) {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);

  useEffect(() => {
    if (isOpen === isPresented.current) return;
    isPresented.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) {
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  useAndroidBackButton(onClose, { isEnabled: isOpen });

  // A sheet renders above the navigator, so it would cover the screen that a link or a toast opens.
  useEffect(() => {
    if (isOpen) return navigation.addListener('blur', () => onClose());
  }, [isOpen, navigation, onClose]);

  /** The library ignores a dismissal before the first layout, as after an instant scan, and then opens. */
  function repeatIgnoredDismissal(index: number): void {
    if (index >= 0 && !isPresented.current) modalRef.current?.dismiss();
  }

  /** Reports a dismissal by gesture or backdrop, which `isOpen` did not cause. */
  function handleDismiss(): void {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={repeatIgnoredDismissal}
      onDismiss={handleDismiss}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + MIN_BACKDROP_HEIGHT}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="w-full max-w-xl gap-3 self-center px-5 pt-2"
          style={{ paddingBottom: insets.bottom + GUTTER }}
        >
          <View className="mb-1 gap-1">
            <Text role="heading" variant="subtitle">
              {title}
            </Text>
            {description ? <Text tone="muted">{description}</Text> : null}
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
