/** Scanning is for phones. */
export const ScanButton = () => null;
