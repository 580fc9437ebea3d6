import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { sizes } from '../../theme/tokens';
import { Icon, type IconName } from '../ui/Icon';

interface PhotoPlaceholderProps {
  icon?: IconName;
  isProcessing: boolean;
  style: StyleProp<ViewStyle>;
}

export function PhotoPlaceholder({
  icon = 'camera-plus',
  isProcessing,
  style,
}: PhotoPlaceholderProps) {
  const { t } = useTranslation('media');
  const { background, foreground } = useTheme().tones.blue;

  return (
    <View style={[styles.placeholder, { backgroundColor: background }, style]}>
      {isProcessing ? (
        <ActivityIndicator aria-label={t('preparingPhoto')} color={foreground} />
      ) : (
        <Icon name={icon} size={sizes.iconLarge} color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
