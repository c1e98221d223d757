import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { bannerNetwork } from '../platform/banners';
import { Text } from '../ui/Text';
import { makeStyles, radius, space } from '../ui/theme';

const CREATIVE_HEIGHT = 60;

/** A place for advertising. Its height is fixed, so nothing jumps when a banner arrives. */
export function Banner({ width }: { width: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Creative } = bannerNetwork;
  return (
    <View style={[styles.box, { width }]}>
      <Text variant="caption" color="muted">
        {t('ui.banner.label')}
      </Text>
      {Creative && (
        <View style={styles.creative}>
          <Creative width={width} height={CREATIVE_HEIGHT} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    minHeight: CREATIVE_HEIGHT + space.xl,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.lg,
    backgroundColor: colors.sunken,
    borderRadius: radius.sm,
  },
  creative: { height: CREATIVE_HEIGHT },
}));
