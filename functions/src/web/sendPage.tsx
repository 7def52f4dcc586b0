/** @jsxImportSource preact */
import { createHash } from 'node:crypto';
import type { Response } from 'express';
import type { SiteConfig } from '../siteConfig';
import { PageDocument } from './components/PageDocument';
import type { Page } from './page';
import { renderDocument } from './renderDocument';
import { buildStylesheet } from './styles/stylesheet';

/** Allows no script, no other origin, and no style but `stylesheet`. */
function buildContentSecurityPolicy(stylesheet: string): string {
  return [
    "default-src 'none'",
    `style-src 'sha256-${createHash('sha256').update(stylesheet).digest('base64')}'`,
    "img-src 'self'",
    "font-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

export function sendPage(response: Response, siteConfig: SiteConfig, page: Page): void {
  const stylesheet = buildStylesheet(siteConfig, page.styles);
  const html = renderDocument(
    <PageDocument page={page} siteConfig={siteConfig} stylesheet={stylesheet} />,
  );
  response.set({
    'Cache-Control': 'private, no-store',
    'Content-Security-Policy': buildContentSecurityPolicy(stylesheet),
  });
  if (!page.isIndexable) response.set('X-Robots-Tag', 'noindex');
  response.status(page.status ?? 200).send(html);
}
