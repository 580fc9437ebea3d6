import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '../../hooks/core/use-hardware-back';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, spacing } from '../../theme/tokens';
import { Grabber } from './Grabber';

const BACKDROP_OPACITY = 0.3;

function SheetBackdrop(backdropProps: BottomSheetBackdropProps) {
  const { t } = useTranslation();

  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={BACKDROP_OPACITY}
      accessibilityLabel={t('actions.close')}
      accessibilityHint=""
    />
  );
}

interface ModalSheetProps {
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, open for as long as it is mounted. */
export function ModalSheet({ onClose, children }: ModalSheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);

  useEffect(() => sheetRef.current?.present(), []);
  useHardwareBack(() => sheetRef.current?.dismiss());

  function handleDismiss() {
    // An unmounted sheet reports its dismissal too, which must not close the one that replaced it.
    if (sheetRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      // An accessible container hides its children from VoiceOver.
      accessible={false}
      topInset={insets.top}
      backdropComponent={SheetBackdrop}
      handleComponent={Grabber}
      backgroundStyle={[styles.background, { backgroundColor: colors.card }]}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView alwaysBounceVertical={false}>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
