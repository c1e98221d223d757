import { Image } from 'expo-image';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { absoluteUrl } from '../platform/absolute-url';

export interface PictureProps {
  /** A full address, a path on the server, or a local file. */
  url: string;
  /** Left out for decoration. */
  label?: string;
  fit?: 'cover' | 'contain';
  style?: ViewProps['style'];
  onError?: () => void;
}

export function Picture({ url, label, fit = 'cover', style, onError }: PictureProps) {
  return (
    <View style={[styles.frame, style]}>
      <Image
        source={absoluteUrl(url)}
        recyclingKey={url}
        alt={label}
        contentFit={fit}
        style={styles.image}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' }, image: { flex: 1 } });
