import { StyleSheet, View } from 'react-native';
import { absoluteUrl } from '../platform/absolute-url';
import type { PictureProps } from './Picture';

/** A plain `img` does all that is needed here, and keeps expo-image out of the download. */
export function Picture({ url, label = '', fit = 'cover', style, onError }: PictureProps) {
  return (
    <View style={[styles.frame, style]}>
      <img
        key={url}
        src={absoluteUrl(url)}
        alt={label}
        draggable={false}
        onError={onError}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: fit }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
