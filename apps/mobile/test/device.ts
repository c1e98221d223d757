/** What the app has stored on the pretend phone. Both are emptied before each test. */
export const keyValues = new Map<string, string>();
export const keychain = new Map<string, string>();
