import { useIsFocused } from '@react-navigation/native';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { absoluteUrl } from '../../platform/absolute-url';
import { Notice } from '../../ui/Notice';

export function FilePlayer({ url, label }: { url: string; label: string }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const player = useVideoPlayer(absoluteUrl(url));
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEffect(() => (isFocused ? player.play() : player.pause()), [player, isFocused]);

  if (status === 'error') return <Notice tone="warning" message={t('adDetail.video.failed')} />;
  return <VideoView player={player} aria-label={label} playsInline style={styles.video} />;
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
