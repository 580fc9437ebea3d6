import type { Coat, DogAppearance, EarShape, HeadShape, Marking } from './appearance';
import {
  drawCircle,
  drawEllipse,
  drawPair,
  fillPath,
  strokePath,
  transformShape,
} from './svg-shapes';

const INNER_EAR_COLOR = '#f2b8ae';

const HEAD_PATHS: Record<HeadShape, string> = {
  round:
    'M100 50C127 50 145 69 145 96C145 122 126 138 100 138C74 138 55 122 55 96C55 69 73 50 100 50Z',
  wide: 'M100 53C130 53 146 68 149 98C151 124 130 138 100 138C70 138 49 124 51 98C54 68 70 53 100 53Z',
  narrow:
    'M100 50C125 50 140 67 140 90C140 114 121 140 100 140C79 140 60 114 60 90C60 67 75 50 100 50Z',
  fluffy:
    'M100 50C126 50 142 66 145 90Q148 101 154 107Q150 110 146 110Q147 116 150 120Q144 123 138 122C129 134 115 139 100 139C85 139 71 134 62 122Q56 123 50 120Q53 116 54 110Q50 110 46 107Q52 101 55 90C58 66 74 50 100 50Z',
};

/** Moves the left ear so that it meets the skull. */
const EAR_OFFSETS_X: Record<HeadShape, number> = { round: 0, wide: -2, narrow: 3, fluffy: 0 };

const UPRIGHT_EARS: EarShape[] = ['pointed', 'tall', 'bat'];

const EAR_CURLS = [
  [60, 72, 13],
  [51, 86, 14],
  [47, 102, 15],
  [51, 118, 14],
  [58, 100, 10],
];
const TOPKNOT_CURLS = [
  [76, 57, 13],
  [88, 47, 14],
  [100, 44, 14],
  [92, 58, 11],
];
const SPOTS = [
  [88, 61, 4],
  [109, 58, 3],
  [119, 70, 4.5],
  [99, 73, 2.5],
  [70, 108, 4],
  [131, 107, 3.5],
  [127, 121, 3],
  [75, 72, 2.5],
];

function drawCircles(circles: number[][], fill: string): string {
  return circles.map(([x, y, radius]) => drawCircle(x, y, radius, fill)).join('');
}

function drawLeftEar(shape: EarShape, color: string): string {
  switch (shape) {
    case 'floppy':
      return fillPath('M76 55C56 49 38 68 37 96C36 112 43 121 51 119C63 115 72 84 76 55Z', color);
    case 'long':
      return fillPath('M75 55C55 52 40 74 35 108C32 130 41 142 52 140C69 136 66 92 75 55Z', color);
    case 'folded':
      return fillPath('M82 53C70 42 50 44 41 56C39 68 47 84 56 88C66 81 77 66 82 53Z', color);
    case 'curly':
      return drawCircles(EAR_CURLS, color) + drawCircles(TOPKNOT_CURLS, color);
    case 'pointed':
      return (
        fillPath('M57 84C52 64 53 42 59 29Q61 26 65 28C77 34 87 44 93 56Z', color) +
        fillPath('M63 72C60 60 61 48 64 39C72 44 78 50 82 58Z', INNER_EAR_COLOR)
      );
    case 'tall':
      return (
        fillPath('M59 86C46 68 43 42 48 24Q50 20 55 22C72 29 86 42 93 56Z', color) +
        fillPath('M63 73C55 61 53 47 55 34C66 40 75 48 81 58Z', INNER_EAR_COLOR)
      );
    case 'bat':
      return (
        fillPath('M60 84C44 68 40 40 51 29C64 20 85 38 90 60Z', color) +
        fillPath('M64 73C53 61 50 44 56 38C64 34 77 46 80 61Z', INNER_EAR_COLOR)
      );
  }
}

function drawMarking(marking: Marking, { earColor, lightColor }: Coat): string {
  switch (marking) {
    case 'blaze':
      return fillPath('M93 48H107C104 72 106 90 118 108H82C94 90 96 72 93 48Z', lightColor);
    case 'cheeks':
      return drawPair(fillPath('M40 102C58 94 78 97 92 106L101 104V145H40Z', lightColor));
    case 'eyebrows':
      return drawPair(drawEllipse(83, 74, 5.5, 3.6, lightColor));
    case 'patch':
      return drawEllipse(123, 84, 17, 20, earColor);
    case 'spots':
      return drawCircles(SPOTS, earColor);
    case 'cap':
      return fillPath(
        'M45 40H155V98C138 92 134 70 118 70C108 70 105 82 100 94C95 82 92 70 82 70C66 70 62 92 45 98Z',
        earColor,
      );
    case 'wrinkles':
      return strokePath('M88 66Q100 60 112 66M92 74Q100 69 108 74', '#00000030', 2.2);
  }
}

/** The skull, its markings and the ears, without the face. */
export function drawHead({ head, ears, coat }: DogAppearance): string {
  const outline = fillPath(HEAD_PATHS[head], coat.color);
  const markings = coat.markings.map((marking) => drawMarking(marking, coat)).join('');
  const skull = `${outline}<clipPath id="skull">${outline}</clipPath><g clip-path="url(#skull)">${markings}</g>`;
  const leftEar = drawLeftEar(ears, coat.earColor);
  const earPair = drawPair(transformShape(`translate(${EAR_OFFSETS_X[head]} 0)`, leftEar));
  return UPRIGHT_EARS.includes(ears) ? earPair + skull : skull + earPair;
}
