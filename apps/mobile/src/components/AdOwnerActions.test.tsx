import { deleteAd } from '@swapshelf/contracts/ads';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { answer } from '../../test/api';
import { currentRoute, renderScreen } from '../../test/render';
import { anAd } from '../../test/browse-ads';
import { readDraft } from './ad-drafts/draft';
import { findDraft } from './ad-drafts/drafts';
import { AdOwnerActions } from './AdOwnerActions';

jest.mock('expo-sqlite', () => jest.requireActual('../../test/sqlite'));

const show = (ad: object) => renderScreen(<AdOwnerActions ad={anAd(ad)} />, { as: 'member' });
const press = (name: string) => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);

test.each([
  ['active', ['Edit', 'Pause', 'Mark sold', 'Delete']],
  ['paused', ['Edit', 'Resume', 'Mark sold', 'Delete']],
  ['sold', ['List again', 'Delete']],
  ['held', ['Edit', 'Delete']],
  ['hidden', ['Delete']],
])('an ad that is %s offers %j', async (status, labels) => {
  await show({ status });
  expect(screen.getAllByRole('button')).toHaveLength(labels.length);
  for (const name of labels) expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test.each([
  ['Edit', 'active', expect.any(String)],
  ['List again', 'sold', null],
])('“%s” opens the preview with the ad’s terms unchanged', async (label, status, editId) => {
  const terms = { priceCents: 125_000, codEnabled: true, deliveryCostCents: 0, edition: 'Gold' };
  await show({ status, ...terms });
  await press(label);
  await waitFor(() => expect(currentRoute().params).toMatchObject({ step: 'preview' }));
  const draft = findDraft((currentRoute().params as { draft: string }).draft)!;
  expect(draft.editId).toEqual(editId);
  expect(readDraft(draft).ad).toMatchObject(terms);
});

test('deleting asks first', async () => {
  const deletions = answer(deleteAd);
  await show({});
  await press('Delete');
  await screen.findByText('Delete this ad?');
  expect(deletions).toHaveLength(0);
  await press('Delete');
  await waitFor(() => expect(deletions).toHaveLength(1));
});
