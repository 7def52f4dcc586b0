import type { Council } from '@tercet/domain/council';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { describeProgress } from '../../wording/councilProgress';

/** Tells screen readers when an advisor ends, and when the council ends without a verdict. */
export function useProgressAnnouncements(council: Council | null): void {
  const previousCouncilRef = useRef(council);

  useEffect(() => {
    const previousCouncil = previousCouncilRef.current;
    previousCouncilRef.current = council;
    const announcement = previousCouncil && council && describeProgress(previousCouncil, council);
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [council]);
}
