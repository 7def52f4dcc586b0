import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { SHARE_PATH_PREFIX } from '@tercet/domain/appLinks';
import type { Request, Response } from 'express';
import { CallableError } from '../callableError';
import { getClientIp } from '../clientIp';
import { describeError } from '../logger';
import type { ServerContext } from '../serverContext';
import { getShared } from '../sharing/getShared';
import type { SiteConfig } from '../siteConfig';
import { buildAppleAppSiteAssociation, buildAssetLinks } from './appLinkFiles';
import { buildEmailStepPage, DELETE_ACCOUNT_PATH } from './deleteAccount/deleteAccountPages';
import { submitDeletionForm } from './deleteAccount/submitDeletionForm';
import type { Page } from './page';
import { buildNotFoundPage, buildRetryPage, buildUnavailablePage } from './pages/errorPages';
import { buildLandingPage } from './pages/landingPage';
import { buildPrivacyPage } from './pages/privacyPage';
import { buildSharedVerdictPage } from './pages/sharedVerdictPage';
import { buildTermsPage } from './pages/termsPage';
import { sendPage } from './sendPage';
import { findStaticFile } from './staticFiles';

const SECURITY_HEADERS = {
  'Referrer-Policy': 'no-referrer',
  'Strict-Transport-Security': 'max-age=31536000',
  'X-Content-Type-Options': 'nosniff',
};

const FILE_CACHE_HEADERS = { 'Cache-Control': 'public, max-age=86400' };

const FIXED_PAGES = new Map<string, (siteConfig: SiteConfig) => Page>([
  ['/', buildLandingPage],
  ['/privacy', buildPrivacyPage],
  ['/terms', buildTermsPage],
  [DELETE_ACCOUNT_PATH, buildEmailStepPage],
]);

const APP_LINK_FILES = new Map([
  ['/.well-known/apple-app-site-association', buildAppleAppSiteAssociation],
  ['/.well-known/assetlinks.json', buildAssetLinks],
]);

async function loadSharePage(context: ServerContext, token: string): Promise<Page> {
  const siteConfig = context.getSiteConfig();
  try {
    return buildSharedVerdictPage(siteConfig, token, await getShared(context, { token }));
  } catch (error) {
    const isUnavailable = error instanceof CallableError && error.reason === 'share_unavailable';
    if (isUnavailable) return buildUnavailablePage(siteConfig);
    throw error;
  }
}

async function loadPage(context: ServerContext, request: Request, route: string): Promise<Page> {
  if (request.method === 'POST') {
    return submitDeletionForm(context, request.body, getClientIp(request));
  }
  if (request.path.startsWith(SHARE_PATH_PREFIX)) {
    return loadSharePage(context, route.slice(SHARE_PATH_PREFIX.length));
  }
  const buildPage = FIXED_PAGES.get(route) ?? buildNotFoundPage;
  return buildPage(context.getSiteConfig());
}

export async function servePublicPage(
  context: ServerContext,
  request: Request,
  response: Response,
): Promise<void> {
  const siteConfig = context.getSiteConfig();
  const route = request.path.replace(/(.)\/$/, '$1');
  const allowedMethods = route === DELETE_ACCOUNT_PATH ? ['GET', 'HEAD', 'POST'] : ['GET', 'HEAD'];
  const buildAppLinkFile = APP_LINK_FILES.get(route);
  const filePath = findStaticFile(route);
  response.set(SECURITY_HEADERS);

  try {
    if (!allowedMethods.includes(request.method)) {
      response.set('Allow', allowedMethods.join(', ')).sendStatus(405);
    } else if (buildAppLinkFile) {
      response.set(FILE_CACHE_HEADERS).json(buildAppLinkFile(siteConfig));
    } else if (filePath) {
      const contents = await readFile(filePath);
      response.set(FILE_CACHE_HEADERS).type(path.extname(filePath)).send(contents);
    } else {
      sendPage(response, siteConfig, await loadPage(context, request, route));
    }
  } catch (error) {
    // The route is not logged, because a share token is a secret.
    context.logger.error('public_page_failed', describeError(error));
    sendPage(response, siteConfig, buildRetryPage(siteConfig, route));
  }
}
