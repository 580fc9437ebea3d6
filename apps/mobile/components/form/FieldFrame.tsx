import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { InlineError } from '../ui/InlineError';

interface FieldFrameProps {
  label: string;
  /** Replaces the hint. */
  error?: string;
  hint?: string;
  children: ReactNode;
}

export function FieldFrame({ label, error, hint, children }: FieldFrameProps) {
  return (
    <View style={styles.frame}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? <InlineError message={error} /> : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.sm },
});
