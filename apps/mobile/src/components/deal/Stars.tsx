import { MAX_STARS } from '@swapshelf/contracts/ratings';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Stack';

const counts = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

export function Stars({ value }: { value: number }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" accessible role="img" aria-label={t('offers.rating.stars', { count: value })}>
      {counts.map((count) => (
        <Icon
          key={count}
          icon={Star}
          size={18}
          color="accent"
          filled={count <= Math.round(value)}
        />
      ))}
    </Row>
  );
}

interface PickerProps {
  label: string;
  value: number;
  onChange: (stars: number) => void;
}

export function StarPicker({ label, value, onChange }: PickerProps) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" role="radiogroup" aria-label={label}>
      {counts.map((count) => (
        <IconButton
          key={count}
          role="radio"
          aria-checked={count === value}
          icon={Star}
          filled={count <= value}
          label={t('offers.rating.stars', { count })}
          onPress={() => onChange(count)}
        />
      ))}
    </Row>
  );
}
