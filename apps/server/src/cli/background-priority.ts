import { constants, getPriority, setPriority } from 'node:os';

/** On a machine that also serves requests, those get the processor first. */
export function yieldToServers() {
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
}
