import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { RootNavigation } from '../../navigation/routes';
import { playHaptic } from '../../services/device/haptics';

/** Replaces Running with Verdict once the whole verdict is in the store, so Verdict opens without loading. */
export function useVerdictRedirect(councilId: string, hasVerdict: boolean): void {
  const navigation = useNavigation<RootNavigation>();
  // `replace` acts on the top screen, which can be a shared link that was opened meanwhile.
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!hasVerdict || !isFocused) return;
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility('Your verdict is ready.');
    navigation.replace('Verdict', { councilId });
  }, [navigation, councilId, hasVerdict, isFocused]);
}
