import type { Tally, Verdict } from '@tercet/domain/verdict';
import { describeDissent } from '@tercet/domain/verdictWording';
import type { SynthesisOutput } from '../models/advisorClient';
import { containsLabel, restoreNames, type Answer } from './answers';

type Disagreements = Verdict['disagreements'];

/** Keeps the disagreements that name at least one finished advisor. */
function attributeDisagreements(synthesis: SynthesisOutput, answers: Answer[]): Disagreements {
  return synthesis.disagreements
    .map(({ point, labels }) => ({
      point: restoreNames(point, answers),
      advisors: answers
        .filter((answer) => labels.some((label) => containsLabel(label, answer)))
        .map(({ advisor }) => advisor),
    }))
    .filter(({ advisors }) => advisors.length > 0);
}

/** One disagreement per advisor that did not vote for the recommended option. */
function listDissents({ shortlist: [recommended] }: Tally, answers: Answer[]): Disagreements {
  return answers
    .filter(({ advisor }) =>
      recommended?.votes.some((vote) => vote.advisor === advisor && !vote.choice),
    )
    .map(({ advisor, recommendation }) => ({
      point: describeDissent(recommendation),
      advisors: [advisor],
    }));
}

/** Joins the computed tally and the synthesizer's text, with names in place of labels. */
export function assembleVerdict(
  tally: Tally,
  synthesis: SynthesisOutput,
  answers: Answer[],
): Verdict {
  const disagreements = attributeDisagreements(synthesis, answers);
  return {
    ...tally,
    rationale: restoreNames(synthesis.rationale, answers),
    agreed: synthesis.agreed.map((point) => restoreNames(point, answers)),
    disagreements: disagreements.length > 0 ? disagreements : listDissents(tally, answers),
    reversalCondition: restoreNames(synthesis.reversalCondition, answers),
    primaryRisk: restoreNames(synthesis.primaryRisk, answers),
    firstAction: restoreNames(synthesis.firstAction, answers),
    missingFacts: synthesis.missingFacts.map((fact) => restoreNames(fact, answers)),
  };
}
