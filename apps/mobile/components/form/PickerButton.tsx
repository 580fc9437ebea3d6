import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { InputBox } from './InputBox';

interface PickerButtonProps {
  label: string;
  valueText: string | null;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
  onClear?: () => void;
  hasError?: boolean;
}

/** Shows a field's value in the style of an input, and opens the picker that edits it. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  onPress,
  onClear,
  hasError,
}: PickerButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasValue = valueText !== null;
  const shownText = valueText ?? placeholder;

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <InputBox hasError={hasError}>
      <Touchable aria-label={`${label}, ${shownText}`} onPress={openPicker} style={styles.button}>
        <Icon name={icon} color={colors.accent} />
        <AppText color={hasValue ? 'text' : 'placeholder'} style={styles.value}>
          {shownText}
        </AppText>
      </Touchable>
      {onClear && hasValue && (
        <IconButton
          icon="close-circle"
          label={t('form.clearField', { label })}
          variant="plain"
          color="secondaryText"
          onPress={onClear}
        />
      )}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: { flex: 1 },
});
