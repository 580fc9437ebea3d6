import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Button, Modal, Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palettes, radii, spacing, typography } from '../../theme/tokens';
import type { DatePickerProps } from './date-picker-service';

/** iOS offers only an inline control, so this adds the sheet and its buttons. */
export function IosDatePicker({
  title,
  initialValue,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  ...pickerProps
}: DatePickerProps) {
  // The native control takes its colours from the window, so the sheet does too.
  const { colors } = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  const insets = useSafeAreaInsets();
  const [value, setValue] = useState(initialValue);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View
        onAccessibilityEscape={onCancel}
        style={[styles.fill, { backgroundColor: colors.scrim }]}
      >
        <Pressable accessible={false} onPress={onCancel} style={styles.fill} />
        <View
          style={[styles.sheet, { backgroundColor: colors.card, paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Button title={cancelLabel} color={colors.accent} onPress={onCancel} />
            <Text role="heading" numberOfLines={2} style={[styles.title, { color: colors.text }]}>
              {title}
            </Text>
            <Button title={confirmLabel} color={colors.accent} onPress={() => onConfirm(value)} />
          </View>
          <DateTimePicker
            {...pickerProps}
            display={pickerProps.mode === 'time' ? 'spinner' : 'inline'}
            accentColor={colors.accent}
            value={value}
            onValueChange={(_event, date) => setValue(date)}
            style={styles.picker}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  title: { ...typography.headline, flex: 1, textAlign: 'center' },
  picker: { alignSelf: 'center' },
});
