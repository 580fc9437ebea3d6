import { Pressable, StyleSheet, Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DEMO_COLORS, demoTextStyles } from '../controls/demo-styles';
import { tapNotification, useBannerStore } from './banner-store';

/** Stands in for the system's notification banner. */
export function NotificationBanner() {
  const notification = useBannerStore((state) => state.notification);
  const insets = useSafeAreaInsets();
  if (!notification) return null;

  return (
    <Pressable
      role="button"
      aria-label={`Notification: ${notification.title}. ${notification.body}`}
      style={[styles.banner, { top: insets.top }]}
      onPress={() => tapNotification(notification)}
    >
      <Text style={demoTextStyles.label}>{notification.title}</Text>
      <Text style={demoTextStyles.detail} numberOfLines={2}>
        {notification.body}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    right: 0,
    left: 0,
    gap: 2,
    margin: 8,
    padding: 14,
    borderRadius: 20,
    backgroundColor: DEMO_COLORS.surface,
    boxShadow: '0 6px 20px #00000040',
  },
});
