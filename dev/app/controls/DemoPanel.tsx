import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { setDemoPanelOpen, useDemoPanelStore } from './demo-panel-store';
import { DEMO_COLORS, demoTextStyles } from './demo-styles';
import { DemoButton } from './DemoButton';

/** Narrower than a screen's side margin, so that the handle covers no content. */
const HANDLE_WIDTH_PT = 14;

interface DemoPanelProps {
  children: ReactNode;
}

export function DemoPanel({ children }: DemoPanelProps) {
  const isOpen = useDemoPanelStore((state) => state.isOpen);
  const insets = useSafeAreaInsets();

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Demo controls"
        hitSlop={8}
        style={styles.handle}
        onPress={() => setDemoPanelOpen(true)}
      >
        <MaterialCommunityIcons
          name="chevron-left"
          size={HANDLE_WIDTH_PT}
          color={DEMO_COLORS.text}
        />
      </Pressable>
    );
  }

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
  handle: {
    position: 'absolute',
    top: '36%',
    right: 0,
    width: HANDLE_WIDTH_PT,
    height: 56,
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: DEMO_COLORS.selected,
  },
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
