import sharp from 'sharp';
import type { DogAppearance, Expression, Scenery } from './appearance';
import { drawBody } from './draw-body';
import { drawFace } from './draw-face';
import { drawHead } from './draw-head';
import { drawScenery } from './draw-scenery';
import { CANVAS_SIZE, transformShape } from './svg-shapes';

const PORTRAIT_SIDE_PX = 800;
const JPEG_QUALITY = 86;

interface Pose {
  scenery: Scenery;
  expression: Expression;
  headTiltDeg: number;
  scale: number;
}

const POSES: Pose[] = [
  { scenery: 'plain', expression: 'panting', headTiltDeg: 0, scale: 1.14 },
  { scenery: 'park', expression: 'ball', headTiltDeg: -7, scale: 1 },
  { scenery: 'beach', expression: 'joyful', headTiltDeg: 8, scale: 1 },
  { scenery: 'home', expression: 'calm', headTiltDeg: 13, scale: 1 },
  { scenery: 'sunset', expression: 'panting', headTiltDeg: -10, scale: 0.96 },
  { scenery: 'park', expression: 'winking', headTiltDeg: 9, scale: 1.08 },
  { scenery: 'beach', expression: 'ball', headTiltDeg: -4, scale: 0.94 },
];

/** Renders a square JPEG. */
export function drawDogPortrait(appearance: DogAppearance): Promise<Buffer> {
  const { scenery, expression, headTiltDeg, scale } = POSES[appearance.variant % POSES.length];
  const head = drawHead(appearance) + drawFace(appearance, expression);
  const dog = drawBody(appearance) + transformShape(`rotate(${headTiltDeg} 100 120)`, head);
  const margin = (CANVAS_SIZE * (1 - scale)) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PORTRAIT_SIDE_PX}" height="${PORTRAIT_SIDE_PX}" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">
    ${drawScenery(scenery, appearance.backgroundColor)}
    ${transformShape(`translate(${margin} ${margin}) scale(${scale})`, dog)}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: JPEG_QUALITY }).toBuffer();
}
