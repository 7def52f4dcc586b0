/** @jsxImportSource preact */
import { ADVISOR_NAMES, ADVISORS } from '@tercet/domain/advisors';
import type { ShortlistEntry, Verdict } from '@tercet/domain/verdict';
import { formatShortlistNotice, isTie, SECTION_TITLES } from '@tercet/domain/verdictWording';
import clsx from 'clsx';
import type { JSX } from 'preact';
import { Icon } from '../components/Icon';
import { Section } from '../components/Section';

function VoteChips({ votes }: Pick<ShortlistEntry, 'votes'>): JSX.Element {
  return (
    <ul class="chips">
      {ADVISORS.map((advisor) => {
        const vote = votes.find((candidate) => candidate.advisor === advisor);
        return (
          <li class={clsx(vote?.choice ? ['filled', advisor] : 'outlined')}>
            {vote?.choice && <Icon name="checkmark" />}
            {ADVISOR_NAMES[advisor]} {vote?.score ?? '–'}
            {vote?.choice && <span class="visually-hidden">, top choice</span>}
          </li>
        );
      })}
    </ul>
  );
}

function OptionRow({
  entry,
  isLeading,
}: {
  entry: ShortlistEntry;
  isLeading: boolean;
}): JSX.Element {
  return (
    <li class={clsx('option', isLeading && 'leading')}>
      <h3 dir="auto">{entry.option}</h3>
      <p class="score strong">
        {entry.score}
        <span class="visually-hidden"> out of 100</span>
      </p>
      <svg class="bar" aria-hidden="true">
        <rect width={`${entry.score}%`} height="6" rx="3" />
      </svg>
      <VoteChips votes={entry.votes} />
    </li>
  );
}

export function OptionsSection({ verdict }: { verdict: Verdict }): JSX.Element {
  const notice = formatShortlistNotice(verdict);
  return (
    <Section title={SECTION_TITLES.options}>
      <ol class="card divided">
        {verdict.shortlist.map((entry, index) => (
          <OptionRow
            entry={entry}
            isLeading={isTie(verdict) ? verdict.tiedOptions.includes(entry.option) : index === 0}
          />
        ))}
      </ol>
      {notice && <p class="text-small secondary">{notice}</p>}
    </Section>
  );
}
