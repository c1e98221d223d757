import { listOwnGameRequests, requestGame } from '@swapshelf/contracts/curation';
import { searchGames } from '@swapshelf/contracts/games';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { answer, problem } from '../../../test/api';
import { currentRoute, renderScreen } from '../../../test/render';
import { useGamePicker } from '../../components/use-game-picker';
import { goBack } from '../../navigation/go';
import type { Screens } from '../../navigation/screens';
import { GamePickerScreen } from './GamePickerScreen';

jest.mock('../../components/ScanButton', () => ({ ScanButton: () => null }));

const game = (title: string, releaseYears: Record<string, number>) => ({
  id: title,
  title,
  coverUrl: null,
  platforms: Object.keys(releaseYears),
  releaseYear: Math.min(...Object.values(releaseYears)),
  releaseYears,
});
const okami = game('Okami', { ps2: 2006, wii: 2008 });
const ico = game('Ico', { ps2: 2001 });
const page = (items: object[]) => ({ items, nextCursor: null });

/** The picker is drawn below the route that `pickGame` opens, which tests leave blank. */
const hidden = { includeHiddenElements: true };

async function openPicker(options = {}, params?: Screens['GamePicker']) {
  let pickGame: ReturnType<typeof useGamePicker>;
  function Caller() {
    pickGame = useGamePicker();
    return <GamePickerScreen params={params} />;
  }
  await renderScreen(<Caller />, { as: 'member' });
  const picked = jest.fn();
  await act(() => void pickGame(options).then(picked));
  return picked;
}

beforeEach(() => {
  answer(searchGames, ({ query }) => page(query.get('q') === 'zzz' ? [] : [okami, ico]));
  answer(listOwnGameRequests, page([]));
});

test('a game of one platform is picked with one tap', async () => {
  const picked = await openPicker({ query: 'ic' });
  expect(currentRoute()).toMatchObject({ name: 'GamePicker', params: { q: 'ic' } });
  await fireEvent.press(await screen.findByText('PS2 · 2001', hidden));
  await waitFor(() => expect(picked).toHaveBeenCalledWith({ game: ico, platformId: 'ps2' }));
  expect(currentRoute().name).toBe('UnderTest');
});

test('a game of several platforms offers each, and any where the caller allows it', async () => {
  const picked = await openPicker({ anyPlatform: true }, { ask: 'any', q: 'oka' });
  await fireEvent.press(await screen.findByText('Any platform', hidden));
  await waitFor(() => expect(picked).toHaveBeenCalledWith({ game: okami, platformId: null }));
});

test('a game further down asks for its platform', async () => {
  const picked = await openPicker();
  await fireEvent.press(await screen.findByText('PS2, Wii · 2006', hidden));
  await fireEvent.press(await screen.findByText('2008', hidden));
  await waitFor(() => expect(picked).toHaveBeenCalledWith({ game: okami, platformId: 'wii' }));
});

test('backing out gives the caller nothing', async () => {
  const picked = await openPicker();
  await screen.findByText('PS2 · 2001', hidden);
  await act(goBack);
  await waitFor(() => expect(picked).toHaveBeenCalledWith(null));
});

test('a missing game is requested with the chosen platform', async () => {
  const requests = answer(requestGame, {});
  await renderScreen(<GamePickerScreen params={undefined} />, { as: 'member' });
  await fireEvent.press(screen.getByRole('radio', { name: 'Wii' }));
  await fireEvent.changeText(screen.getByLabelText('Game title'), ' zzz ');
  expect(await screen.findByText('Game not found')).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', { name: 'Request addition' }));
  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  expect(requests[0]?.body).toEqual({ title: 'zzz', platformId: 'wii' });
});

test('a failed search can be tried again', async () => {
  answer(searchGames, problem(400, 'Not understood'));
  await renderScreen(<GamePickerScreen params={undefined} />, { as: 'visitor' });
  const retry = await screen.findByRole('button', { name: 'Try again' });
  answer(searchGames, page([ico]));
  await fireEvent.press(retry);
  expect(await screen.findByText('PS2 · 2001')).toBeOnTheScreen();
});
