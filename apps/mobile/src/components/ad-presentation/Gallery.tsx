import ImageOff from 'lucide-react-native/icons/image-off';
import { useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Picture } from '../../ui/Picture';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { makeStyles, radius } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { GalleryControls, type GalleryPicture } from './GalleryControls';
import { PictureViewer } from './PictureViewer';

export function Gallery({ pictures }: { pictures: GalleryPicture[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const strip = useRef<ComponentRef<typeof ScrollView>>(null);
  const [width, setWidth] = useState(0);
  const [index, setIndex] = useState(0);
  const [isEnlarged, setEnlarged] = useState(false);

  function step(direction: 1 | -1) {
    const next = (index + direction + pictures.length) % pictures.length;
    setIndex(next);
    strip.current?.scrollTo({ x: next * width, animated: false });
  }

  return (
    <View style={styles.gallery}>
      <View style={styles.stage} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <ScrollView
          ref={strip}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
          style={StyleSheet.absoluteFill}
        >
          {pictures.map(({ url, label }, position) => (
            <Touchable
              key={position}
              aria-label={t('adDetail.gallery.enlarge', { name: label })}
              tabIndex={position === index ? 0 : -1}
              onPress={() => setEnlarged(true)}
              style={{ width, height: width / STAGE_RATIO }}
            >
              {/* Only the neighbours are fetched ahead of a swipe. */}
              {Math.abs(position - index) <= 1 && <Slide key={url} url={url} label={label} />}
            </Touchable>
          ))}
        </ScrollView>
      </View>
      <GalleryControls pictures={pictures} index={index} onStep={step} />
      {isEnlarged && (
        <PictureViewer
          pictures={pictures}
          index={index}
          onStep={step}
          onClose={() => setEnlarged(false)}
        />
      )}
    </View>
  );
}

function Slide({ url, label }: Pick<GalleryPicture, 'url' | 'label'>) {
  const { t } = useTranslation();
  const [hasFailed, setFailed] = useState(false);
  if (hasFailed) {
    return (
      <Stack grow align="center" justify="center">
        <Icon icon={ImageOff} size={32} color="onSignMuted" />
        <Text variant="small" color="onSignMuted" center>
          {t('adDetail.gallery.failed')}
        </Text>
      </Stack>
    );
  }
  return (
    <Picture
      url={url}
      label={label}
      fit="contain"
      style={StyleSheet.absoluteFill}
      onError={() => setFailed(true)}
    />
  );
}

const STAGE_RATIO = 4 / 3;

const useStyles = makeStyles((colors) => ({
  gallery: { backgroundColor: colors.sign, borderRadius: radius.sm, overflow: 'hidden' },
  stage: { aspectRatio: STAGE_RATIO, backgroundColor: colors.night },
}));
