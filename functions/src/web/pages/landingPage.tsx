/** @jsxImportSource preact */
import { ADVISORS } from '@tercet/domain/advisors';
import { DISCLAIMER, TAGLINE } from '@tercet/domain/verdictWording';
import type { SiteConfig } from '../../siteConfig';
import { AdvisorChips } from '../components/AdvisorChips';
import { IconRow } from '../components/IconRow';
import { Section } from '../components/Section';
import { StoreLinks } from '../components/StoreLinks';
import type { Page } from '../page';
import { LANDING_STYLES } from '../styles/pageStyles';

export function buildLandingPage(siteConfig: SiteConfig): Page {
  return {
    title: 'Get the app',
    isIndexable: true,
    styles: LANDING_STYLES,
    header: (
      <div class="hero">
        <h1 class="text-display">{TAGLINE}</h1>
        <p>For the decisions that matter in your career, money, business and life.</p>
        <StoreLinks siteConfig={siteConfig} />
      </div>
    ),
    content: (
      <>
        <Section title="How it works">
          <ol class="card divided text-small">
            <IconRow icon="helpCircle" title="Ask what you’re deciding">
              <p class="secondary">Describe it in your own words, with or without options.</p>
            </IconRow>
            <IconRow icon="people" title="Three advisors think it through">
              <p class="secondary">Each works alone and never sees the others’ answers.</p>
              <AdvisorChips advisors={ADVISORS} />
            </IconRow>
            <IconRow icon="checkmarkCircle" title="Get one verdict">
              <p class="secondary">
                See the recommendation, where they agree, where they don’t, and what to do first.
              </p>
            </IconRow>
          </ol>
        </Section>
        <p class="centered text-caption secondary">{DISCLAIMER}</p>
      </>
    ),
  };
}
