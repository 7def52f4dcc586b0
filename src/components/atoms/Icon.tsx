import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '@tercet/tokens/colors';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import type { IconName } from '../../theme/icons';
import { useTheme } from '../../theme/ThemeProvider';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the surrounding text or control carries the accessible name. */
export function Icon({ name, size = 20, color = 'secondaryText', style }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
