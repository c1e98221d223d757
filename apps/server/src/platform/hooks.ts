/** Lets a feature that is wired later take part in the work of one that is wired earlier. */
export interface Hook<Args extends unknown[], Result = void> {
  add(listener: (...args: Args) => Promise<Result> | Result): void;
  /** Calls the listeners one after another. One that throws ends the caller's transaction. */
  run(...args: Args): Promise<Result[]>;
}

export function createHook<Args extends unknown[], Result = void>(): Hook<Args, Result> {
  const listeners: ((...args: Args) => Promise<Result> | Result)[] = [];
  return {
    add: (listener) => void listeners.push(listener),
    async run(...args) {
      const results: Result[] = [];
      for (const listener of listeners) results.push(await listener(...args));
      return results;
    },
  };
}
