import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { ICON_GLYPHS } from './icon-glyphs';

test.each(Object.entries(ICON_GLYPHS))('%s has its code point in the font', (name, codePoint) => {
  expect(MaterialCommunityIcons.glyphMap).toHaveProperty([name], codePoint);
});
