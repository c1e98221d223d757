import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { dotted } from '../ad-labels';

export interface GalleryPicture {
  url: string;
  /** Spoken, with its number. */
  label: string;
  /** Shown, where it differs. */
  caption?: string;
}

interface Props {
  pictures: GalleryPicture[];
  index: number;
  onStep: (direction: 1 | -1) => void;
}

/** Names the picture, so that nobody takes a screenshot for the seller's copy. */
export function GalleryControls({ pictures, index, onStep }: Props) {
  const { t } = useTranslation();
  const total = pictures.length;
  const isAlone = total === 1;
  return (
    <Row justify={isAlone ? 'center' : 'space-between'} style={{ minHeight: 36 }}>
      {!isAlone && (
        <IconButton
          icon={ChevronLeft}
          color="onSign"
          label={t('adDetail.gallery.previous')}
          onPress={() => onStep(-1)}
        />
      )}
      <Text variant="small" color="onSign" aria-live="polite" center>
        {dotted(
          pictures[index]?.caption ?? pictures[index]?.label,
          !isAlone && t('adDetail.gallery.position', { position: index + 1, total }),
        )}
      </Text>
      {!isAlone && (
        <IconButton
          icon={ChevronRight}
          color="onSign"
          label={t('adDetail.gallery.next')}
          onPress={() => onStep(1)}
        />
      )}
    </Row>
  );
}
