import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from './errorMessages';
import { toAppError } from './toAppError';

const RECENT_TOAST_MS = 2000;

let lastToast: { type: string; text1: string; shownAtMs: number } | null = null;

export function showToast(type: 'success' | 'info' | 'error', message: string): void {
  lastToast = { type, text1: message, shownAtMs: Date.now() };
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** A toast goes to the topmost host. When that host closes with its sheet, the next one takes over. */
export function repeatRecentToast(): void {
  if (lastToast && Date.now() - lastToast.shownAtMs < RECENT_TOAST_MS)
    Toast.show({ type: lastToast.type, text1: lastToast.text1 });
}

export function showErrorToast(error: unknown): void {
  showToast('error', getErrorMessage(toAppError(error)));
}
