import { platforms, type PlatformId } from '@swapshelf/contracts/platforms';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useRequestGame } from '../../api/game-requests';
import { requireSignIn } from '../../navigation/go';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface Props {
  title: string;
  platform: PlatformId | undefined;
  /** Games were found, though perhaps not the right one. */
  hasOthers: boolean;
  onAllPlatforms: () => void;
}

export function MissingGame({ title, platform, hasOthers, onAllPlatforms }: Props) {
  const { t } = useTranslation();
  const request = useRequestGame();
  const action = {
    label: t('catalogue.request.action'),
    loading: request.isPending,
    onPress: () => requireSignIn(() => request.mutate({ title, platformId: platform })),
  };

  if (request.isSuccess) {
    return (
      <Notice
        tone="success"
        icon={CircleCheck}
        title={t('catalogue.request.sent')}
        message={t('catalogue.request.sentDetail', { title })}
      />
    );
  }
  if (hasOthers) {
    return (
      <Stack gap="sm" align="center">
        <Text variant="small" color="muted" center>
          {t('catalogue.request.notListed', { title })}
        </Text>
        <Button variant="secondary" compact {...action} />
      </Stack>
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title={t('catalogue.picker.notFound')}
      message={title ? t('catalogue.request.offer', { title }) : t('catalogue.request.typeFirst')}
      action={title ? action : undefined}
    >
      {platform && (
        <Button
          variant="plain"
          label={t('catalogue.picker.beyond', { platform: platforms[platform].shortName })}
          onPress={onAllPlatforms}
        />
      )}
    </EmptyState>
  );
}
