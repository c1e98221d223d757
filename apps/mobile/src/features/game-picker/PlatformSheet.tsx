import type { GameListing } from '@swapshelf/contracts/games';
import { platforms } from '@swapshelf/contracts/platforms';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { PlatformChoice } from './platform-choices';

interface Props {
  game: GameListing;
  choices: PlatformChoice[];
  onPick: (platform: PlatformChoice) => void;
  onClose: () => void;
}

export function PlatformSheet({ game, choices, onPick, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('catalogue.picker.whichPlatform')} onClose={onClose}>
      <Text color="muted">{game.title}</Text>
      <Stack gap="none">
        {choices.map((choice) => (
          <ListRow
            key={choice}
            title={choice ? platforms[choice].name : t('catalogue.picker.anyPlatform')}
            subtitle={choice ? game.releaseYears[choice]?.toString() : undefined}
            onPress={() => onPick(choice)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
