import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

/** Keeps a screen that fails to load or to draw from taking the whole app with it. */
export class ScreenBoundary extends Component<{ children: ReactNode }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError = () => ({ hasFailed: true });

  // On the web the usual cause is a script of an older release, which only a reload replaces.
  retry = () => (Platform.OS === 'web' ? location.reload() : this.setState({ hasFailed: false }));

  override render() {
    return this.state.hasFailed ? <Failure onRetry={this.retry} /> : this.props.children;
  }
}

function Failure({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('ui.appName')}>
      <EmptyState
        icon={CloudAlert}
        title={t('ui.errors.crashTitle')}
        message={t('ui.errors.crashMessage')}
        action={{ label: t('ui.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
