import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import { guardDoubleTap } from './double-tap-guard';
import type { LabeledAction } from './types';

export interface MenuItem extends LabeledAction {
  icon: IconName;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  title?: string;
  items: readonly MenuItem[];
  onClose: () => void;
}

/** Open for as long as it is mounted. `onClose` runs before the chosen item's `onPress`. */
export function ActionSheet({ title, items, onClose }: ActionSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isVisible, setIsVisible] = useState(true);
  const chosenItemRef = useRef<MenuItem>(undefined);

  function finishDismissal() {
    onClose();
    chosenItemRef.current?.onPress();
  }

  function dismissSheet(chosenItem?: MenuItem) {
    chosenItemRef.current = chosenItem;
    // iOS cannot present a picker or a dialog until the Modal has called `onDismiss`.
    if (Platform.OS === 'ios') setIsVisible(false);
    else finishDismissal();
  }

  return (
    <Modal
      visible={isVisible}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => dismissSheet()}
      onDismiss={isVisible ? undefined : finishDismissal}
    >
      <View
        onAccessibilityEscape={() => dismissSheet()}
        style={[
          styles.scrim,
          { backgroundColor: colors.scrim, paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={(event) => guardDoubleTap(dismissSheet)(event)}
          style={StyleSheet.absoluteFill}
        />
        <ScrollView
          alwaysBounceVertical={false}
          style={[styles.sheet, { backgroundColor: colors.card }]}
          contentContainerStyle={styles.content}
        >
          {title ? (
            <AppText role="heading" variant="title">
              {title}
            </AppText>
          ) : null}
          <View>
            {items.map((item) => (
              <Touchable
                key={item.label}
                aria-label={item.label}
                onPress={() => dismissSheet(item)}
                style={styles.item}
              >
                <IconTile icon={item.icon} tone={item.isDestructive ? 'red' : 'blue'} />
                <AppText
                  variant="headline"
                  color={item.isDestructive ? 'danger' : 'text'}
                  style={styles.itemLabel}
                >
                  {item.label}
                </AppText>
              </Touchable>
            ))}
          </View>
          <Button label={t('actions.cancel')} variant="secondary" onPress={dismissSheet} />
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexGrow: 0, margin: spacing.sm, borderRadius: radii.sheet },
  content: { gap: spacing.md, padding: spacing.lg },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.button },
  itemLabel: { flex: 1 },
});
