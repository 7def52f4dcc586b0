/** @jsxImportSource preact */
import type { Verdict } from '@tercet/domain/verdict';
import {
  CONSENSUS_CAPTION,
  describeConsensus,
  describeVotes,
  formatEyebrow,
  formatHeadline,
  formatPartialNotice,
  formatTieNotice,
  formatVoteLine,
  isLowConsensus,
} from '@tercet/domain/verdictWording';
import clsx from 'clsx';
import type { JSX } from 'preact';
import { Icon } from '../components/Icon';
import { Notice } from '../components/Notice';

// A longer headline would fill a phone's screen at the title size.
const MAX_TITLE_LENGTH = 60;

function ConsensusRing({ verdict }: { verdict: Verdict }): JSX.Element {
  const score = verdict.consensusScore;
  const circle = { cx: 42, cy: 42, r: 38 };
  return (
    <svg
      class={clsx('ring', isLowConsensus(score) ? 'warning' : 'primary')}
      viewBox="0 0 84 84"
      role="img"
      aria-label={describeConsensus(verdict)}
    >
      <circle {...circle} />
      {score > 0 && (
        <circle class="arc" {...circle} pathLength={100} stroke-dasharray={`${score} 100`} />
      )}
      <text x="42" y="49">
        {score}%
      </text>
    </svg>
  );
}

export function RecommendationCard({ verdict }: { verdict: Verdict }): JSX.Element {
  const headline = formatHeadline(verdict);
  const partialNotice = formatPartialNotice(verdict);
  const tieNotice = formatTieNotice(verdict);
  return (
    <section class="card stack">
      {partialNotice && (
        <Notice icon="time" color="warning">
          {partialNotice}
        </Notice>
      )}
      <p class="text-label primary">{formatEyebrow(verdict)}</p>
      <h2 class={headline.length > MAX_TITLE_LENGTH ? 'text-header' : 'text-title'} dir="auto">
        {headline}
      </h2>
      {tieNotice && <p class="strong">{tieNotice}</p>}
      <p class="text-paragraph secondary" dir="auto">
        {verdict.rationale}
      </p>
      <div class="consensus">
        <ConsensusRing verdict={verdict} />
        <div>
          <p class="text-heading">{formatVoteLine(verdict)}</p>
          <p class="text-small secondary">{describeVotes(verdict)}</p>
          <p class="inline text-caption secondary">
            <Icon name="informationCircle" />
            {CONSENSUS_CAPTION}
          </p>
        </div>
      </div>
    </section>
  );
}
