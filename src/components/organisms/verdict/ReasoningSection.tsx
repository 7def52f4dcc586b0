import type { AdvisorRun } from '@tercet/domain/advisorRun';
import type { ReactElement } from 'react';
import { ReasoningPanel } from '../../molecules/verdict/ReasoningPanel';
import { VerdictSection } from '../../molecules/verdict/VerdictSection';

interface ReasoningSectionProps {
  title: string;
  runs: AdvisorRun[];
}

export function ReasoningSection({ title, runs }: ReasoningSectionProps): ReactElement {
  return (
    <VerdictSection title={title}>
      {runs.map((run) => (
        <ReasoningPanel key={run.advisor} run={run} />
      ))}
    </VerdictSection>
  );
}
