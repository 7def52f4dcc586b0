/** @jsxImportSource preact */
import { ADVISORS } from '@tercet/domain/advisors';
import { brandMark } from '@tercet/tokens/brandMark';
import type { Colors } from '@tercet/tokens/colors';
import type { JSX } from 'preact';

interface BrandMarkProps {
  size: number;
  /** Gives each arc its advisor's color. Without it, the mark has the current text color. */
  colors?: Colors;
}

export function BrandMark({ size, colors }: BrandMarkProps): JSX.Element {
  const { viewBoxSize, center, arcPath, arcRotations, strokeWidth, dotRadius } = brandMark;
  return (
    <svg
      width={size}
      height={size}
      viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}
      aria-hidden="true"
    >
      <g fill="none" stroke-width={strokeWidth} stroke-linecap="round">
        {ADVISORS.map((advisor) => (
          <path
            d={arcPath}
            stroke={colors?.[advisor] ?? 'currentColor'}
            transform={`rotate(${arcRotations[advisor]} ${center} ${center})`}
          />
        ))}
      </g>
      <circle cx={center} cy={center} r={dotRadius} fill={colors?.text ?? 'currentColor'} />
    </svg>
  );
}
