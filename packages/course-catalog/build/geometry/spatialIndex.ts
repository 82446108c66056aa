import Flatbush from 'flatbush';

import type { BoundingBox, Point, Polygon } from '../types';
import { calculateBox, getOuterRing, measureDistance } from './measurements';

/** Lists the items whose box is within `marginMeters` of the box of `points`, in input order. */
export type BoxSearch<Item> = (points: Point[], marginMeters?: number) => Item[];

/** Lists the items within `radiusMeters` of `center`, in input order. */
export type RadiusSearch<Item> = (center: Point, radiusMeters: number) => Item[];

export function indexByBox<Item>(
  items: Item[],
  getBox: (item: Item) => BoundingBox,
): BoxSearch<Item> {
  // Flatbush rejects an empty index.
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length);
  for (const item of items) index.add(...getBox(item));
  index.finish();
  return (points, marginMeters) =>
    index
      .search(...calculateBox(points, marginMeters))
      .sort((first, second) => first - second)
      .flatMap((itemIndex) => items.slice(itemIndex, itemIndex + 1));
}

export function indexPolygons(polygons: Polygon[]): BoxSearch<Polygon> {
  return indexByBox(polygons, (polygon) => calculateBox(getOuterRing(polygon)));
}

export function indexByPosition<Item extends { position: Point }>(
  items: Item[],
): RadiusSearch<Item> {
  const searchBox = indexByBox(items, ({ position }) => [...position, ...position]);
  return (center, radiusMeters) =>
    searchBox([center], radiusMeters).filter(
      (item) => measureDistance(center, item.position) <= radiusMeters,
    );
}

/** Removes every item that duplicates an earlier, retained item within `radiusMeters`. */
export function removeNearbyDuplicates<Item extends { position: Point }>(
  items: Item[],
  radiusMeters: number,
  isDuplicateOf: (item: Item, earlierItem: Item) => boolean,
): Item[] {
  const searchItems = indexByPosition(items);
  const retainedItems = new Set<Item>();
  for (const item of items) {
    const isDuplicate = searchItems(item.position, radiusMeters).some(
      (other) => retainedItems.has(other) && isDuplicateOf(item, other),
    );
    if (!isDuplicate) retainedItems.add(item);
  }
  return [...retainedItems];
}
