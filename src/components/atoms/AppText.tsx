import type { ColorName } from '@tercet/tokens/colors';
import type { FontWeight, TextVariant } from '@tercet/tokens/typography';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { getTextStyle, MAX_FONT_SCALE } from '../../theme/fonts';
import { useTheme } from '../../theme/ThemeProvider';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        getTextStyle(variant, weight),
        { color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0 },
        style,
      ]}
      {...textProps}
    />
  );
}
