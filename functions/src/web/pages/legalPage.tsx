/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import type { SiteConfig } from '../../siteConfig';
import type { Page } from '../page';
import { LEGAL_STYLES } from '../styles/pageStyles';

export interface LegalSection {
  title: string;
  paragraphs: ComponentChildren[];
}

interface LegalDocument {
  title: string;
  updatedOn: string;
  sections: LegalSection[];
}

/** Lays out the document, and ends it with the operator's contact details. */
export function buildLegalPage(
  { operatorName, operatorEmail }: SiteConfig,
  { title, updatedOn, sections }: LegalDocument,
): Page {
  const contact = (
    <>
      Write to {operatorName} at <a href={`mailto:${operatorEmail}`}>{operatorEmail}</a>.
    </>
  );
  return {
    title,
    isIndexable: true,
    styles: LEGAL_STYLES,
    header: (
      <div class="page-title">
        <h1 class="text-display">{title}</h1>
        <p class="text-small">Last updated {updatedOn}</p>
      </div>
    ),
    content: [...sections, { title: 'Contact', paragraphs: [contact] }].map((section) => (
      <section class="legal">
        <h2 class="text-header">{section.title}</h2>
        {section.paragraphs.map((paragraph) => (
          <p class="secondary">{paragraph}</p>
        ))}
      </section>
    )),
  };
}
