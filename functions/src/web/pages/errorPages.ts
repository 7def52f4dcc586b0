import type { SiteConfig } from '../../siteConfig';
import { buildStatusPage } from './statusPage';
import type { Page } from '../page';
import { getSitePath } from '../siteLinks';

/** The same for an unknown, malformed, revoked or deleted link. */
export function buildUnavailablePage(siteConfig: SiteConfig): Page {
  return buildStatusPage({
    status: 404,
    icon: 'unlink',
    title: 'This verdict is no longer available',
    text: 'The link was turned off, or the council was deleted. Ask the sender for a new link.',
    link: { href: getSitePath(siteConfig, '/'), label: 'Ask my own' },
  });
}

export function buildNotFoundPage(siteConfig: SiteConfig): Page {
  return buildStatusPage({
    status: 404,
    icon: 'helpCircle',
    title: 'Page not found',
    text: 'Check that the address is complete.',
    link: { href: getSitePath(siteConfig, '/'), label: 'Go to Tercet' },
  });
}

export function buildRetryPage(siteConfig: SiteConfig, route: string): Page {
  return buildStatusPage({
    status: 503,
    icon: 'cloudOffline',
    title: 'Something went wrong',
    text: 'The problem is on our side. Please try again in a moment.',
    link: { href: getSitePath(siteConfig, route), label: 'Try again' },
  });
}
