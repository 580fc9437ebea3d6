import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { sizes } from '../../theme/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color: string;
}

export function Icon({ name, size = sizes.icon, color }: IconProps) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
}
