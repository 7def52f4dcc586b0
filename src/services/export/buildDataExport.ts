import type { ExportPage } from '@tercet/domain/callables';
import type { CouncilDetails } from '@tercet/domain/council';

const TIME_FIELD_NAMES = new Set([
  'aiConsentAt',
  'completedAt',
  'createdAt',
  'currentPeriodEnd',
  'decidedAt',
  'exportedAt',
  'planExpiresAt',
  'reviewAt',
]);

interface DataExportOptions {
  fetchPage: (cursor: string | null) => Promise<ExportPage>;
  /** `fraction` is between 0 and 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

function formatTimeField(fieldName: string, value: unknown): unknown {
  const isTime = TIME_FIELD_NAMES.has(fieldName) && typeof value === 'number';
  return isTime ? new Date(value).toISOString() : value;
}

/** Returns the user's data as indented JSON with ISO 8601 times, or null when `signal` aborted. */
export async function buildDataExport({
  fetchPage,
  onProgress,
  signal,
}: DataExportOptions): Promise<string | null> {
  const councils: CouncilDetails[] = [];
  let page: ExportPage | undefined;
  do {
    page = await fetchPage(page?.nextCursor ?? null);
    if (signal.aborted) return null;
    councils.push(...page.councils);
    // The total can change between pages.
    onProgress(councils.length / Math.max(page.totalCouncilCount, councils.length, 1));
  } while (page.nextCursor !== null);

  const { profile, subscription } = page;
  const data = { exportedAt: Date.now(), profile, subscription, councils };
  return JSON.stringify(data, formatTimeField, 2);
}
