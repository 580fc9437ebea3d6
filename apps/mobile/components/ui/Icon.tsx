import createIconSet from '@expo/vector-icons/createIconSet';
import iconFont from '@mdi/font/fonts/materialdesignicons-webfont.ttf';
import { sizes } from '../../theme/tokens';
import { ICON_GLYPHS } from './icon-glyphs';

const Glyph = createIconSet(ICON_GLYPHS, 'material-community', iconFont);

export type IconName = keyof typeof ICON_GLYPHS;

interface IconProps {
  name: IconName;
  size?: number;
  color: string;
}

export function Icon({ name, size = sizes.icon, color }: IconProps) {
  return <Glyph aria-hidden name={name} size={size} color={color} />;
}
