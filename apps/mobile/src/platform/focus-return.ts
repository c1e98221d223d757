/** A phone's screen reader finds its own way back from a sheet. */
export function useFocusReturn() {}
