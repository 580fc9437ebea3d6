import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, spacing, type Tone } from '../../theme/tokens';
import { FormScrollView } from '../form/FormScrollView';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { OfflineNotice } from '../ui/OfflineNotice';

const STEP_COUNT = 4;
const ILLUSTRATION_ICON_SIZE = 48;

interface OnboardingStepProps {
  stepNumber: number;
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  children: ReactNode;
}

export function OnboardingStep({
  stepNumber,
  icon,
  tone,
  title,
  message,
  children,
}: OnboardingStepProps) {
  const { t } = useTranslation('onboarding');
  const { colors, tones } = useTheme();

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <FormScrollView contentContainerStyle={styles.content}>
        <View
          accessible
          role="progressbar"
          aria-label={t('progress', { stepNumber, stepCount: STEP_COUNT })}
          style={styles.progress}
        >
          {range(STEP_COUNT).map((index) => (
            <View
              key={index}
              style={[
                styles.segment,
                { backgroundColor: index < stepNumber ? colors.accent : colors.separator },
              ]}
            />
          ))}
        </View>
        <OfflineNotice />
        <View style={[styles.illustration, { backgroundColor: tones[tone].background }]}>
          <Icon name={icon} size={ILLUSTRATION_ICON_SIZE} color={tones[tone].foreground} />
        </View>
        <AppText variant="largeTitle" role="heading">
          {title}
        </AppText>
        <AppText variant="body" color="secondaryText">
          {message}
        </AppText>
        {children}
      </FormScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { padding: spacing.xl, gap: spacing.lg },
  progress: { flexDirection: 'row', gap: spacing.sm },
  segment: { flex: 1, height: spacing.xs, borderRadius: radii.pill },
  illustration: {
    alignSelf: 'flex-start',
    marginTop: spacing.xxl,
    padding: spacing.lg,
    borderRadius: radii.sheet,
  },
});
