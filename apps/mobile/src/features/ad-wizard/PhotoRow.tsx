import { MAX_PHOTOS_PER_AD } from '@swapshelf/contracts/photos';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DraftPhoto } from '../../components/ad-drafts/draft';
import { errorMessage } from '../../i18n/errors';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/FieldError';
import { IconButton } from '../../ui/IconButton';
import { Picture } from '../../ui/Picture';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { makeStyles, radius, space } from '../../ui/theme';
import { toast } from '../../ui/toast';
import type { StepProps } from './draft-form';
import { useUpload } from './photo-uploads';

interface Props extends StepProps {
  photo: DraftPhoto;
  index: number;
  url?: string | null;
}

export function PhotoRow({ form: { draft, change }, photo, index, url }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const upload = useUpload(draft.id, photo);
  const number = index + 1;
  const hasFailed = !photo.uploaded && upload.isError && upload.fetchStatus === 'idle';
  const progress = upload.isPaused ? 'waiting' : 'uploading';

  const others = (photos: DraftPhoto[]) => photos.filter(({ key }) => key !== photo.key);

  const putAt = (position: number) =>
    change(({ photos }) => {
      const rest = others(photos);
      if (rest.length >= MAX_PHOTOS_PER_AD) return {};
      return { photos: [...rest.slice(0, position), photo, ...rest.slice(position)] };
    });

  function remove() {
    change(({ photos }) => ({ photos: others(photos) }));
    toast(t('wizard.details.removed'), { undo: () => putAt(index) });
  }

  return (
    <Stack gap="sm" style={styles.row}>
      <Row gap="md">
        {url ? (
          <Picture url={url} label={t('wizard.details.photo', { number })} style={styles.picture} />
        ) : (
          <View style={styles.picture} />
        )}
        <Stack gap="xs" grow>
          <Text variant="label" color={hasFailed ? 'danger' : 'muted'} aria-live="polite">
            {t(`wizard.details.${photo.uploaded ? 'uploaded' : hasFailed ? 'failed' : progress}`)}
          </Text>
          <Row gap="none">
            <IconButton
              icon={ArrowUp}
              label={t('wizard.details.moveUp', { number })}
              disabled={index === 0}
              onPress={() => putAt(index - 1)}
            />
            <IconButton
              icon={ArrowDown}
              label={t('wizard.details.moveDown', { number })}
              disabled={number === draft.photos.length}
              onPress={() => putAt(index + 1)}
            />
            <Stack grow />
            <IconButton
              icon={Trash}
              color="danger"
              label={t('wizard.details.remove', { number })}
              onPress={remove}
            />
          </Row>
        </Stack>
      </Row>
      {hasFailed && (
        <>
          <FieldError message={errorMessage(upload.error)} />
          <Button
            variant="secondary"
            compact
            icon={RotateCw}
            label={t('wizard.details.retry', { number })}
            onPress={() => void upload.refetch()}
          />
        </>
      )}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { paddingVertical: space.md },
  picture: { width: 84, height: 84, borderRadius: radius.sm, backgroundColor: colors.sunken },
}));
