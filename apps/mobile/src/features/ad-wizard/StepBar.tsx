import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { steps, type Step } from '../../components/ad-drafts/steps';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { makeStyles, MIN_TARGET, space, useIsCramped, useIsWide } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** Shows how far the ad has come. Each step's mark leads to that step. */
export function StepBar({ current, onOpen }: { current: Step; onOpen: (step: Step) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const isCramped = useIsCramped();
  const reached = steps.indexOf(current);
  return (
    <Row
      role="group"
      aria-label={t('wizard.progress', { step: reached + 1, steps: steps.length })}
      gap="none"
      style={!isCramped && styles.bar}
    >
      {steps.map((step, index) => (
        <Touchable
          key={step}
          aria-label={t('wizard.stepLabel', { step: index + 1, name: t(`wizard.steps.${step}`) })}
          {...(step === current && { 'aria-current': 'step' })}
          onPress={() => onOpen(step)}
          style={[styles.target, isWide && styles.named]}
        >
          <View
            style={[
              styles.mark,
              index < reached && styles.passed,
              step === current && styles.current,
            ]}
          />
          <Text
            variant="sign"
            color={step === current ? 'onAccent' : index < reached ? 'accent' : 'muted'}
            maxFontSizeMultiplier={1.3}
          >
            {isWide ? t(`wizard.steps.${step}`) : index + 1}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { paddingHorizontal: space.lg, paddingTop: space.xs },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  named: { flexBasis: 'auto', paddingHorizontal: space.sm },
  mark: {
    position: 'absolute',
    top: space.sm,
    bottom: space.sm,
    left: 2,
    right: 2,
    borderRadius: 2,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    transform: [{ skewX: '-10deg' }],
  },
  passed: { backgroundColor: colors.accentSoft, borderColor: colors.accentSoft },
  current: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
