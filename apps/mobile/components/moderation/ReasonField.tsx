import {
  abuseReasonSchema,
  type AbuseReportDetails,
} from '@crosspaws/domain/moderation/abuse-report';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { sizes, spacing } from '../../theme/tokens';
import { FieldFrame } from '../form/FieldFrame';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { Touchable } from '../ui/Touchable';

interface ReasonRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

interface ReasonFieldProps {
  control: Control<AbuseReportDetails>;
}

function ReasonRow({ label, isSelected, onPress }: ReasonRowProps) {
  const { colors } = useTheme();

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <AppText style={styles.label}>{label}</AppText>
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? colors.accent : colors.secondaryText}
      />
    </Touchable>
  );
}

export function ReasonField({ control }: ReasonFieldProps) {
  const { t } = useTranslation('moderation');
  const { field, fieldState } = useController({ control, name: 'reason' });

  return (
    <FieldFrame label={t('report.reasonLabel')} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={t('report.reasonLabel')}>
        <ListGroup>
          {abuseReasonSchema.options.map((reason) => (
            <ReasonRow
              key={reason}
              label={t(`report.reasons.${reason}`)}
              isSelected={reason === field.value}
              onPress={() => field.onChange(reason)}
            />
          ))}
        </ListGroup>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  label: { flex: 1 },
});
