import type { AdvisorRun } from '@tercet/domain/advisorRun';
import { ADVISORS } from '@tercet/domain/advisors';
import type { ReactElement } from 'react';
import { ReasoningPanel } from '../../molecules/verdict/ReasoningPanel';
import { VerdictSection } from '../../molecules/verdict/VerdictSection';

interface ReasoningSectionProps {
  title: string;
  runs: AdvisorRun[];
}

export function ReasoningSection({ title, runs }: ReasoningSectionProps): ReactElement {
  // Fetched runs are in document ID order and watched runs in advisor order.
  const orderedRuns = ADVISORS.flatMap((advisor) => runs.filter((run) => run.advisor === advisor));
  return (
    <VerdictSection title={title}>
      {orderedRuns.map((run) => (
        <ReasoningPanel key={run.advisor} run={run} />
      ))}
    </VerdictSection>
  );
}
