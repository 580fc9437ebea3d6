import { getZoomLayout } from './zoom-layout';

const FRAME = { width: 390, height: 844 };

test('fits a landscape photo to the width of the frame', () => {
  const { fittedWidth, fittedHeight } = getZoomLayout({ width: 1600, height: 1200 }, FRAME);

  expect([fittedWidth, fittedHeight]).toEqual([390, 292.5]);
});

test('a double tap enlarges a tall screenshot to the width of the frame', () => {
  const { fittedWidth, doubleTapScale } = getZoomLayout({ width: 1080, height: 9000 }, FRAME);

  expect(fittedWidth * doubleTapScale).toBeCloseTo(FRAME.width);
});
