import type { DogSummary } from '@crosspaws/domain/dogs/dog';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { DogPortrait } from './DogPortrait';

interface DogChoiceChipProps {
  dog: DogSummary;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function DogChoiceChip({ dog, role, isSelected, onPress }: DogChoiceChipProps) {
  const { colors, tones } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: tones.blue.background, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.separator };

  return (
    <Touchable
      role={role}
      aria-label={dog.name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, colorStyle]}
    >
      <DogPortrait dog={dog} />
      <AppText variant="headline" style={styles.name}>
        {dog.name}
      </AppText>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? colors.accent : colors.secondaryText}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    marginVertical: spacing.xs,
    padding: spacing.xs,
    paddingEnd: spacing.md,
    borderWidth: sizes.border,
    borderRadius: radii.sheet,
  },
  name: { flexShrink: 1 },
});
