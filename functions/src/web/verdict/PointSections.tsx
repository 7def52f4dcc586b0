/** @jsxImportSource preact */
import type { Verdict } from '@tercet/domain/verdict';
import {
  getFinishedAdvisors,
  NO_AGREEMENT_TEXT,
  NO_DISAGREEMENT_TEXT,
  SECTION_TITLES,
} from '@tercet/domain/verdictWording';
import type { JSX } from 'preact';
import { AdvisorChips } from '../components/AdvisorChips';
import type { IconName } from '../components/Icon';
import { IconRow } from '../components/IconRow';
import { Section } from '../components/Section';

interface PointListProps {
  points: Verdict['disagreements'];
  icon: IconName;
  color: 'primary' | 'warning';
  emptyText: string;
}

function PointList({ points, icon, color, emptyText }: PointListProps): JSX.Element {
  if (points.length === 0) return <p class="card text-paragraph secondary">{emptyText}</p>;
  return (
    <ul class="card points text-paragraph">
      {points.map(({ point, advisors }) => (
        <IconRow icon={icon} color={color}>
          <p dir="auto">{point}</p>
          <AdvisorChips advisors={advisors} />
        </IconRow>
      ))}
    </ul>
  );
}

export function PointSections({ verdict }: { verdict: Verdict }): JSX.Element {
  const advisors = getFinishedAdvisors(verdict);
  return (
    <>
      <Section title={SECTION_TITLES.agreed}>
        <PointList
          points={verdict.agreed.map((point) => ({ point, advisors }))}
          icon="checkmarkCircle"
          color="primary"
          emptyText={NO_AGREEMENT_TEXT}
        />
      </Section>
      <Section title={SECTION_TITLES.disagreements}>
        <PointList
          points={verdict.disagreements}
          icon="gitBranch"
          color="warning"
          emptyText={NO_DISAGREEMENT_TEXT}
        />
      </Section>
    </>
  );
}
