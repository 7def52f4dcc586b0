import { DELETE_CONFIRMATION } from '@tercet/domain/callables';
import type { ThemePreference } from '../theme/themePreference';
import { formatCount, formatQuantity } from './numbers';

export const THEME_LABELS: Record<ThemePreference, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

/** Ignores case and spaces, which keyboards add on their own. */
export function isDeletionConfirmed(text: string): boolean {
  return text.replace(/\s/g, '').toUpperCase() === DELETE_CONFIRMATION;
}

export function formatActiveLinks(linkCount: number | null): string | undefined {
  if (linkCount === null) return undefined;
  return linkCount === 0 ? 'None' : `${formatCount(linkCount)} active`;
}

export function describeLinkRevocation(linkCount: number | null): string {
  const links = linkCount ? formatQuantity(linkCount, 'active link') : 'links';
  return `Your ${links} will stop working for everyone. Your verdicts stay, and you can share them again with a new link.`;
}

export function formatConsent(isGiven: boolean | null): string | undefined {
  if (isGiven === null) return undefined;
  return isGiven ? 'Given' : 'Not given';
}
