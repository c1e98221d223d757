import { platformIds, platforms } from '@swapshelf/contracts/platforms';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../ui/Chip';
import { FieldError } from '../../ui/FieldError';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { platformsOf, type GameDraft } from './game-draft';

interface Props {
  years: GameDraft['years'];
  errors: Record<string, string | undefined>;
  onChange: (years: GameDraft['years']) => void;
}

export function ReleaseFields({ years, errors, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Panel title={t('curation.editor.platforms')}>
      <Row wrap role="group" aria-label={t('curation.editor.platforms')}>
        {platformIds.map((id) => (
          <Chip
            key={id}
            label={platforms[id].shortName}
            selected={years[id] !== undefined}
            onPress={() => onChange({ ...years, [id]: years[id] === undefined ? '' : undefined })}
          />
        ))}
      </Row>
      <FieldError message={errors.releases} />
      {platformsOf(years).map((id) => (
        <TextField
          key={id}
          label={t('curation.editor.year', { platform: platforms[id].shortName })}
          value={years[id]}
          onChangeText={(year) => onChange({ ...years, [id]: year })}
          error={errors[`releases.${id}`]}
          inputMode="numeric"
          maxLength={4}
        />
      ))}
    </Panel>
  );
}
