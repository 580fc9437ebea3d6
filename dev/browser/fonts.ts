import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';

const FONT_BY_WEIGHT = {
  400: Inter_400Regular,
  500: Inter_500Medium,
  600: Inter_600SemiBold,
  700: Inter_700Bold,
};

/** Inter is about as wide as the phones' system fonts; a desktop's fallback font can be much wider. */
export function registerPreviewFonts(): void {
  for (const [weight, font] of Object.entries(FONT_BY_WEIGHT)) {
    document.fonts.add(new FontFace('Inter', `url("${Asset.fromModule(font).uri}")`, { weight }));
  }
}
