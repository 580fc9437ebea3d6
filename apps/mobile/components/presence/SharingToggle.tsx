import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharingControl } from '../../hooks/presence/use-sharing-control';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Toggle } from '../ui/Toggle';
import { SharingSheet } from './SharingSheet';

const MAX_WIDTH = 96;

/** The compact form of `SharingRow`, for the corner of a panel. */
export function SharingToggle() {
  const { t } = useTranslation('presence');
  const { status, toggleProps, isSheetOpen, closeSheet } = useSharingControl();

  return (
    <View style={styles.container}>
      <Toggle {...toggleProps} />
      <AppText variant="caption" isCentered maxFontSizeMultiplier={1.3} style={styles.caption}>
        {t(`sharing.caption.${status}`)}
      </AppText>
      {isSheetOpen && <SharingSheet onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: MAX_WIDTH, alignItems: 'center' },
  caption: { marginTop: -spacing.xs },
});
