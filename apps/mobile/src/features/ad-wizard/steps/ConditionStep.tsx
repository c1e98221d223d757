import { conditions } from '@swapshelf/contracts/ad-input';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/Notice';
import { Panel } from '../../../ui/Panel';
import { RadioGroup } from '../../../ui/RadioGroup';
import type { StepProps } from '../draft-form';
import { ChosenGame } from '../ChosenGame';
import { openStep } from '../wizard-stack';

export function ConditionStep({ form: { draft, fields, set } }: StepProps) {
  const { t } = useTranslation();
  const yesOrNo = [
    { value: null, label: t('wizard.notStated') },
    { value: true, label: t('wizard.yes') },
    { value: false, label: t('wizard.no') },
  ];

  return (
    <>
      <Panel divided>
        <ChosenGame
          game={draft.game}
          platformId={fields.platformId}
          note={t(draft.game ? 'wizard.game.more' : 'wizard.game.choose')}
          onPress={() => openStep(draft.id, 'game')}
        />
      </Panel>
      <RadioGroup
        hideLabel
        label={t('wizard.steps.condition')}
        options={conditions.map((value) => ({
          value,
          label: t(`ads.condition.${value}`),
          hint: t(`wizard.condition.about.${value}`),
        }))}
        value={fields.condition}
        onChange={(condition) =>
          set({ condition, ...(condition === 'disc_only' && { boxIncluded: null }) })
        }
      />
      {fields.condition !== 'disc_only' && (
        <RadioGroup
          layout="chips"
          label={t('wizard.condition.box')}
          options={yesOrNo}
          value={fields.boxIncluded ?? null}
          onChange={(boxIncluded) => set({ boxIncluded })}
        />
      )}
      <RadioGroup
        layout="chips"
        label={t('wizard.condition.manual')}
        options={yesOrNo}
        value={fields.manualIncluded ?? null}
        onChange={(manualIncluded) => set({ manualIncluded })}
      />
      {!!draft.editId && <Notice message={t('wizard.declinesOffers')} />}
    </>
  );
}
