import type { GameListing } from '@swapshelf/contracts/games';
import { platforms } from '@swapshelf/contracts/platforms';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GameRow } from '../../components/GameRow';
import { Chip } from '../../ui/Chip';
import { Row, Stack } from '../../ui/Stack';
import { space } from '../../ui/theme';
import type { PlatformChoice } from './platform-choices';

interface Props {
  game: GameListing;
  choices: PlatformChoice[];
  /** The best match, or a game with exactly the title that was typed. */
  isLikely: boolean;
  onOpen: () => void;
  onPick: (platform: PlatformChoice) => void;
}

/** A likely game has a chip for each platform, so that one tap picks it. The others stay compact. */
export function GameChoice({ game, choices, isLikely, onOpen, onPick }: Props) {
  const { t } = useTranslation();
  if (choices.length === 1) return <GameRow game={game} platformId={choices[0]} onPress={onOpen} />;
  if (!isLikely) return <GameRow game={game} onPress={onOpen} />;
  return (
    <Stack gap="none" role="group" aria-label={game.title}>
      <GameRow game={game} yearOnly onPress={onOpen} />
      <Row wrap style={styles.chips}>
        {choices.map((choice) => (
          <Chip
            key={choice}
            label={choice ? platforms[choice].shortName : t('catalogue.picker.anyPlatform')}
            onPress={() => onPick(choice)}
          />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ chips: { paddingBottom: space.md } });
