import { normaliseBarcode } from '@swapshelf/contracts/barcodes';
import { expect, test } from 'vitest';
import { ok } from '../../../test/client.ts';
import { importCatalogue } from '../../../test/games.ts';
import { signUp } from '../../../test/members.ts';
import { useSite } from '../../../test/site.ts';
import { newGames } from '../../../test/swaps.ts';

const site = useSite();

const name = (member, barcode, game) =>
  ok(member.put(`/barcodes/${barcode}`, { gameId: game.id, platformId: 'ps5' }));
const scan = async (barcode, reader = site.visitor) =>
  (await ok(reader.get(`/barcodes/${barcode}`))).match?.game.id;

test.each([
  ['036000291452', '0036000291452'],
  ['0036000291452', '0036000291452'],
  ['36000291452', '0036000291452'],
  ['0 36000-29145 2', '0036000291452'],
  ['96385074', '0000096385074'],
  ['036000291453', null],
  ['4.00638E+12', null],
  ['00000000', null],
])('%s is read as %s', (typed, barcode) => {
  expect(normaliseBarcode(typed)).toBe(barcode);
});

test('an unknown barcode is learnt once two members agree', async () => {
  const barcode = '4006381333931';
  const [ann, ben, cem] = await Promise.all([signUp(site), signUp(site), signUp(site)]);
  const [right, wrong] = await newGames(site, 2);
  await name(ann, barcode, right);
  await name(ann, barcode, right);
  expect(await name(ben, barcode, wrong)).toEqual({ learnt: false });
  expect([await scan(barcode), await scan(barcode, ann)]).toEqual([undefined, right.id]);

  expect(await name(cem, barcode, right)).toEqual({ learnt: true });
  await name(await signUp(site), barcode, wrong);
  expect(await scan(barcode)).toBe(right.id);
});

test('a moderator confirms one member’s word, and settles a dispute', async () => {
  const barcode = '5901234123457';
  const [ann, moderator] = await Promise.all([signUp(site), signUp(site, { moderator: true })]);
  const [first, second] = await newGames(site, 2);
  const question = async () =>
    (await ok(moderator.get('/moderation/barcodes'))).items.find((q) => q.barcode === barcode);

  await name(ann, barcode, first);
  expect(await question()).toMatchObject({ current: null, suggestions: [{ members: 1 }] });
  await ok(
    moderator.put(`/moderation/barcodes/${barcode}`, { gameId: first.id, platformId: 'ps5' }),
  );
  expect([await scan(barcode), await question()]).toEqual([first.id, undefined]);

  await name(ann, barcode, second);
  expect((await question()).current.id).toBe(first.id);
  await ok(moderator.delete(`/moderation/barcodes/${barcode}`));
  expect([await scan(barcode, ann), await question()]).toEqual([first.id, undefined]);
});

test('a catalogue file brings barcodes, and a misread one is refused', async () => {
  await importCatalogue(site, 'id,title,platforms,barcodes\nboxed,Boxed Game,ps4,036000291452\n');
  const { match } = await ok(site.visitor.get('/barcodes/0036000291452'));
  expect(match).toMatchObject({ game: { id: 'boxed' }, platformId: 'ps4' });
  const { body } = await site.visitor.get('/barcodes/0036000291453');
  expect(body.errors).toMatchObject([{ field: 'barcode', code: 'shelf.barcodes.errors.invalid' }]);
});
