import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { AppTextInput } from '../ui/AppTextInput';
import { IconButton } from '../ui/IconButton';
import type { FieldProps } from './field-props';
import { FieldFrame } from './FieldFrame';
import { InputBox } from './InputBox';

/** `maxLength` would truncate pasted text silently; the schema reports the limit instead. */
type InputProps = Omit<
  TextInputProps,
  'maxLength' | 'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'
>;

export function TextField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  hint,
  secureTextEntry,
  ...inputProps
}: FieldProps<TValues, string | null | undefined, TOutput> & InputProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <InputBox isFocused={isFocused} hasError={invalid}>
        <AppTextInput
          aria-label={label}
          accessibilityHint={error?.message ?? hint}
          autoCapitalize={secureTextEntry ? 'none' : 'sentences'}
          autoCorrect={!secureTextEntry}
          {...inputProps}
          ref={ref}
          value={value ?? ''}
          secureTextEntry={secureTextEntry && !isRevealed}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? t('form.hidePassword') : t('form.showPassword')}
            variant="plain"
            color="secondaryText"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { alignSelf: 'stretch', paddingHorizontal: spacing.lg },
  multiline: {
    minHeight: sizes.textArea,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
