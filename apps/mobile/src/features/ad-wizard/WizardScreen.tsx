import type { FieldError } from '@swapshelf/contracts/errors';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { readDraft, type Draft } from '../../components/ad-drafts/draft';
import { loadDrafts, updateDraft, useDrafts, withChange } from '../../components/ad-drafts/drafts';
import { firstOpenStep, stepOf, steps, type Step } from '../../components/ad-drafts/steps';
import type { ScreenProps } from '../../navigation/screens';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/Skeleton';
import { Row } from '../../ui/Stack';
import { draftForm } from './draft-form';
import { useBackgroundUploads } from './photo-uploads';
import { ConditionStep } from './steps/ConditionStep';
import { DetailsStep } from './steps/DetailsStep';
import { ExchangeStep } from './steps/ExchangeStep';
import { GameStep } from './steps/GameStep';
import { HandoverStep } from './steps/HandoverStep';
import { PreviewStep } from './steps/PreviewStep';
import { PriceStep } from './steps/PriceStep';
import { StepScreen } from './StepScreen';
import { useUsualPlace } from './use-usual-place';
import { leaveForMyAds, openStep } from './wizard-stack';

const panels = {
  game: GameStep,
  condition: ConditionStep,
  price: PriceStep,
  exchange: ExchangeStep,
  handover: HandoverStep,
  details: DetailsStep,
};

export function WizardScreen({ params }: ScreenProps<'AdWizard'>) {
  const { t } = useTranslation();
  const isLoaded = useDrafts(({ drafts }) => drafts !== null);
  const draft = useDrafts(({ drafts }) => drafts?.[params.draft]);
  useEffect(() => {
    if (!isLoaded) void loadDrafts();
  }, [isLoaded]);

  if (draft)
    return <Wizard draft={draft} step={steps.find((step) => step === params.step) ?? 'game'} />;
  const toMyAds = { label: t('ads.mine.title'), onPress: () => leaveForMyAds('active') };
  return (
    <Screen title={t('wizard.titleNew')}>
      {isLoaded ? (
        <EmptyState icon={FileX} title={t('wizard.draftGone')} action={toMyAds} />
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}

function Wizard({ draft, step }: { draft: Draft; step: Step }) {
  const { ad, errors } = readDraft(draft, useUsualPlace(draft.editId).exists);
  useBackgroundUploads(draft);
  if (step === 'preview') return <PreviewStep draft={draft} ad={ad} errors={errors} />;
  return <FormStep draft={draft} step={step} errors={errors} />;
}

interface FormStepProps {
  draft: Draft;
  step: keyof typeof panels;
  errors: FieldError[];
}

function FormStep({ draft, step, errors }: FormStepProps) {
  const { t } = useTranslation();
  const Panel = panels[step];
  const ownErrors = errors.filter((error) => stepOf(error) === step);
  const form = draftForm(draft, draft.checked.includes(step) ? ownErrors : [], (change) =>
    updateDraft(draft.id, (latest) => ({ ...withChange(latest, change), kept: true })),
  );
  const next = steps[steps.indexOf(step) + 1] as Step;
  const isRestComplete =
    firstOpenStep(errors.filter((error) => stepOf(error) !== step)) === 'preview';

  function leaveFor(destination: Step) {
    if (ownErrors.length === 0) openStep(draft.id, destination);
    else updateDraft(draft.id, { checked: [...new Set([...draft.checked, step])] });
  }

  const footer = (
    <Row wrap>
      {isRestComplete && next !== 'preview' && (
        <Button
          variant="secondary"
          grow
          label={t('wizard.toPreview')}
          onPress={() => leaveFor('preview')}
        />
      )}
      <Button grow label={t('wizard.next')} onPress={() => leaveFor(next)} />
    </Row>
  );

  return (
    <StepScreen draft={draft} step={step} footer={footer}>
      <Panel form={form} />
    </StepScreen>
  );
}
