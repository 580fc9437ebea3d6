import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, sizes, spacing, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { LabeledAction } from './types';

const EMBLEM_SIZE = 76;

interface StateMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: LabeledAction;
  /** Rendered under the action. */
  children?: ReactNode;
}

/** An empty, error or offline state, centred in the space that is available. */
export function StateMessage({
  icon,
  tone = 'blue',
  title,
  message,
  action,
  children,
}: StateMessageProps) {
  const { background, foreground } = useTheme().tones[tone];

  return (
    <View style={styles.container}>
      <View style={[styles.emblem, { backgroundColor: background }]}>
        <Icon name={icon} size={sizes.iconLarge} color={foreground} />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText variant="secondary" isCentered>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && (
        <View style={styles.action}>
          <Button label={action.label} onPress={action.onPress} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    borderRadius: radii.sheet,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { alignSelf: 'stretch', gap: spacing.xs },
  action: { minWidth: '60%', maxWidth: '100%' },
});
