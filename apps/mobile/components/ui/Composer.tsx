import { isWithinLength } from '@crosspaws/domain/core/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { formatDecimal } from '../../lib/i18n/format';
import { radii, shadows, sizes, spacing } from '../../theme/tokens';
import { AppTextInput } from './AppTextInput';
import { IconButton } from './IconButton';
import { InlineError } from './InlineError';

interface ComposerProps {
  value: string;
  onChangeText: (text: string) => void;
  onSend: () => void;
  placeholder: string;
  /** Longer text is kept, but cannot be sent. */
  maxLength: number;
  leading?: ReactNode;
}

export function Composer({
  value,
  onChangeText,
  onSend,
  placeholder,
  maxLength,
  leading,
}: ComposerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const text = value.trim();
  const isTooLong = !isWithinLength(text, maxLength);

  return (
    <View style={styles.composer}>
      {isTooLong && (
        <InlineError message={t('validation.tooLong', { limit: formatDecimal(maxLength) })} />
      )}
      <View style={styles.bar}>
        {leading}
        <AppTextInput
          aria-label={placeholder}
          placeholder={placeholder}
          value={value}
          onChangeText={onChangeText}
          multiline
          style={[styles.input, { backgroundColor: colors.card }]}
        />
        <IconButton
          icon="arrow-up"
          label={t('actions.send')}
          variant="filled"
          isDisabled={text === '' || isTooLong}
          onPress={onSend}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm },
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    ...shadows.card,
    maxHeight: sizes.textArea,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.bubble,
  },
});
