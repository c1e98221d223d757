import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/Skeleton';

export function BrowseScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('ui.appName')}>
      <SkeletonRows />
    </Screen>
  );
}
