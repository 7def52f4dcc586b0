import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { typography, type FontWeight, type TextVariant } from '@tercet/tokens/typography';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

export const MAX_FONT_SCALE = 2;

// Each weight is its own family: Android does not select among run-time fonts by `fontWeight`.
export const FONT_FAMILIES: Record<FontWeight, string> = {
  400: 'Inter_400Regular',
  500: 'Inter_500Medium',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
};

export function getTextStyle(variant: TextVariant, weight?: FontWeight): TextStyle {
  const { fontWeight, ...metrics } = typography[variant];
  return { ...metrics, fontFamily: FONT_FAMILIES[weight ?? fontWeight] };
}
