import { API_PREFIX } from '@swapshelf/contracts/endpoint';

/**
 * Calls the API over HTTP. A reply is `{ status, body, headers }`, with JSON parsed.
 * `token` is a string or a function that gives one. Bytes are sent as they are.
 */
export function createClient(url, token?) {
  async function request(method, path, body?, headers = {}) {
    const isBytes = body instanceof Uint8Array;
    const bearer = typeof token === 'function' ? await token() : token;
    const response = await fetch(url + API_PREFIX + path, {
      method,
      body: isBytes || body === undefined ? body : JSON.stringify(body),
      headers: {
        ...(bearer && { authorization: `Bearer ${bearer}` }),
        ...(body !== undefined && {
          'content-type': isBytes ? 'application/octet-stream' : 'application/json',
        }),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const content = await (isJson ? response.json() : response.text());
    return { status: response.status, body: content, headers: response.headers };
  }

  return {
    request,
    get: (path, headers?) => request('GET', path, undefined, headers),
    post: (path, body?, headers?) => request('POST', path, body, headers),
    put: (path, body?, headers?) => request('PUT', path, body, headers),
    patch: (path, body?, headers?) => request('PATCH', path, body, headers),
    delete: (path, body?, headers?) => request('DELETE', path, body, headers),
  };
}

/** The body of a reply that must have succeeded. */
export async function ok(pending) {
  const { status, body } = await pending;
  if (status >= 300) throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
  return body;
}
