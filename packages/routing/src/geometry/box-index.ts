import Flatbush from 'flatbush';
import type { Box } from './box';

/** Returns the items whose boxes overlap `box`. */
export type BoxSearch<Item> = (box: Box) => Item[];

export function createBoxSearch<Item>(items: Item[], getBox: (item: Item) => Box): BoxSearch<Item> {
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length);
  for (const item of items) {
    const { minX, minY, maxX, maxY } = getBox(item);
    index.add(minX, minY, maxX, maxY);
  }
  index.finish();
  return ({ minX, minY, maxX, maxY }) =>
    index.search(minX, minY, maxX, maxY).map((itemIndex) => items[itemIndex]);
}
