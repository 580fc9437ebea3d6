import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { setDemoPanelOpen, useDemoPanelStore } from './demo-panel-store';
import { DEMO_COLORS, demoTextStyles } from './demo-styles';
import { DemoButton } from './DemoButton';

interface DemoPanelProps {
  children: ReactNode;
}

export function DemoPanel({ children }: DemoPanelProps) {
  const isOpen = useDemoPanelStore((state) => state.isOpen);
  const insets = useSafeAreaInsets();

  if (!isOpen) return null;

  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
      <View style={styles.header}>
        <Text role="heading" style={demoTextStyles.title}>
          Demo controls
        </Text>
        <DemoButton label="Close" onPress={() => setDemoPanelOpen(false)} />
      </View>
      <ScrollView contentContainerStyle={styles.sections}>{children}</ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    maxHeight: '70%',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: DEMO_COLORS.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 16,
    paddingBottom: 8,
  },
  sections: { gap: 20, paddingHorizontal: 16, paddingBottom: 24 },
});
