import type { Scenery } from './appearance';
import { CANVAS_SIZE, drawCircle, drawEllipse, fillPath, strokePath } from './svg-shapes';

function fillBelow(y: number, fill: string): string {
  return `<rect y="${y}" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="${fill}"/>`;
}

function drawTree(x: number, y: number, radius: number): string {
  return strokePath(`M${x} ${y}V150`, '#a47c55', 4) + drawCircle(x, y, radius, '#74bd78');
}

function drawCloud(x: number, y: number): string {
  return drawEllipse(x, y, 19, 6, '#ffffff') + drawCircle(x - 3, y - 5, 8, '#ffffff');
}

export function drawScenery(scenery: Scenery, backgroundColor: string): string {
  switch (scenery) {
    case 'plain':
      return fillBelow(0, backgroundColor);
    case 'park':
      return [
        fillBelow(0, '#cfe9fb'),
        drawCloud(36, 34),
        drawCloud(168, 50),
        drawTree(18, 106, 21),
        drawTree(184, 114, 16),
        fillPath('M0 142Q60 126 120 142T200 138V200H0Z', '#b2dfa0'),
        fillPath('M0 176Q90 150 200 172V200H0Z', '#98d28a'),
      ].join('');
    case 'beach':
      return [
        fillBelow(0, '#d3f0f7'),
        drawCircle(170, 30, 15, '#ffdf7e'),
        drawCloud(32, 44),
        fillBelow(112, '#7cc4e8'),
        strokePath('M8 126q6 -4 12 0t12 0M168 134q6 -4 12 0t12 0', '#ffffff', 2),
        fillPath('M0 156Q80 142 200 160V200H0Z', '#f8e6bd'),
      ].join('');
    case 'sunset':
      return [
        fillBelow(0, '#fbc9c0'),
        fillBelow(56, '#fdd6b8'),
        fillBelow(98, '#ffe5b4'),
        drawCircle(26, 130, 21, '#ff9f68'),
        fillBelow(134, '#9aa7dc'),
        strokePath('M12 142H40M18 150H34', '#ffd9b0', 2),
        fillBelow(170, '#dccbd0'),
      ].join('');
    case 'home':
      return [
        fillBelow(0, backgroundColor),
        fillPath('M12 18H48V60H12Z', '#ffffff'),
        fillPath('M16 22H44V56H16Z', '#bfe0f5'),
        fillPath('M16 56L27 38L34 48L38 43L44 56Z', '#74bd78'),
        fillPath('M4 200V140Q4 120 24 120H176Q196 120 196 140V200Z', '#6f9fb8'),
        fillBelow(178, '#5c8ba5'),
      ].join('');
  }
}
