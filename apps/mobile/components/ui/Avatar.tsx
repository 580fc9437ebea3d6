import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, sizes } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { getInitials } from './initials';
import { getPlaceholderTone } from './placeholder-tone';
import { StoredImage } from './StoredImage';

const INITIALS_SIZE_RATIO = 0.38;
const ICON_SIZE_RATIO = 0.55;

interface AvatarProps {
  name: string;
  url: string | null | undefined;
  /** The outer diameter, including the ring. */
  size?: number;
  placeholderIcon?: IconName;
  ringColor?: string;
  /** Describes the photo to screen readers. */
  label?: string;
}

export function Avatar({
  name,
  url,
  size = sizes.avatar,
  placeholderIcon,
  ringColor,
  label,
}: AvatarProps) {
  const { colors, tones } = useTheme();
  const tone = getPlaceholderTone(name);
  const initials = getInitials(name);
  const ringStyle = [styles.ring, { borderColor: ringColor, backgroundColor: colors.card }];

  const placeholder = (
    <View aria-hidden style={[styles.placeholder, { backgroundColor: tones[tone].background }]}>
      {placeholderIcon || initials === '' ? (
        <Icon
          name={placeholderIcon ?? 'account'}
          size={size * ICON_SIZE_RATIO}
          color={tones[tone].foreground}
        />
      ) : (
        <AppText
          tone={tone}
          isStrong
          allowFontScaling={false}
          style={{ fontSize: size * INITIALS_SIZE_RATIO, lineHeight: size * ICON_SIZE_RATIO }}
        >
          {initials}
        </AppText>
      )}
    </View>
  );

  return (
    <View style={[{ width: size, height: size }, ringColor !== undefined && ringStyle]}>
      <StoredImage
        url={url}
        size={size > sizes.avatarLarge ? 'medium' : 'small'}
        label={label}
        fallback={placeholder}
        style={styles.photo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: sizes.border, borderWidth: sizes.ring, borderRadius: radii.pill },
  photo: { flex: 1, borderRadius: radii.pill },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
