import { serverUrl } from './server-url';

/** The server names its own pictures by path, which a phone cannot resolve by itself. */
export const absoluteUrl = (url: string) =>
  url.startsWith('/') ? new URL(url, serverUrl).href : url;
