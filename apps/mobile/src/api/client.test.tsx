import { endpoint } from '@swapshelf/contracts/endpoint';
import * as z from 'zod';
import { answer, problem } from '../../test/api';
import { call } from './client';
import { getIdToken } from './session';

jest.mock('./session', () => ({ getIdToken: jest.fn(() => Promise.resolve(null)) }));

const read = endpoint({
  method: 'GET',
  path: '/things/:id',
  access: 'public',
  summary: '',
  params: z.object({ id: z.string() }),
  query: z.object({ tag: z.array(z.string()), q: z.string().optional() }),
  response: z.object({ name: z.string() }),
});
const options = { params: { id: 'a/b' }, query: { tag: ['x', 'y & z'], q: undefined } };

test('fills the address and names the language', async () => {
  const calls = answer(read, { name: 'Ico' });
  expect(await call(read, options)).toEqual({ name: 'Ico' });
  expect(calls[0]?.params.id).toBe('a%2Fb');
  expect(calls[0]?.query.toString()).toBe('tag=x&tag=y+%26+z');
  expect(calls[0]?.headers.get('accept-language')).toBe('en');
});

test('a refusal carries the sentence for each field', async () => {
  answer(read, problem(400, 'Too long', 'q'));
  await expect(call(read, options)).rejects.toMatchObject({
    status: 400,
    fields: { q: 'Too long' },
  });
});

test('a refused token is renewed once', async () => {
  jest.mocked(getIdToken).mockResolvedValueOnce('old').mockResolvedValueOnce('new');
  answer(read, ({ headers }) =>
    headers.get('authorization') === 'Bearer new' ? { name: 'Ico' } : problem(401, 'Expired'),
  );
  expect(await call(read, options)).toEqual({ name: 'Ico' });
});

test('public routes work while sign-in is down', async () => {
  jest.mocked(getIdToken).mockRejectedValueOnce(new Error('down'));
  answer(read, { name: 'Ico' });
  expect(await call(read, options)).toEqual({ name: 'Ico' });
});
