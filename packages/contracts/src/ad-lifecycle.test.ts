import { expect, it } from 'vitest';
import { adLifecycle, adStatuses } from './ad-lifecycle.ts';

const transitions = Object.values(adLifecycle);

it('reaches every status from active, and leaves every one but deleted', () => {
  const reached = new Set<string>(['active']);
  for (const status of reached) {
    for (const { from, to } of transitions) if (from.some((s) => s === status)) reached.add(to);
  }
  expect(adStatuses.filter((status) => !reached.has(status))).toEqual([]);

  const left = new Set<string>(transitions.flatMap(({ from }) => from));
  expect(adStatuses.filter((status) => !left.has(status))).toEqual(['deleted']);
});

it('lets the owner of a hidden or held ad leave that state only by deleting it', () => {
  const ways = transitions
    .filter(({ actor, to }) => actor === 'owner' && to !== 'same')
    .filter(({ from }) => from.some((status) => status === 'hidden' || status === 'held'));
  expect(ways.map(({ to }) => to)).toEqual(['deleted']);
});
