import type { Dimensions } from '@crosspaws/domain/media/thumbnail';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE_FACTOR = 2;

/** Fits `image` into `frame`. A double tap enlarges a tall image to at least the frame's width. */
export function getZoomLayout(image: Dimensions, frame: Dimensions) {
  const fitScale = Math.min(frame.width / image.width, frame.height / image.height);
  const fittedWidth = image.width * fitScale;
  const doubleTapScale = Math.max(DOUBLE_TAP_SCALE, frame.width / fittedWidth);
  return {
    fittedWidth,
    fittedHeight: image.height * fitScale,
    doubleTapScale,
    maxScale: doubleTapScale * MAX_SCALE_FACTOR,
  };
}
