import type { DogAppearance, Expression, MuzzleShape } from './appearance';
import {
  drawCircle,
  drawEllipse,
  drawPair,
  fillPath,
  mirrorShape,
  strokePath,
  transformShape,
} from './svg-shapes';

const INK_COLOR = '#1d1715';
const LEFT_EYE_X = 81;
const RIGHT_EYE_X = 119;
const EYE_Y = 87;

const NOSE_OFFSETS_Y: Record<MuzzleShape, number> = { medium: 0, short: -4, long: 6, bearded: 0 };

function drawMuzzle(shape: MuzzleShape, color: string): string {
  switch (shape) {
    case 'medium':
      return drawEllipse(100, 116, 25, 21, color);
    case 'short':
      return drawEllipse(100, 112, 22, 20, color) + drawPair(drawEllipse(88, 118, 18, 16, color));
    case 'long':
      return fillPath(
        'M100 92C112 92 123 110 123 124C123 137 112 143 100 143C88 143 77 137 77 124C77 110 88 92 100 92Z',
        color,
      );
    case 'bearded':
      return drawPair(
        fillPath(
          'M101 95C82 95 70 112 68 138Q74 137 77 134Q78 143 82 148Q87 146 89 143Q94 151 101 153Z',
          color,
        ) + fillPath('M94 79C90 69 76 68 67 79Q74 77 78 78Q86 76 94 79Z', color),
      );
  }
}

function drawOpenEye(x: number, irisColor: string): string {
  return (
    // The translucent rim keeps the eye visible on a black coat.
    drawCircle(x, EYE_Y, 7.3, '#ffffff30') +
    drawCircle(x, EYE_Y, 6.2, irisColor) +
    drawCircle(x, EYE_Y, 4, INK_COLOR) +
    drawCircle(x + 2, EYE_Y - 2.2, 2, '#ffffff')
  );
}

function drawEyes(expression: Expression, irisColor = INK_COLOR): string {
  const closedLeftEye = strokePath('M75 89Q81 81 87 89', INK_COLOR, 3);
  if (expression === 'joyful') {
    return drawPair(closedLeftEye);
  }
  const rightEye =
    expression === 'winking' ? mirrorShape(closedLeftEye) : drawOpenEye(RIGHT_EYE_X, irisColor);
  return drawOpenEye(LEFT_EYE_X, irisColor) + rightEye;
}

function drawMouth(expression: Expression): string {
  const lips = drawPair(strokePath('M100 111V116C98 124 89 125 85 118', INK_COLOR, 2.6));
  if (expression === 'calm') {
    return lips;
  }
  if (expression === 'ball') {
    const seams = drawPair(strokePath('M91 124Q98 132 91 141', '#ffffff', 1.6));
    return drawCircle(100, 132, 13.5, '#cfe23c') + seams + lips;
  }
  const tongue = fillPath(
    'M92 122Q97 122 100 117Q103 122 108 122V130C108 141 92 141 92 130Z',
    '#f27a8a',
  );
  return tongue + strokePath('M100 123V131', '#d95c70', 1.3) + lips;
}

function drawNose(): string {
  return (
    fillPath(
      'M100 99C107 99 110 101 110 105C110 109 104 113 100 113C96 113 90 109 90 105C90 101 93 99 100 99Z',
      INK_COLOR,
    ) + drawEllipse(97, 102.3, 3.2, 1.4, '#ffffff55')
  );
}

export function drawFace({ muzzle, coat }: DogAppearance, expression: Expression): string {
  return (
    drawMuzzle(muzzle, coat.muzzleColor ?? coat.lightColor) +
    drawEyes(expression, coat.irisColor) +
    transformShape(`translate(0 ${NOSE_OFFSETS_Y[muzzle]})`, drawMouth(expression) + drawNose())
  );
}
