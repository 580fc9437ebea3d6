import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, sizes, type Tone } from '../../theme/tokens';
import { Icon, type IconName } from '../ui/Icon';

interface GatheringIconProps {
  icon: IconName;
  tone: Tone;
}

export function GatheringIcon({ icon, tone }: GatheringIconProps) {
  const { background, foreground } = useTheme().tones[tone];

  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <Icon name={icon} size={sizes.iconLarge} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.avatarLarge,
    height: sizes.avatarLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
});
