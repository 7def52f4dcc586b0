import { isLowConsensus } from '@tercet/domain/verdictWording';
import type { ReactElement } from 'react';
import { AnimatedCircularProgress, CircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from './AppText';

interface ConsensusRingProps {
  score: number;
  size: 'small' | 'large';
  /** Sweeps and counts up on mount. */
  isAnimated?: boolean;
}

const GEOMETRY = { small: { size: 44, width: 4 }, large: { size: 84, width: 8 } };

/** Decorative: the parent states the score in its accessible name. */
export function ConsensusRing({
  score,
  size,
  isAnimated = false,
}: ConsensusRingProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const Ring = isAnimated && !isMotionReduced ? AnimatedCircularProgress : CircularProgress;
  return (
    <Ring
      {...GEOMETRY[size]}
      fill={score}
      rotation={0}
      lineCap="round"
      tintColor={isLowConsensus(score) ? colors.warning : colors.primary}
      backgroundColor={colors.muted}
    >
      {(fill: number) => (
        <AppText
          variant={size === 'large' ? 'header' : 'caption'}
          weight={700}
          allowFontScaling={false}
        >
          {size === 'large' ? `${Math.round(fill)}%` : Math.round(fill)}
        </AppText>
      )}
    </Ring>
  );
}
