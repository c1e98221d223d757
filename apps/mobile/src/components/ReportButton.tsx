import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportTarget } from '../api/reports';
import { requireSignIn } from '../navigation/go';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ReportSheet } from './ReportSheet';

/** A visitor can report an ad. Anything else needs signing in first. `compact` shows only the flag. */
export function ReportButton({ target, compact }: { target: ReportTarget; compact?: boolean }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const open = () => (target.type === 'ad' ? setOpen(true) : requireSignIn(() => setOpen(true)));

  return (
    <>
      {compact ? (
        <IconButton
          icon={Flag}
          color="muted"
          label={t(`moderation.report.title.${target.type}`)}
          onPress={open}
        />
      ) : (
        <Button
          variant="plain"
          compact
          icon={Flag}
          label={t('moderation.report.action')}
          onPress={open}
        />
      )}
      <ReportSheet target={target} visible={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}
