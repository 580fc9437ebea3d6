import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { demoTextStyles } from './demo-styles';

interface DemoSectionProps {
  title: string;
  note?: string | null;
  children: ReactNode;
}

export function DemoSection({ title, note, children }: DemoSectionProps) {
  return (
    <View style={styles.section}>
      <Text role="heading" style={[demoTextStyles.detail, styles.title]}>
        {title}
      </Text>
      <View style={styles.buttons}>{children}</View>
      {note ? <Text style={demoTextStyles.detail}>{note}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  title: { fontSize: 12, fontWeight: '600', textTransform: 'uppercase' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
