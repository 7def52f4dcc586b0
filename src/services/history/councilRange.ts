import type { Council } from '@tercet/domain/council';

/** A position in the history, which is ordered by descending `createdAt`, then descending `id`. */
export type CouncilCursor = Pick<Council, 'createdAt' | 'id'>;

/** Every council that the server has between two cursors, newest first. */
export interface CouncilRange {
  /** Exclusive. Null is the start of the history. */
  after: CouncilCursor | null;
  /** Inclusive. Null is the end of the history. */
  through: CouncilCursor | null;
  councils: Council[];
}

export function isOlder(council: CouncilCursor, other: CouncilCursor): boolean {
  return council.createdAt === other.createdAt
    ? council.id < other.id
    : council.createdAt < other.createdAt;
}

/** Replaces the part of `councils` that `range` covers. A council that the range lacks was deleted. */
export function replaceRange(councils: Council[], range: CouncilRange): Council[] {
  const { after, through } = range;
  return [
    ...councils.filter((council) => after !== null && !isOlder(council, after)),
    ...range.councils,
    ...councils.filter((council) => through !== null && isOlder(council, through)),
  ];
}

export function upsertCouncil(councils: Council[], council: Council): Council[] {
  const others = councils.filter(({ id }) => id !== council.id);
  return [
    ...others.filter((other) => !isOlder(other, council)),
    council,
    ...others.filter((other) => isOlder(other, council)),
  ];
}
