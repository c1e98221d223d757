import type { Evidence } from '@swapshelf/contracts/moderation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gallery } from '../../components/ad-presentation/Gallery';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { makeStyles, space } from '../../ui/theme';

export function EvidenceView({ evidence, author }: { evidence: Evidence; author: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pictures = evidence.photos.map((url, index) => ({
    url,
    label: t('moderation.queue.photo', { number: index + 1 }),
  }));

  return (
    <Stack gap="sm" style={styles.evidence}>
      {evidence.context.map(({ bySubject, text }, index) => (
        <Stack key={index} gap="none">
          <Text variant="caption" color="muted">
            {bySubject ? author : t('moderation.queue.otherParty')}
          </Text>
          <Text variant="small">{text}</Text>
        </Stack>
      ))}
      <Stack gap="none">
        <Text variant="caption" color="muted">
          {author}
        </Text>
        {evidence.texts.map((text, index) => (
          <Text key={index} selectable>
            {text}
          </Text>
        ))}
      </Stack>
      {pictures.length > 0 && (
        <View style={styles.photos}>
          <Gallery pictures={pictures} />
        </View>
      )}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  evidence: {
    padding: space.md,
    borderLeftWidth: space.xs,
    borderLeftColor: colors.ticket,
    backgroundColor: colors.background,
  },
  photos: { maxWidth: 320 },
}));
