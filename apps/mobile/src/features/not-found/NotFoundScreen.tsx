import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { go } from '../../navigation/go';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('ui.appName')}>
      <EmptyState
        icon={SearchX}
        title={t('ui.notFound.title')}
        message={t('ui.notFound.message')}
        action={{ label: t('ui.notFound.action'), onPress: () => go('Browse') }}
      />
    </Screen>
  );
}
