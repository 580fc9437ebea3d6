import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { formatMinutes } from '../../lib/i18n/format';
import { spacing } from '../../theme/tokens';
import type { FieldProps } from '../form/field-props';
import { FieldFrame } from '../form/FieldFrame';
import { InputBox } from '../form/InputBox';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

const DURATION_STEPS_MIN = [10, 15, 20, 30, 45, 60, 75, 90, 120, 150, 180, 210, 240];

export function DurationField<TValues extends FieldValues, TOutput>({
  control,
  name,
}: Pick<FieldProps<TValues, number, TOutput>, 'control' | 'name'>) {
  const { t } = useTranslation('events');
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const durationMin: number = field.value;
  const shorterMin = DURATION_STEPS_MIN.findLast((stepMin) => stepMin < durationMin);
  const longerMin = DURATION_STEPS_MIN.find((stepMin) => stepMin > durationMin);

  return (
    <FieldFrame label={t('schedule.duration')} error={fieldState.error?.message}>
      <InputBox hasError={fieldState.invalid}>
        <View style={styles.value}>
          <Icon name="timer-outline" color={colors.accent} />
          <AppText aria-live="polite">{formatMinutes(durationMin)}</AppText>
        </View>
        <IconButton
          icon="minus"
          isRepeatable
          variant="plain"
          label={t('schedule.shorter')}
          isDisabled={shorterMin === undefined}
          onPress={() => field.onChange(shorterMin)}
        />
        <IconButton
          icon="plus"
          isRepeatable
          variant="plain"
          label={t('schedule.longer')}
          isDisabled={longerMin === undefined}
          onPress={() => field.onChange(longerMin)}
        />
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.lg,
  },
});
