import { ADVISORS } from '@tercet/domain/advisors';
import { brandMark } from '@tercet/tokens/brandMark';
import type { ColorName } from '@tercet/tokens/colors';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';

interface BrandMarkProps {
  size: number;
  /** Without a color, each arc takes its advisor's. */
  color?: ColorName;
}

export function BrandMark({ size, color }: BrandMarkProps): ReactElement {
  const { colors } = useTheme();
  const { viewBoxSize, center, arcPath, arcRotations, strokeWidth, dotRadius } = brandMark;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}>
      {ADVISORS.map((advisor) => (
        <Path
          key={advisor}
          d={arcPath}
          transform={`rotate(${arcRotations[advisor]} ${center} ${center})`}
          fill="none"
          stroke={colors[color ?? advisor]}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
        />
      ))}
      <Circle cx={center} cy={center} r={dotRadius} fill={colors[color ?? 'text']} />
    </Svg>
  );
}
