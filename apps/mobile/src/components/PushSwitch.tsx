import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { usePushDevice } from '../api/push-device';
import { useSiteConfig } from '../api/site-config';
import { canReceivePush } from '../platform/push';
import { Notice } from '../ui/Notice';
import { Stack } from '../ui/Stack';
import { ToggleRow } from '../ui/ToggleRow';

/** Draws nothing where the site or the device has no push. */
export function PushSwitch() {
  const { t } = useTranslation();
  const isOffered = useSiteConfig()?.push === true && canReceivePush();
  const { isOn, change } = usePushDevice();
  if (!isOffered) return null;
  return (
    <Stack gap="sm">
      <ToggleRow
        label={t('notifications.push.label')}
        hint={t('notifications.push.hint')}
        value={change.isPending ? change.variables : isOn}
        disabled={change.isPending}
        onChange={(on) => change.mutate(on)}
      />
      {change.data === 'denied' && (
        <Notice
          tone="warning"
          message={t('notifications.push.denied')}
          action={{
            label: t('notifications.push.openSettings'),
            onPress: () => void Linking.openSettings(),
          }}
        />
      )}
    </Stack>
  );
}
