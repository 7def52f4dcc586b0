/** @jsxImportSource preact */
import type { Verdict } from '@tercet/domain/verdict';
import { CHECKLIST_TITLES, SECTION_TITLES } from '@tercet/domain/verdictWording';
import type { JSX } from 'preact';
import { IconRow } from '../components/IconRow';
import { Section } from '../components/Section';

const CHECKLIST_ROWS = [
  { field: 'reversalCondition', icon: 'swapHorizontal' },
  { field: 'primaryRisk', icon: 'warning' },
  { field: 'firstAction', icon: 'footsteps' },
] as const;

export function ChecklistSection({ verdict }: { verdict: Verdict }): JSX.Element {
  return (
    <Section title={SECTION_TITLES.beforeYouDecide}>
      <ul class="card divided text-small">
        {CHECKLIST_ROWS.map(({ field, icon }) => (
          <IconRow icon={icon} title={CHECKLIST_TITLES[field]}>
            <p class="secondary" dir="auto">
              {verdict[field]}
            </p>
          </IconRow>
        ))}
        {verdict.missingFacts.length > 0 && (
          <IconRow icon="helpCircle" title={CHECKLIST_TITLES.missingFacts}>
            <ul class="bullets secondary">
              {verdict.missingFacts.map((fact) => (
                <li dir="auto">{fact}</li>
              ))}
            </ul>
          </IconRow>
        )}
      </ul>
    </Section>
  );
}
