import { swapKmChoices } from '@swapshelf/contracts/swaps';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetSwapDistance } from '../../api/swaps';
import { Chip } from '../../ui/Chip';
import { RadioGroup } from '../../ui/RadioGroup';
import { Sheet } from '../../ui/Sheet';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function DistanceChip({ maxKm }: { maxKm: number }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const save = useSetSwapDistance();
  return (
    <Row>
      <Chip
        icon={MapPin}
        label={t('swaps.distance.chip', { km: maxKm })}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t('swaps.distance.title')} onClose={() => setOpen(false)}>
        <RadioGroup
          layout="chips"
          label={t('swaps.distance.label')}
          options={swapKmChoices.map((km) => ({ value: km, label: t('swaps.km', { km }) }))}
          value={save.isPending ? save.variables : maxKm}
          onChange={(km) => save.mutate(km, { onSuccess: () => setOpen(false) })}
        />
        <Text variant="small" color="muted">
          {t('swaps.distance.hint')}
        </Text>
      </Sheet>
    </Row>
  );
}
