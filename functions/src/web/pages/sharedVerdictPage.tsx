/** @jsxImportSource preact */
import type { SharedVerdict } from '@tercet/domain/verdict';
import { DISCLAIMER } from '@tercet/domain/verdictWording';
import clsx from 'clsx';
import type { JSX } from 'preact';
import type { SiteConfig } from '../../siteConfig';
import { Icon } from '../components/Icon';
import { StoreLinks } from '../components/StoreLinks';
import type { Page } from '../page';
import { getAppShareUrl } from '../siteLinks';
import { VERDICT_STYLES } from '../styles/verdictStyles';
import { ChecklistSection } from '../verdict/ChecklistSection';
import { OptionsSection } from '../verdict/OptionsSection';
import { PointSections } from '../verdict/PointSections';
import { RecommendationCard } from '../verdict/RecommendationCard';

// About the most that fits on three lines of a phone.
const MAX_UNCLAMPED_QUESTION_LENGTH = 200;

/** A long question is clamped to three lines. The stylesheet expands it while the box is checked. */
function Question({ text }: { text: string }): JSX.Element {
  const isLong = text.length > MAX_UNCLAMPED_QUESTION_LENGTH;
  return (
    <>
      {isLong && <input id="expand" class="visually-hidden" type="checkbox" />}
      <h1 class={clsx('question', isLong && 'clamped')} dir="auto">
        {text}
      </h1>
      {isLong && (
        <label class="expand text-small strong" for="expand">
          <span>Show more</span>
          <span>Show less</span>
        </label>
      )}
    </>
  );
}

/** A page without scripts cannot detect the app, so this offers both the app and the stores. */
function AskMyOwn({ siteConfig, token }: { siteConfig: SiteConfig; token: string }): JSX.Element {
  return (
    <details>
      <summary class="button">Ask my own</summary>
      <div class="stack">
        <a class="button" href={getAppShareUrl(token)}>
          Open in Tercet
        </a>
        <p class="centered text-small secondary">
          New here? Get the app, then open this link again to start from the same question.
        </p>
        <StoreLinks siteConfig={siteConfig} />
      </div>
    </details>
  );
}

export function buildSharedVerdictPage(
  siteConfig: SiteConfig,
  token: string,
  { question, verdict }: SharedVerdict,
): Page {
  return {
    title: 'Shared council',
    styles: VERDICT_STYLES,
    header: <Question text={question} />,
    banner: (
      <div class="tinted primary">
        <p class="banner column inline text-small">
          <Icon name="people" />
          <span>Shared council</span>
          <span class="text-caption">Read-only</span>
        </p>
      </div>
    ),
    content: (
      <>
        <RecommendationCard verdict={verdict} />
        <OptionsSection verdict={verdict} />
        <PointSections verdict={verdict} />
        <ChecklistSection verdict={verdict} />
        <p class="centered text-caption secondary">{DISCLAIMER}</p>
      </>
    ),
    actionBar: <AskMyOwn siteConfig={siteConfig} token={token} />,
  };
}
