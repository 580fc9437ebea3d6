import type { Position } from './projection';
import type { Segment } from './segment';

export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function getBoundingBox(positions: Position[], paddingM = 0): Box {
  const box = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const [x, y] of positions) {
    box.minX = Math.min(box.minX, x - paddingM);
    box.minY = Math.min(box.minY, y - paddingM);
    box.maxX = Math.max(box.maxX, x + paddingM);
    box.maxY = Math.max(box.maxY, y + paddingM);
  }
  return box;
}

export function getSegmentBox({ start, end }: Segment, paddingM = 0): Box {
  return getBoundingBox([start, end], paddingM);
}

/** Zero inside the box. */
export function getBoxDistanceM(box: Box, x: number, y: number): number {
  const gapX = Math.max(box.minX - x, 0, x - box.maxX);
  const gapY = Math.max(box.minY - y, 0, y - box.maxY);
  return Math.sqrt(gapX * gapX + gapY * gapY);
}

export function areBoxesOverlapping(first: Box, second: Box): boolean {
  return (
    first.minX <= second.maxX &&
    second.minX <= first.maxX &&
    first.minY <= second.maxY &&
    second.minY <= first.maxY
  );
}
