import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Advisor } from '@tercet/domain/advisors';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ADVISOR_ICONS: Record<Advisor, IconName> = {
  gpt: 'aperture-outline',
  claude: 'sunny-outline',
  gemini: 'sparkles-outline',
};
