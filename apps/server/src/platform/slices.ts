import { setImmediate } from 'node:timers/promises';

/** Walks a long list a part at a time, letting the process answer requests in between. */
export async function* inSlices<Item>(items: readonly Item[], size: number) {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await setImmediate();
    yield items.slice(start, start + size);
  }
}

/** `Map.groupBy` for long lists. An item without a key is left out. */
export async function groupInSlices<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string | undefined,
) {
  const groups = new Map<string, [Item, ...Item[]]>();
  for await (const slice of inSlices(items, 2000)) {
    for (const item of slice) {
      const key = keyOf(item);
      if (key === undefined) continue;
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}
