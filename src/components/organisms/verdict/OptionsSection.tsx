import type { Tally } from '@tercet/domain/verdict';
import { formatShortlistNotice, isTie, SECTION_TITLES } from '@tercet/domain/verdictWording';
import type { ReactElement } from 'react';
import { CardList } from '../../atoms/CardList';
import { Notice } from '../../molecules/common/Notice';
import { OptionScoreRow } from '../../molecules/verdict/OptionScoreRow';
import { VerdictSection } from '../../molecules/verdict/VerdictSection';

export function OptionsSection({ tally }: { tally: Tally }): ReactElement {
  const notice = formatShortlistNotice(tally);
  const leadingOptions = isTie(tally) ? tally.tiedOptions : [tally.shortlist[0]?.option];
  return (
    <VerdictSection title={SECTION_TITLES.options}>
      {notice && <Notice icon="information-circle-outline" message={notice} />}
      <CardList>
        {tally.shortlist.map((entry) => (
          <OptionScoreRow
            key={entry.option}
            entry={entry}
            isLeading={leadingOptions.includes(entry.option)}
          />
        ))}
      </CardList>
    </VerdictSection>
  );
}
