import { API_PREFIX, type Endpoint } from '@swapshelf/contracts/endpoint';

interface Call {
  params: Record<string, string>;
  query: URLSearchParams;
  headers: Headers;
  body: unknown;
}

type Answer = object | undefined | ((call: Call) => unknown);

let handlers: { method: string; pattern: RegExp; respond: (call: Call) => Promise<Response> }[] =
  [];

/** A refusal, as the server words it. */
export const problem = (status: number, detail: string, field?: string) =>
  Response.json(
    {
      type: 'about:blank',
      title: detail,
      status,
      detail,
      code: 'test.problem',
      errors: field ? [{ field, code: 'test.problem', message: detail }] : [],
    },
    { status },
  );

/** Answers an endpoint with a value, a `problem` or a function. Returns the calls that it gets. */
export function answer(endpoint: Endpoint, reply?: Answer) {
  const calls: Call[] = [];
  handlers.unshift({
    method: endpoint.method,
    pattern: new RegExp(`^${API_PREFIX}${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
    async respond(call) {
      calls.push(call);
      const value: unknown = typeof reply === 'function' ? await reply(call) : reply;
      if (value instanceof Response) return value.clone();
      return value === undefined ? new Response(null, { status: 204 }) : Response.json(value);
    },
  });
  return calls;
}

export function forgetAnswers() {
  handlers = [];
}

/** Takes the place of `fetch`. What no test answers is a 404, so nothing leaves the process. */
export async function fakeFetch(input: RequestInfo | URL, init?: RequestInit) {
  const request = new Request(input, init);
  const { pathname, searchParams: query } = new URL(request.url);
  const { method, headers } = request;
  const handler = handlers.find((each) => each.method === method && each.pattern.test(pathname));
  if (!handler) return problem(404, `No answer for ${method} ${pathname}`);
  const isJson = headers.get('content-type')?.includes('json');
  const body: unknown = isJson ? await request.json() : new Uint8Array(await request.arrayBuffer());
  return handler.respond({
    params: { ...handler.pattern.exec(pathname)?.groups },
    query,
    headers,
    body,
  });
}
