import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface InlineErrorProps {
  message: string;
}

export function InlineError({ message }: InlineErrorProps) {
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={sizes.iconSmall} color={colors.danger} />
      <AppText
        role="alert"
        aria-live="polite"
        variant="caption"
        color="danger"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  message: { flex: 1 },
});
