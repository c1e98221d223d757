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
  onOpen: () => void;
  onPick: (platform: PlatformChoice) => void;
}

/** A game of several platforms has a chip for each, so that one tap still picks it. */
export function GameChoice({ game, choices, onOpen, onPick }: Props) {
  const { t } = useTranslation();
  if (choices.length === 1) return <GameRow game={game} platformId={choices[0]} onPress={onOpen} />;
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
