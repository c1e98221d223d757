import { randomUUID } from 'node:crypto';
import { startSourceServer } from './source-server.ts';

const REQUESTS_PER_SECOND = 4;
const MAX_LIMIT = 500;
const CLIENT = { id: 'test-client', secret: 'test-secret' };

const idOf = (value) => value?.id ?? value;

function satisfies(game, condition) {
  const [, field, operator, operand] = /^(\w+) ([=>]) (.+)$/.exec(condition.trim());
  const values = [game[field] ?? []].flat().map(idOf);
  if (operand === 'null') return values.length === 0;
  if (operator === '>') return values.some((value) => value > Number(operand));
  return operand.match(/\d+/g).some((wanted) => values.includes(Number(wanted)));
}

/** Only the fields asked for. What is not expanded is an id, and what is empty is left out. */
function project(record, paths) {
  const fields = [...Map.groupBy(paths, ([name]) => name)].flatMap(([name, asked]) => {
    const inner = asked.filter((path) => path.length > 1).map((path) => path.slice(1));
    const shape = (value) => (inner.length > 0 ? project(value, inner) : idOf(value));
    const value = record[name];
    if (value == null || value.length === 0) return [];
    return [[name, Array.isArray(value) ? value.map(shape) : shape(value)]];
  });
  return { id: record.id, ...Object.fromEntries(fields) };
}

/** Twitch's token route and IGDB's games routes, with their documented limits. */
export async function startIgdb() {
  const state = { games: [], tokens: new Set() };

  function issueToken({ searchParams: query }) {
    const isKnown =
      query.get('client_id') === CLIENT.id && query.get('client_secret') === CLIENT.secret;
    if (!isKnown || query.get('grant_type') !== 'client_credentials') return { status: 403 };
    const token = randomUUID();
    state.tokens.add(token);
    return { body: { access_token: token, expires_in: 5_000_000, token_type: 'bearer' } };
  }

  function query(path, text) {
    const clauses = Object.fromEntries(
      text
        .split(';')
        .flatMap((clause) => (clause.trim() ? [/^\s*(\w+) (.*)$/s.exec(clause).slice(1)] : [])),
    );
    const limit = Number(clauses.limit ?? 10);
    if (limit > MAX_LIMIT) return { status: 400 };
    const found = state.games.filter((game) =>
      clauses.where.split('&').every((one) => satisfies(game, one)),
    );
    if (path === '/v4/games/count') return { body: { count: found.length } };
    if (clauses.sort === 'id asc') found.sort((a, b) => a.id - b.id);
    const paths = clauses.fields.split(',').map((field) => field.trim().split('.'));
    return { body: found.slice(0, limit).map((game) => project(game, paths)) };
  }

  const server = await startSourceServer(({ method, url, headers, body, at }) => {
    if (method !== 'POST') return { status: 405 };
    if (url.pathname === '/oauth2/token') return issueToken(url);
    const lastSecond = server.requests.filter(
      (one) => one.url.pathname.startsWith('/v4') && at - one.at < 1000,
    );
    if (lastSecond.length > REQUESTS_PER_SECOND)
      return { status: 429, body: { message: 'Too Many Requests' } };
    const token = headers.authorization?.replace('Bearer ', '');
    if (headers['client-id'] !== CLIENT.id || !state.tokens.has(token)) return { status: 401 };
    return query(url.pathname, body);
  });

  const env = {
    IGDB_CLIENT_ID: CLIENT.id,
    IGDB_CLIENT_SECRET: CLIENT.secret,
    IGDB_URL: `${server.url}/v4`,
    IGDB_TOKEN_URL: `${server.url}/oauth2/token`,
  };
  return { ...server, state, env };
}
