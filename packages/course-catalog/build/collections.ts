import { isPresent } from '@tap-in/golf-rules';
import { maxBy, uniq } from 'es-toolkit';

/** Partitions `items` into connected components. `listNeighbors` must be symmetric. */
export function findConnectedGroups<Item>(
  items: Item[],
  listNeighbors: (item: Item) => Item[],
): [Item, ...Item[]][] {
  const unvisited = new Set(items);
  const groups: [Item, ...Item[]][] = [];
  for (const item of unvisited) {
    unvisited.delete(item);
    const group: [Item, ...Item[]] = [item];
    for (const member of group) {
      group.push(...listNeighbors(member).filter((neighbor) => unvisited.delete(neighbor)));
    }
    groups.push(group);
  }
  return groups;
}

/** Returns the most frequent value if it makes up at least `minShare` of `values`. */
export function findDominantValue<Value>(values: (Value | null)[], minShare: number): Value | null {
  const countValue = (value: Value): number => values.filter((other) => other === value).length;
  const mode = maxBy(uniq(values.filter(isPresent)), countValue);
  return mode !== undefined && countValue(mode) >= minShare * values.length ? mode : null;
}
