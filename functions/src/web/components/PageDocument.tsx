/** @jsxImportSource preact */
import { TAGLINE } from '@tercet/domain/verdictWording';
import { brandGradient } from '@tercet/tokens/colors';
import type { JSX } from 'preact';
import type { SiteConfig } from '../../siteConfig';
import type { Page } from '../page';
import { getSitePath } from '../siteLinks';
import { FAVICON_PATH, LINK_PREVIEW_PATH } from '../staticFiles';
import { BrandMark } from './BrandMark';
import { IconSprite } from './Icon';

interface PageDocumentProps {
  page: Page;
  siteConfig: SiteConfig;
  stylesheet: string;
}

const FOOTER_LINKS = [
  { path: '/privacy', label: 'Privacy' },
  { path: '/terms', label: 'Terms' },
  { path: '/delete-account', label: 'Delete account' },
];

function PageHead({ page, siteConfig, stylesheet }: PageDocumentProps): JSX.Element {
  const title = `${page.title} · Tercet`;
  return (
    <head>
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>{title}</title>
      <meta name="description" content={TAGLINE} />
      {!page.isIndexable && <meta name="robots" content="noindex" />}
      <meta name="theme-color" content={brandGradient.colors[0]} />
      <meta name="twitter:card" content="summary_large_image" />
      <meta property="og:type" content="website" />
      <meta property="og:title" content={title} />
      <meta property="og:description" content={TAGLINE} />
      <meta property="og:image" content={`${siteConfig.publicBaseUrl}${LINK_PREVIEW_PATH}`} />
      <link rel="icon" href={getSitePath(siteConfig, FAVICON_PATH)} />
      <style dangerouslySetInnerHTML={{ __html: stylesheet }} />
    </head>
  );
}

export function PageDocument(props: PageDocumentProps): JSX.Element {
  const { page, siteConfig } = props;
  return (
    <html lang="en">
      <PageHead {...props} />
      <body>
        <IconSprite />
        <header>
          <div class="gradient">
            <div class="column">
              <a class="logo text-header" href={getSitePath(siteConfig, '/')}>
                <BrandMark size={28} />
                Tercet
              </a>
              {page.header}
            </div>
          </div>
          {page.banner}
        </header>
        <main class="column">{page.content}</main>
        <footer class="column text-caption">
          {FOOTER_LINKS.map(({ path, label }) => (
            <a href={getSitePath(siteConfig, path)}>{label}</a>
          ))}
        </footer>
        {page.actionBar && (
          <aside class="action-bar">
            <div class="column">{page.actionBar}</div>
          </aside>
        )}
      </body>
    </html>
  );
}
