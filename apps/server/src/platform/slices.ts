import { setImmediate } from 'node:timers/promises';

/** Walks a long list a part at a time, letting the process answer requests in between. */
export async function* inSlices<Item>(items: readonly Item[], size: number) {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await setImmediate();
    yield items.slice(start, start + size);
  }
}
