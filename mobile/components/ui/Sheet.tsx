import { BottomSheetBackdrop, BottomSheetModal, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { GUTTER } from '@/constants/layout';

import { IconButton } from './IconButton';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { useSheetDismissal } from './useSheetDismissal';

type SheetProps = {
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** Must unmount the sheet. */
  onClose: () => void;
  /** Asks before closing, and disables the swipe down. */
  isDirty?: boolean;
  /** False when the content handles vertical drags itself, as a wheel does. */
  isContentDraggable?: boolean;
};

/**
 * A modal bottom sheet that is open while it is mounted: `{isEditing && <Sheet … />}`.
 *
 * `children` render in a portal, so they see only the contexts of the root layout.
 */
export function Sheet({
  title,
  subtitle,
  children,
  onClose,
  isDirty = false,
  isContentDraggable = true,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const { requestClose, handleDismiss, isClosing } = useSheetDismissal(onClose, isDirty);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      Keyboard.dismiss();
      // Otherwise a modal that unmounts before its opening animation starts leaves its content in the portal.
      modal?.dismiss();
    };
  }, []);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior="none"
      >
        <Pressable aria-hidden className="flex-1" onPress={requestClose} />
      </BottomSheetBackdrop>
    ),
    [requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + GUTTER}
      enablePanDownToClose={!isDirty}
      enableContentPanningGesture={isContentDraggable}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      <SheetScrollView>
        <View
          aria-modal
          onAccessibilityEscape={requestClose}
          // The content outlives this component during the closing animation; a second tap must not save again.
          onStartShouldSetResponderCapture={isClosing}
          className="gap-4 px-4"
          style={{ paddingBottom: insets.bottom + GUTTER }}
        >
          <View className="-mb-1 -mr-2.5 flex-row items-center">
            <View className="flex-1">
              <Text role="heading" variant="title">
                {title}
              </Text>
              {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
            </View>
            <IconButton icon={X} color="textMuted" label={t('action.close')} onPress={requestClose} />
          </View>
          {children}
        </View>
      </SheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: 0, borderTopLeftRadius: 24, borderTopRightRadius: 24, backgroundColor: colors.card },
  handle: { width: 40, backgroundColor: colors.borderStrong },
});
