import { spacing, typography } from '../../theme/tokens';
import type { Size } from './screen-boxes';

export const MAX_CAPTION_WIDTH = 200;
export const MAX_CAPTION_FONT_SCALE = 1.3;

/** A little over the average for the caption font. */
const CHARACTER_WIDTH_PT = 7.2;

/** An estimate, because text can be measured only after it is drawn. */
export function estimateCaptionSize(lines: string[], fontScale: number): Size {
  const scale = Math.min(fontScale, MAX_CAPTION_FONT_SCALE);
  const textWidth = Math.max(...lines.map(({ length }) => length)) * CHARACTER_WIDTH_PT * scale;
  const lineHeight = typography.caption.lineHeight * scale + 2 * spacing.xxs;
  return {
    width: Math.min(textWidth + 2 * spacing.sm, MAX_CAPTION_WIDTH),
    height: lineHeight * lines.length,
  };
}
