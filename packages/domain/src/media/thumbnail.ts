import type { ThumbnailSize } from './media';

export interface Dimensions {
  width: number;
  height: number;
}

export const THUMBNAIL_QUALITY = 0.65;

/** `small` fills a marker or a row's avatar, and `medium` a grid cell or a chat bubble. */
const SHORT_SIDES_PX: Record<ThumbnailSize, number> = { small: 160, medium: 450 };

/** A longer image, such as a panorama, is limited by its long side. */
const MAX_ASPECT_RATIO = 2.5;

/** Never enlarges. */
export function scaleDimensions({ width, height }: Dimensions, maxScale: number): Dimensions {
  const scale = Math.min(1, maxScale);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function getThumbnailDimensions(image: Dimensions, size: ThumbnailSize): Dimensions {
  const shortSidePx = Math.min(image.width, image.height);
  const longSidePx = Math.max(image.width, image.height);
  const limitingSidePx = Math.max(shortSidePx, longSidePx / MAX_ASPECT_RATIO);
  return scaleDimensions(image, SHORT_SIDES_PX[size] / limitingSidePx);
}
