import { MAX_TOWN_LENGTH } from '@swapshelf/contracts/ad-input';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { MoneyField } from '../../../components/MoneyField';
import { PlaceField } from '../../../components/PlaceField';
import { Button } from '../../../ui/Button';
import { FieldError } from '../../../ui/FieldError';
import { Panel } from '../../../ui/Panel';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { ToggleRow } from '../../../ui/ToggleRow';
import type { StepProps } from '../draft-form';
import { useUsualPlace } from '../use-usual-place';

export function HandoverStep({ form: { draft, fields, set, change, amount, errorOf } }: StepProps) {
  const { t } = useTranslation();
  const usual = useUsualPlace(draft.editId);
  const isAtUsualPlace = usual.exists && draft.place === undefined;

  return (
    <>
      <Panel>
        <ToggleRow
          label={t('wizard.handover.inPerson')}
          hint={t('wizard.handover.inPersonHint')}
          value={fields.inPerson ?? false}
          onChange={(inPerson) => set({ inPerson })}
        />
        <ToggleRow
          label={t('wizard.handover.cod')}
          hint={t('wizard.handover.codHint')}
          value={fields.codEnabled ?? false}
          onChange={(codEnabled) => set({ codEnabled })}
        />
        {fields.codEnabled && (
          <MoneyField
            label={t('wizard.handover.deliveryCost')}
            hint={t('wizard.handover.deliveryHint')}
            {...amount('deliveryCostCents')}
          />
        )}
        <FieldError message={errorOf('inPerson')} />
      </Panel>
      <Panel title={t('wizard.handover.place')}>
        {isAtUsualPlace ? (
          <TextField
            label={t('wizard.handover.town')}
            maxLength={MAX_TOWN_LENGTH}
            value={fields.town ?? usual.town ?? ''}
            onChangeText={(town) => set({ town })}
            error={errorOf('town')}
          />
        ) : (
          <PlaceField
            value={draft.place ?? null}
            onChange={(place) => change({ place })}
            error={errorOf('country')}
          />
        )}
        <Text variant="small" color="muted">
          {t('wizard.handover.privacy')}
        </Text>
        {usual.exists && (
          <Button
            variant="plain"
            icon={MapPin}
            label={t(isAtUsualPlace ? 'wizard.handover.otherPlace' : 'wizard.handover.usualPlace')}
            onPress={() => change({ place: isAtUsualPlace ? null : undefined })}
          />
        )}
      </Panel>
    </>
  );
}
