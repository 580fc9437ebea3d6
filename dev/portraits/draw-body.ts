import type { Accessory, DogAppearance } from './appearance';
import { drawCircle, drawEllipse, drawPair, fillPath, strokePath } from './svg-shapes';

const BODY_PATH = 'M72 120C68 140 50 156 48 210H152C150 156 132 140 128 120Z';
const NECK_SHADOW_PATH = 'M72 120L68 133Q100 158 132 133L128 120Z';
const PATTERN_COLOR = '#ffffffcc';

function drawAccessory(accessory: Accessory, color: string): string {
  switch (accessory) {
    case 'none':
      return '';
    case 'collar':
      return (
        strokePath('M68 139Q100 163 132 139', color, 8) +
        drawCircle(100, 160, 6.5, '#f7c443') +
        drawCircle(100, 160, 3, '#dfa11f')
      );
    case 'bandana':
      return (
        fillPath('M67 133Q100 154 133 133L138 143Q122 168 100 182Q78 168 62 143Z', color) +
        drawPair(
          drawCircle(77, 149, 1.8, PATTERN_COLOR) + drawCircle(90, 159, 1.8, PATTERN_COLOR),
        ) +
        drawCircle(100, 171, 1.8, PATTERN_COLOR)
      );
    case 'bow-tie':
      return (
        strokePath('M66 140Q100 172 134 140', color, 3.5) +
        drawPair(fillPath('M100 158L84 149Q79 158 84 168Z', color)) +
        drawCircle(100, 158, 4.5, color) +
        drawCircle(100, 158, 4.5, '#00000030')
      );
  }
}

export function drawBody({ coat, accessory, accessoryColor }: DogAppearance): string {
  return (
    fillPath(BODY_PATH, coat.color) +
    drawEllipse(100, 188, 24, 34, coat.lightColor) +
    fillPath(NECK_SHADOW_PATH, '#0000001a') +
    drawAccessory(accessory, accessoryColor)
  );
}
