import type { Council } from '@tercet/domain/council';

export const HELPLINE_HOST = 'findahelpline.com';

export type EndingKind = 'junk' | 'safety_risk' | 'failed' | 'cancelled';

export interface CouncilEnding {
  kind: EndingKind;
  title: string;
  message: string;
  /** The button that returns the question to Home. */
  retryLabel: string;
}

const JUNK_ADVICE = 'Say what you are choosing between, and what matters to you.';

const FAILURE_MESSAGES: Record<NonNullable<Council['failureReason']>, string> = {
  screening_unavailable: 'We couldn’t reach the advisors. Try again in a moment.',
  too_few_advisors: 'A verdict needs at least two advisors, and too few answered.',
  synthesis_unavailable: 'The advisors answered, but we couldn’t combine their answers.',
  deadline_exceeded: 'This council took too long, so we stopped it.',
};

/** Null for a council that is active or has a verdict. */
export function describeEnding(council: Council): CouncilEnding | null {
  if (council.rejectionCategory === 'safety_risk') {
    return {
      kind: 'safety_risk',
      title: 'You don’t have to face this alone',
      message: `This deserves a person, not a vote. If you or someone else is in danger, call your local emergency number now. For free, confidential support, visit ${HELPLINE_HOST}.`,
      retryLabel: 'Edit question',
    };
  }
  switch (council.status) {
    case 'rejected':
      return {
        kind: 'junk',
        title: 'That doesn’t look like a decision',
        message: council.rejectReason ?? JUNK_ADVICE,
        retryLabel: 'Edit question',
      };
    case 'failed':
      return {
        kind: 'failed',
        title: 'No verdict this time',
        message: FAILURE_MESSAGES[council.failureReason ?? 'screening_unavailable'],
        retryLabel: 'Ask again',
      };
    case 'cancelled':
      return {
        kind: 'cancelled',
        title: 'You cancelled this council',
        message: 'The advisors stopped, and their answers were discarded.',
        retryLabel: 'Edit question',
      };
    default:
      return null;
  }
}

export function formatUnchargedNotice(isFreePlan: boolean): string {
  return isFreePlan ? 'No free question was used' : 'No question was used';
}
