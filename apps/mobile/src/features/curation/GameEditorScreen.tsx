import { platformIds } from '@swapshelf/contracts/platforms';
import { useTranslation } from 'react-i18next';
import { useGame } from '../../api/games';
import type { ScreenProps } from '../../navigation/screens';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { draftOf } from './game-draft';
import { GameForm } from './GameForm';

export function GameEditorScreen({ params = {} }: ScreenProps<'GameEditor'>) {
  const { t } = useTranslation();
  const game = useGame(params.id);
  if (!params.id) {
    const platforms = platformIds.filter((id) => params.platforms?.split(',').includes(id));
    return (
      <GameForm start={draftOf({ title: params.title, platforms })} requestId={params.requestId} />
    );
  }
  if (game.data) return <GameForm start={draftOf(game.data)} game={game.data} />;
  return (
    <Screen title={t('curation.editor.editTitle')}>
      <QueryState query={game}>{() => null}</QueryState>
    </Screen>
  );
}
