import { Pressable, StyleSheet, Text } from 'react-native';
import { DEMO_COLORS, demoTextStyles } from './demo-styles';

interface DemoButtonProps {
  label: string;
  /** A second line, with which the button takes a whole row. */
  detail?: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function DemoButton({ label, detail, isSelected, onPress }: DemoButtonProps) {
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        detail !== undefined && styles.row,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <Text style={demoTextStyles.label}>{label}</Text>
      {detail !== undefined && <Text style={demoTextStyles.detail}>{detail}</Text>}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 44,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 12,
    backgroundColor: DEMO_COLORS.control,
  },
  row: { width: '100%' },
  selected: { backgroundColor: DEMO_COLORS.selected },
  pressed: { opacity: 0.7 },
});
