import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColors, type ColorName } from './theme';

export function Spinner({ color = 'accent' }: { color?: ColorName }) {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('ui.loading')} color={useColors()[color]} />;
}
