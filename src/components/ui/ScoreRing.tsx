import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { colors, motion, sizes } from '@/theme';

import { Text } from './Text';
import { useAnimatedNumber } from './useAnimatedNumber';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const MAX_SCORE = 100;
const RING = { cx: 50, cy: 50, r: 45, strokeWidth: 9, fill: 'none' } as const;
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const TEXT_VARIANTS = { sm: 'button', md: 'subheading', lg: 'title' } as const;

type ScoreRingProps = { score: number; size?: keyof typeof sizes.ring; isOnPrimary?: boolean };

export function ScoreRing({ score, size = 'md', isOnPrimary = false }: ScoreRingProps): ReactElement {
  const { t } = useTranslation('ui');
  const fraction = useAnimatedNumber(score / MAX_SCORE, motion.fillMs);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()) }));
  const diameter = sizes.ring[size];

  return (
    <View
      accessible
      role="img"
      aria-label={t('score', { score })}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <View style={styles.arc}>
        <Svg width={diameter} height={diameter} viewBox="0 0 100 100">
          <Circle {...RING} stroke={isOnPrimary ? colors.onPrimaryFill : colors.track} />
          <AnimatedCircle
            {...RING}
            stroke={isOnPrimary ? colors.highlight : colors.primary}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <Text variant={TEXT_VARIANTS[size]} color={isOnPrimary ? 'onPrimary' : 'text'} allowFontScaling={false}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
